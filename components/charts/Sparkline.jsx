import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AreaLine } from './AreaLine';
import { createScale, getYExtent } from './lineGeometry';

const INSET = 6;

/** A decorative trend of at least one `{ x, y }` point. The text beside it gives the figures. */
export function Sparkline({ points, width, height, tone = 'primary' }) {
  const scales = {
    scaleX: createScale([points[0].x, points.at(-1).x], [INSET, width - INSET]),
    scaleY: createScale(getYExtent(points), [height - INSET, INSET]),
  };
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <AreaLine
          points={points}
          scales={scales}
          pixelWidth={width / 2}
          baselineY={height}
          tone={tone}
        />
      </Svg>
    </View>
  );
}
