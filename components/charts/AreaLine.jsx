import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createLinePath, downsamplePoints } from './lineGeometry';
import { useTheme } from '../../context/ThemeContext';

export function PointMarker({ x, y, tone }) {
  const { colors } = useTheme();
  return (
    <Circle cx={x} cy={y} r={4.5} fill={colors[tone]} stroke={colors.surface} strokeWidth={2} />
  );
}

/** SVG elements for a line, the fading area down to `baselineY`, and a marker on the last point. */
export function AreaLine({ points, scales, pixelWidth, baselineY, tone }) {
  const color = useTheme().colors[tone];
  const gradientId = useId();
  const lastX = scales.scaleX(points.at(-1).x);
  const lastY = scales.scaleY(points.at(-1).y);
  const lastMarker = <PointMarker x={lastX} y={lastY} tone={tone} />;

  if (points.length === 1) {
    return (
      <>
        <Path
          d={`M0 ${lastY}H${pixelWidth}`}
          stroke={color}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
        <Circle cx={lastX} cy={lastY} r={12} fill={color} fillOpacity={0.16} />
        {lastMarker}
      </>
    );
  }

  const linePath = createLinePath(downsamplePoints(points, pixelWidth), scales);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={`${linePath}V${baselineY}H${scales.scaleX(points[0].x)}Z`}
        fill={`url(#${gradientId})`}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {lastMarker}
    </>
  );
}
