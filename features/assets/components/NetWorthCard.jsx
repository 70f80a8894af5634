import Landmark from 'lucide-react-native/icons/landmark';
import { useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { Sparkline } from '../../../components/charts/Sparkline';
import { PromptCard } from '../../../components/PromptCard';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useCardContentWidth } from '../../../hooks/useCardContentWidth';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { addDays, convertDayToNumber, getMonth, getMonthStart } from '../../../utils/days';
import { selectHistoryRange, selectHistorySince } from '../../../utils/history';
import { getChangeTone } from '../../quotes/prices';
import { CHANGE_FORMAT, VALUE_FORMAT } from '../constants';
import { useNetWorth, useNetWorthHistory } from '../hooks/useNetWorth';
import { calculateChange } from '../netWorth';

const SPARKLINE_HEIGHT = 68;
const SPARKLINE_WIDTH_FRACTION = 0.44;

function MonthChange({ history }) {
  const today = useToday();
  const { formatAmount } = useFormatter();
  const previousMonthEnd = addDays(getMonthStart(getMonth(today)), -1);
  const change = calculateChange(selectHistorySince(history, previousMonthEnd, today));
  if (change === null) return null;
  return (
    <Text variant="caption" weight="semibold" tone={getChangeTone(change)}>
      {change.eq(0)
        ? t('assets.card.unchanged')
        : t('assets.card.change', { amount: formatAmount(change, CHANGE_FORMAT) })}
    </Text>
  );
}

function YearSparkline({ history }) {
  const today = useToday();
  const width = Math.round(useCardContentWidth() * SPARKLINE_WIDTH_FRACTION);
  const snapshots = useMemo(() => selectHistoryRange(history, '1Y', today), [history, today]);
  const change = calculateChange(snapshots);
  if (change === null) return null;
  return (
    <Sparkline
      points={snapshots.map(({ date, value }) => ({ x: convertDayToNumber(date), y: value }))}
      width={width}
      height={SPARKLINE_HEIGHT}
      tone={getChangeTone(change)}
    />
  );
}

export function NetWorthCard() {
  const netWorth = useNetWorth();
  const history = useNetWorthHistory(netWorth);
  const openScreen = useOpenScreen();

  if (netWorth.groups.length === 0) {
    return (
      <PromptCard
        icon={Landmark}
        tone="teal"
        title={t('assets.netWorth')}
        message={t('assets.card.prompt')}
        addLabel={t('assets.add')}
        onAdd={() => openScreen('AssetForm')}
      />
    );
  }
  return (
    <Pressable
      role="button"
      className="mt-3 active:opacity-60"
      onPress={() => openScreen('Assets')}
    >
      <Card className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full">
          <Text variant="caption" tone="secondary">
            {t('assets.netWorth')}
          </Text>
          <Amount
            testID="dashboard-net-worth"
            value={netWorth.total}
            format={VALUE_FORMAT}
            variant="subtitle"
            weight="bold"
          />
          {netWorth.isPartial ? (
            <Text variant="caption" weight="semibold" tone="warning">
              {t('assets.partial.label')}
            </Text>
          ) : (
            <MonthChange history={history} />
          )}
        </View>
        <YearSparkline history={history} />
      </Card>
    </Pressable>
  );
}
