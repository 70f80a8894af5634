import { IconTile } from './IconTile';
import { Text } from './Text';
import { getAccentTone } from '../utils/colors';

/** The first two characters of a ticker symbol, in a colour that is always the same for it. */
export function SymbolTile({ symbol }) {
  const tone = getAccentTone(symbol);
  return (
    <IconTile tone={tone}>
      <Text variant="cell" weight="bold" tone={tone}>
        {symbol.slice(0, 2)}
      </Text>
    </IconTile>
  );
}
