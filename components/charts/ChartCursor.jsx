import { least } from 'd3-array';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';
import { PointMarker } from './AreaLine';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 14;

function CursorMarks({ x, y, width, height, tone, label }) {
  const { colors } = useTheme();
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width={width} height={height}>
        <Line x1={x} x2={x} y1={0} y2={height} stroke={colors.secondary} strokeDasharray="3 3" />
        <PointMarker x={x} y={y} tone={tone} />
      </Svg>
      {/* The spacers share the free width, so the label follows the finger and stays inside. */}
      <View className="absolute -top-2 left-0 right-0 flex-row">
        <View style={{ flexGrow: x }} />
        <View className="shrink rounded-tile bg-toast px-3 py-1.5">
          <Text variant="axis" weight="semibold" tone="white">
            {label}
          </Text>
        </View>
        <View style={{ flexGrow: width - x }} />
      </View>
    </View>
  );
}

/** Covers a chart and shows the point nearest to the finger. */
export function ChartCursor({ points, scales: { scaleX, scaleY }, describePoint, ...markProps }) {
  const [fingerX, setFingerX] = useState(null);
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('chart-cursor')
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onBegin(({ x }) => setFingerX(x))
        .onUpdate(({ x }) => setFingerX(x))
        .onFinalize(() => setFingerX(null)),
    [],
  );
  const point = fingerX === null ? null : least(points, ({ x }) => Math.abs(scaleX(x) - fingerX));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} className="absolute inset-0">
        {point && (
          <CursorMarks
            x={scaleX(point.x)}
            y={scaleY(point.y)}
            label={describePoint(point)}
            {...markProps}
          />
        )}
      </View>
    </GestureDetector>
  );
}
