import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { HistoryChart } from '../../../components/charts/HistoryChart';
import { StatRow } from '../../../components/Stat';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatShortDay } from '../../../utils/dayFormat';
import { selectHistoryRange } from '../../../utils/history';
import { getChangeTone } from '../../quotes/prices';
import { CHANGE_FORMAT, VALUE_FORMAT } from '../constants';
import { useNetWorthHistory } from '../hooks/useNetWorth';
import { calculateChange } from '../netWorth';
import { OwnedAndOwedStats } from './OwnedAndOwedStats';

function ChangeTag({ history, snapshots, range }) {
  const today = useToday();
  const { formatAmount } = useFormatter();
  const change = calculateChange(snapshots);
  if (change === null) return null;

  const startDay = snapshots[0].date;
  const isRangeCovered = history.some(({ date }) => date < startDay);
  const amount = change.eq(0) ? t('assets.change.none') : formatAmount(change, CHANGE_FORMAT);
  const label = isRangeCovered
    ? t('assets.change.inRange', { amount, range: t(`common.chart.ranges.${range}`) })
    : t('assets.change.since', { amount, day: formatShortDay(startDay, today) });
  return <Tag label={label} tone={getChangeTone(change)} />;
}

/** `tag` is beside the caption, where a longer one does not move the range control below. */
function Headline({ total, tag }) {
  const { isLargeText } = useTheme();
  return (
    <View>
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption" tone="secondary">
          {t('assets.netWorth')}
        </Text>
        {!isLargeText && tag}
      </View>
      <Amount testID="assets-net-worth" value={total} format={VALUE_FORMAT} variant="figure" />
      {isLargeText && <View className="items-start pt-2">{tag}</View>}
    </View>
  );
}

export function NetWorthChartCard({ netWorth }) {
  const [range, setRange] = useState('1Y');
  const history = useNetWorthHistory(netWorth);
  const today = useToday();
  const openScreen = useOpenScreen();
  const snapshots = useMemo(
    () => selectHistoryRange(history, range, today),
    [history, range, today],
  );

  const tag = netWorth.isPartial ? (
    <Tag label={t('assets.partial.label')} tone="warning" />
  ) : (
    <ChangeTag history={history} snapshots={snapshots} range={range} />
  );

  return (
    <Card className="gap-3 pt-3">
      <Headline total={netWorth.total} tag={tag} />
      <HistoryChart
        name={t('assets.netWorth')}
        snapshots={snapshots}
        range={range}
        onRangeChange={setRange}
      />
      <StatRow>
        <OwnedAndOwedStats netWorth={netWorth} />
        <TextLink label={t('assets.history.title')} onPress={() => openScreen('NetWorthHistory')} />
      </StatRow>
    </Card>
  );
}
