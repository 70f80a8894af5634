import { useTheme } from '../context/ThemeContext';
import { applyOpacity } from '../utils/colors';

// Light enough that text in the same tone keeps a contrast of 4.5:1.
const TINT_OPACITY = { light: 0.1, dark: 0.14 };

/** Returns a background style in the palette colour `tone`. */
export function useTint(tone) {
  const { colors, colorScheme } = useTheme();
  return { backgroundColor: applyOpacity(colors[tone], TINT_OPACITY[colorScheme]) };
}
