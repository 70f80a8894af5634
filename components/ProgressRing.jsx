import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

const STROKE_WIDTH = 8;

/** `progress` is clamped to 0 to 1. `children` sit in the centre and carry the text alternative. */
export function ProgressRing({ progress, size, tone = 'primary', trackTone = 'fill', children }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackTone]} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[circumference * Math.min(progress, 1), circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
