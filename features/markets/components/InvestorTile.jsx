import { SymbolTile } from '../../../components/SymbolTile';

export function InvestorTile({ name }) {
  const initials = name.split(' ').map((word) => word[0]);
  return <SymbolTile symbol={initials.join('')} />;
}
