import { View } from 'react-native';

import { ForecastChart } from './ForecastChart';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useOptimisticChoice } from '../../../hooks/useOptimisticChoice';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { getMonthStart } from '../../../utils/days';
import { sumAmounts } from '../../../utils/money';

export function ForecastCard({ forecast, selectedIndex, onSelect }) {
  const { formatAmount } = useFormatter();
  const [shownIndex, selectIndex] = useOptimisticChoice(selectedIndex, onSelect);
  const { month, total } = forecast[shownIndex];
  const totals = forecast.map((entry) => entry.total);
  const average = sumAmounts(totals).div(totals.length);
  const isHighest = total.gt(average) && totals.every((other) => total.gte(other));
  return (
    <Card>
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" tone="secondary">
          {formatDay(getMonthStart(month), 'monthAndYear')}
        </Text>
        {isHighest && <Tag label={t('bills.forecast.highest')} tone="warning" />}
      </View>
      <Amount value={total} variant="figure" />
      <View className="flex-row items-center gap-1.5 self-end pb-2">
        <View className="h-[1px] w-4 bg-secondary" />
        <Text variant="axis" tone="secondary">
          {t('bills.forecast.average', { amount: formatAmount(average, { style: 'whole' }) })}
        </Text>
      </View>
      <ForecastChart
        forecast={forecast}
        average={average}
        selectedIndex={shownIndex}
        onSelect={selectIndex}
      />
    </Card>
  );
}
