import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

/** A thin static bar for list rows. `fraction` is 0 to 1; the row gives the figure as text. */
export function WeightBar({ fraction, tone = 'violet' }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-fill">
      <View
        className="h-1.5 min-w-1.5 rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: colors[tone] }}
      />
    </View>
  );
}
