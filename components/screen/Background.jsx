import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { GLOWS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const GLOW_SHAPES = [
  { cx: '5%', cy: '0%', r: '70%' },
  { cx: '110%', cy: '36%', r: '48%' },
];

/** The static glow behind the translucent cards. */
export const Background = memo(function Background() {
  const glows = GLOWS[useTheme().colorScheme];
  const idPrefix = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 bg-background">
      <Svg width="100%" height="100%">
        <Defs>
          {glows.map(({ color, opacity }, index) => (
            <RadialGradient
              key={color}
              id={`${idPrefix}${index}`}
              gradientUnits="userSpaceOnUse"
              {...GLOW_SHAPES[index]}
            >
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map(({ color }, index) => (
          <Rect key={color} width="100%" height="100%" fill={`url(#${idPrefix}${index})`} />
        ))}
      </Svg>
    </View>
  );
});
