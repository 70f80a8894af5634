import { Pressable, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { GrowIn } from '../../../components/GrowIn';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { formatDay } from '../../../utils/dayFormat';
import { getMonthStart } from '../../../utils/days';

const CHART_HEIGHT = 150;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.76;

function Bars({ totals, average, selectedIndex }) {
  const { colors } = useTheme();
  const maxTotal = Math.max(...totals);
  const getHeight = (total) => Math.max(MIN_BAR_HEIGHT, (total / (maxTotal || 1)) * CHART_HEIGHT);
  const columnPercent = 100 / totals.length;
  const averageY = CHART_HEIGHT - getHeight(average) + 0.5;
  return (
    <Svg width="100%" height={CHART_HEIGHT}>
      {totals.map((total, index) => (
        <Rect
          key={index}
          x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
          y={CHART_HEIGHT - getHeight(total)}
          width={`${BAR_WIDTH_RATIO * columnPercent}%`}
          height={getHeight(total)}
          rx={Math.min(7, getHeight(total) / 2)}
          fill={colors.primary}
          fillOpacity={index === selectedIndex ? 1 : 0.26}
        />
      ))}
      {average > 0 && (
        <Line
          x1="0"
          x2="100%"
          y1={averageY}
          y2={averageY}
          stroke={colors.secondary}
          strokeDasharray="3 4"
        />
      )}
    </Svg>
  );
}

export function ForecastChart({ forecast, average, selectedIndex, onSelect }) {
  const { formatAmount } = useFormatter();
  return (
    <View>
      <View aria-hidden className="absolute left-0 right-0 top-0">
        <GrowIn>
          <Bars
            totals={forecast.map(({ total }) => total.toNumber())}
            average={average.toNumber()}
            selectedIndex={selectedIndex}
          />
        </GrowIn>
      </View>
      <View role="radiogroup" className="flex-row">
        {forecast.map(({ month, total }, index) => (
          <Pressable
            key={month}
            testID={`forecast-${month}`}
            role="radio"
            aria-checked={index === selectedIndex}
            aria-label={`${formatDay(getMonthStart(month), 'monthAndYear')}, ${formatAmount(total)}`}
            className="flex-1 items-center active:opacity-60"
            style={{ paddingTop: CHART_HEIGHT + 8 }}
            onPress={() => onSelect(index)}
          >
            <Text
              variant="axis"
              weight={index === selectedIndex ? 'bold' : 'medium'}
              tone={index === selectedIndex ? 'text' : 'secondary'}
            >
              {formatDay(getMonthStart(month), 'monthInitial')}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
