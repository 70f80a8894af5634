import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { MissingRateNotice } from '../../../components/MissingRateNotice';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatRelativeDay } from '../../../utils/dayFormat';
import { useBudget } from '../hooks/useBudget';
import { isDueSoon } from '../schedule';

function IncomeButton({ income }) {
  const openScreen = useOpenScreen();
  const { formatAmount } = useFormatter();
  return (
    <Pressable
      role="button"
      aria-label={t('bills.summary.editIncome', { amount: formatAmount(income) })}
      className="min-h-11 max-w-full grow active:opacity-60"
      onPress={() => openScreen('IncomeForm')}
    >
      <View className="flex-row items-center gap-1.5">
        <Text variant="caption" tone="secondary">
          {t('bills.summary.income')}
        </Text>
        <Icon icon={Pencil} tone="primary" size={13} />
      </View>
      <Amount value={income} variant="heading" />
    </Pressable>
  );
}

/** Each section's part of the income. The section headers give the same figures as text. */
function ShareBar({ shares, leftOver }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full bg-fill">
      {shares
        .filter(({ subtotal }) => subtotal.gt(0))
        .map(({ key, tone, subtotal }) => (
          <View
            key={key}
            className="rounded-full"
            style={{ flexGrow: subtotal.times(100).toNumber(), backgroundColor: colors[tone] }}
          />
        ))}
      {leftOver.gt(0) && <View style={{ flexGrow: leftOver.times(100).toNumber() }} />}
    </View>
  );
}

function NextBillLine({ bill }) {
  const today = useToday();
  const { formatAmount } = useFormatter();
  return (
    <Text variant="caption" tone="secondary">
      {t('bills.summary.next')}
      <Text variant="caption" weight="medium">
        {`${bill.name}, ${formatAmount(bill.amount, { currency: bill.currency })}, `}
      </Text>
      <Text variant="caption" weight="medium" tone={isDueSoon(bill, today) ? 'warning' : 'text'}>
        {formatRelativeDay(bill.nextDue, today)}
      </Text>
    </Text>
  );
}

export function BudgetCard({ shares, nextBill }) {
  const { income, billTotal, leftOver, currenciesWithoutRate } = useBudget();
  return (
    <View className="gap-3">
      <Card className="gap-2.5">
        <StatRow>
          <IncomeButton income={income} />
          <Stat label={t('bills.summary.total')}>
            <Amount testID="bills-total" value={billTotal} variant="heading" />
          </Stat>
          <Stat label={t('bills.summary.leftOver')}>
            <Amount
              value={leftOver}
              variant="heading"
              tone={leftOver.lt(0) ? 'negative' : 'positive'}
            />
          </Stat>
        </StatRow>
        <ShareBar shares={shares} leftOver={leftOver} />
        {nextBill && <NextBillLine bill={nextBill} />}
      </Card>
      <MissingRateNotice currencies={currenciesWithoutRate} />
    </View>
  );
}
