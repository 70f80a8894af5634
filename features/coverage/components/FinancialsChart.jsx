import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { GrowIn } from '../../../components/GrowIn';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { createBarScale } from '../financials';

const CHART_HEIGHT = 132;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_RADIUS = 4;

// `start` and `width` are fractions of one year's column.
const SERIES = [
  { field: 'revenue', tone: 'primary', opacity: 0.32, start: 0.08, width: 0.38 },
  { field: 'netIncome', tone: 'teal', opacity: 1, start: 0.49, width: 0.2 },
  { field: 'fcf', tone: 'blue', opacity: 1, start: 0.72, width: 0.2 },
];

function Bars({ financials }) {
  const { colors } = useTheme();
  const values = financials.flatMap((figures) => SERIES.map(({ field }) => figures[field]));
  const { baselineY, getBar } = createBarScale(values, {
    chartHeight: CHART_HEIGHT,
    minBarHeight: MIN_BAR_HEIGHT,
  });
  const columnPercent = 100 / financials.length;
  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {baselineY < CHART_HEIGHT - MIN_BAR_HEIGHT && (
        <Line x1="0" x2="100%" y1={baselineY} y2={baselineY} stroke={colors.outline} />
      )}
      {financials.flatMap((figures, index) =>
        SERIES.map(({ field, tone, opacity, start, width }) => {
          const bar = getBar(figures[field]);
          return (
            <Rect
              key={`${figures.year}-${field}`}
              x={`${(index + start) * columnPercent}%`}
              width={`${width * columnPercent}%`}
              {...bar}
              rx={Math.min(MAX_BAR_RADIUS, bar.height / 2)}
              fill={colors[tone]}
              fillOpacity={opacity}
            />
          );
        }),
      )}
    </Svg>
  );
}

function Legend() {
  const { colors } = useTheme();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-2.5 gap-y-1">
      {SERIES.map(({ field, tone, opacity }) => (
        <View key={field} className="flex-row items-center gap-1.5">
          <View
            className="h-2.5 w-2.5 rounded-full"
            style={{ backgroundColor: colors[tone], opacity }}
          />
          <Text variant="axis" tone="secondary">
            {t(`coverage.financials.${field}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Three bars a year on one scale. The table below it gives every value. */
export function FinancialsChart({ financials }) {
  return (
    <View accessible role="img" aria-label={t('coverage.financials.chart')} className="gap-2">
      <GrowIn>
        <Bars financials={financials} />
      </GrowIn>
      <View className="flex-row">
        {financials.map(({ year }) => (
          <Text key={year} variant="axis" tone="secondary" className="flex-1 text-center">
            {year}
          </Text>
        ))}
      </View>
      <Legend />
    </View>
  );
}
