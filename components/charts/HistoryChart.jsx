import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../context/FormatterContext';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDay, formatShortDay } from '../../utils/dayFormat';
import { convertDayToNumber, convertNumberToDay } from '../../utils/days';
import { HISTORY_RANGES } from '../../utils/history';
import { Segments } from '../Segments';
import { Text } from '../Text';
import { LineChart } from './LineChart';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice';

const MAX_DAY_LABEL_SPAN = 200;

const RANGE_OPTIONS = HISTORY_RANGES.map((value) => ({
  value,
  label: t(`common.chart.ranges.${value}`),
}));

const HistoryLine = memo(function HistoryLine({ snapshots, name, costLabel, tone }) {
  const { formatAmount } = useFormatter();
  const today = useToday();
  const { points, costPoints } = useMemo(() => {
    const valuePoints = snapshots.map(({ date, value, cost = null }) => ({
      x: convertDayToNumber(date),
      y: value,
      cost,
    }));
    const pointsWithCost = valuePoints.filter(({ cost }) => cost !== null);
    return {
      points: valuePoints,
      costPoints: pointsWithCost.map(({ x, cost }) => ({ x, y: cost })),
    };
  }, [snapshots]);
  const axisStyle =
    points.at(-1).x - points[0].x > MAX_DAY_LABEL_SPAN ? 'monthShortAndYear' : 'short';

  const describePoint = ({ x, y }) =>
    `${formatShortDay(convertNumberToDay(x), today)} · ${formatAmount(y, { style: 'trimmed' })}`;

  return (
    <LineChart
      points={points}
      comparison={costPoints.length > 0 ? { points: costPoints, label: costLabel } : undefined}
      tone={tone}
      formatX={(dayNumber) => formatDay(convertNumberToDay(dayNumber), axisStyle)}
      describePoint={describePoint}
      label={t('common.chart.description', {
        name,
        first: describePoint(points[0]),
        last: describePoint(points.at(-1)),
      })}
    />
  );
});

/**
 * A history with its range control. `snapshots` is the result of `selectHistoryRange`; their `cost`,
 * if any, is a second line labelled `costLabel`. `name` says what is charted.
 */
export function HistoryChart({ snapshots, range, onRangeChange, ...lineProps }) {
  const [shownRange, chooseRange] = useOptimisticChoice(range, onRangeChange);
  return (
    <View className="gap-3">
      {snapshots.length > 0 && <HistoryLine snapshots={snapshots} {...lineProps} />}
      {snapshots.length < 2 && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t('common.chart.needsHistory')}
        </Text>
      )}
      <Segments
        label={t('common.chart.range')}
        options={RANGE_OPTIONS}
        value={shownRange}
        onChange={chooseRange}
      />
    </View>
  );
}
