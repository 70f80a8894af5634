import { Text } from './Text';
import { useFormatter } from '../context/FormatterContext';
import { useTheme } from '../context/ThemeContext';

// The longest text that fits one line of a card at each size.
const MAX_FIGURE_LENGTH = { regular: 13, narrow: 11 };
const MAX_TITLE_LENGTH = { regular: 18, narrow: 15 };

function chooseFigureVariant(text, isNarrow) {
  const width = isNarrow ? 'narrow' : 'regular';
  if (text.length <= MAX_FIGURE_LENGTH[width]) return 'figure';
  return text.length <= MAX_TITLE_LENGTH[width] ? 'title' : 'subtitle';
}

/** Shows money. `format` holds the options of `formatAmount`; the other props go to Text. */
export function Amount({ value, format, variant = 'body', ...textProps }) {
  const { isNarrowScreen } = useTheme();
  const text = useFormatter().formatAmount(value, format);
  const isFigure = variant === 'figure';
  return (
    <Text
      variant={isFigure ? chooseFigureVariant(text, isNarrowScreen) : variant}
      weight={isFigure ? 'bold' : 'semibold'}
      {...textProps}
    >
      {text}
    </Text>
  );
}
