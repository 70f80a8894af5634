import { vars } from 'nativewind';
import { createContext, use, useMemo } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { useServices } from './AppContext';
import { PALETTES } from '../constants/theme';
import { useSetting } from '../hooks/useRecords';

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_SCREEN_WIDTH = 360;

const ThemeContext = createContext(null);

function createColorVariables(colors) {
  const entries = Object.entries(colors).map(([name, color]) => [`--color-${name}`, color]);
  return vars(Object.fromEntries(entries));
}

export function ThemeProvider({ children }) {
  const appearance = useSetting('appearance');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  // The window dimensions also change, and so re-render this, when the font scale does.
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const isLargeText = useServices().display.getFontScale() >= LARGE_TEXT_FONT_SCALE;

  const theme = useMemo(
    () => ({ colorScheme, colors: PALETTES[colorScheme], isLargeText, isNarrowScreen }),
    [colorScheme, isLargeText, isNarrowScreen],
  );
  const colorVariables = useMemo(() => createColorVariables(theme.colors), [theme.colors]);

  return (
    <ThemeContext value={theme}>
      <View className="flex-1 bg-background" style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}

/** Returns `{ colorScheme, colors, isLargeText, isNarrowScreen }`. Rows stack when `isLargeText`. */
export function useTheme() {
  return use(ThemeContext);
}
