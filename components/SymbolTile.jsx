import { IconTile } from './IconTile';
import { Text } from './Text';
import { getAccentTone } from '../utils/colors';

/** The first two characters of a ticker symbol, in a colour that is always the same for it. */
export function SymbolTile({ symbol, isLarge = false }) {
  const tone = getAccentTone(symbol);
  return (
    <IconTile tone={tone} isLarge={isLarge}>
      <Text variant={isLarge ? 'subtitle' : 'cell'} weight="bold" tone={tone}>
        {symbol.slice(0, 2)}
      </Text>
    </IconTile>
  );
}
