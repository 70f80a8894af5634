import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useFormatter } from '../../context/FormatterContext';
import { useTheme } from '../../context/ThemeContext';
import { useCardContentWidth } from '../../hooks/useCardContentWidth';
import { Text } from '../Text';
import { AreaLine } from './AreaLine';
import { ChartCursor } from './ChartCursor';
import { createLinePath, createScale, downsamplePoints, getYExtent } from './lineGeometry';
import { createValueAxis } from './valueAxis';

const CHART_HEIGHT = 140;
const INSET = 8;
const AXIS_LABEL_HEIGHT = 14;
const AXIS_LABEL_GAP = 6;
// A digit of the axis text at its largest font scale.
const AXIS_CHARACTER_WIDTH = 8;
const MIN_SPAN_FOR_ROUNDED_MIDDLE = 20;

function XAxis({ points, formatX, width }) {
  const [first, last] = [points[0].x, points.at(-1).x];
  const middle = (first + last) / 2;
  const hasMiddle = Number.isInteger(middle) || last - first > MIN_SPAN_FOR_ROUNDED_MIDDLE;
  const values = hasMiddle ? [first, Math.round(middle), last] : [first, last];
  const labels = [...new Set(values.map(formatX))];
  return (
    <View
      className={`flex-row pt-1 ${labels.length > 1 ? 'justify-between' : 'justify-center'}`}
      style={{ width }}
    >
      {labels.map((text) => (
        <Text key={text} variant="axis" tone="secondary">
          {text}
        </Text>
      ))}
    </View>
  );
}

function ComparisonLegend({ label }) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-1.5 pt-2">
      <Svg width={18} height={2}>
        <Line
          x1={0}
          x2={18}
          y1={1}
          y2={1}
          stroke={colors.secondary}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      </Svg>
      <Text variant="axis" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

/**
 * Charts amounts in the base currency across the width of a Card.
 *
 * @param points at least one `{ x, y }`, ascending by an integer x such as a day number
 * @param comparison optional `{ points, label }`, drawn as dashed steps
 * @param formatX `(x) => text` for the axis
 * @param describePoint `(point) => text` for the value under the finger
 * @param label the text alternative
 */
export function LineChart({ points, comparison, tone = 'primary', formatX, describePoint, label }) {
  const { colors } = useTheme();
  const { formatAmount } = useFormatter();
  const width = useCardContentWidth();
  const { domain, tickValues } = createValueAxis(
    getYExtent(points.concat(comparison?.points ?? [])),
  );
  const tickLabels = tickValues.map((value) => formatAmount(value, { style: 'compact' }));
  const maxLabelLength = Math.max(...tickLabels.map((text) => text.length));
  const plotWidth = width - AXIS_LABEL_GAP - maxLabelLength * AXIS_CHARACTER_WIDTH;
  const scales = {
    scaleX: createScale([points[0].x, points.at(-1).x], [2, plotWidth - INSET]),
    scaleY: createScale(domain, [CHART_HEIGHT - INSET, INSET]),
  };

  return (
    <View accessible role="img" aria-label={label}>
      <View>
        <Svg width={plotWidth} height={CHART_HEIGHT}>
          <Path
            d={tickValues.map((value) => `M0 ${scales.scaleY(value)}H${plotWidth}`).join('')}
            stroke={colors.divider}
          />
          {comparison && (
            <Path
              d={createLinePath(downsamplePoints(comparison.points, plotWidth), scales, true)}
              fill="none"
              stroke={colors.secondary}
              strokeWidth={1.5}
              strokeDasharray="4 3"
            />
          )}
          <AreaLine
            points={points}
            scales={scales}
            pixelWidth={plotWidth}
            baselineY={CHART_HEIGHT}
            tone={tone}
          />
        </Svg>
        {tickValues.map((value, index) => (
          <Text
            key={value}
            variant="axis"
            tone="secondary"
            className="absolute right-0"
            style={{ top: scales.scaleY(value) - AXIS_LABEL_HEIGHT / 2 }}
          >
            {tickLabels[index]}
          </Text>
        ))}
        <ChartCursor
          points={points}
          scales={scales}
          describePoint={describePoint}
          width={width}
          height={CHART_HEIGHT}
          tone={tone}
        />
      </View>
      <XAxis points={points} formatX={formatX} width={plotWidth} />
      {comparison && <ComparisonLegend label={comparison.label} />}
    </View>
  );
}
