import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '../context/ThemeContext';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { applyOpacity } from '../utils/colors';

const BAR_HEIGHT = 10;

/** A bar that eases to each new `progress`, 0 to 1. `label` names it for screen readers. */
export function ProgressBar({ progress, label, tone = 'violet', trackTone = 'fill' }) {
  const { colors } = useTheme();
  const percent = Math.min(Math.max(progress, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(Number(percent.toFixed(12)))}
      className="overflow-hidden rounded-full"
      style={{ height: BAR_HEIGHT, backgroundColor: colors[trackTone] }}
    >
      <Animated.View style={{ width: `${percent}%`, ...useTransitionStyle('width') }}>
        <LinearGradient
          colors={[colors[tone], applyOpacity(colors[tone], 0.62)]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={{ height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 }}
        />
      </Animated.View>
    </View>
  );
}
