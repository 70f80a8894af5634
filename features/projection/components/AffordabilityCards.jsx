import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { calculateCashCoverMonths, calculateGoalFunding } from '../affordability';

const AMOUNT_FORMAT = { style: 'trimmed' };
const MAX_LARGE_FIGURE_LENGTH = 10;

function FigureCard({ label, figure, note, noteTone = 'secondary' }) {
  const { isLargeText } = useTheme();
  return (
    <Card className={isLargeText ? '' : 'flex-1'}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text
        variant={figure.length > MAX_LARGE_FIGURE_LENGTH ? 'heading' : 'subtitle'}
        weight="bold"
      >
        {figure}
      </Text>
      <Text variant="caption" tone={noteTone}>
        {note}
      </Text>
    </Card>
  );
}

function CashCoverCard({ netWorth, billTotal }) {
  const { formatAmount, formatNumber } = useFormatter();
  const monthCount = calculateCashCoverMonths(netWorth, billTotal)?.round(1).toNumber() ?? null;
  const label = t('projection.cash.label');
  if (monthCount === null) {
    return (
      <FigureCard label={label} figure={formatNumber(null)} note={t('projection.cash.none')} />
    );
  }
  return (
    <FigureCard
      label={label}
      figure={t('projection.cash.months', { count: monthCount, months: formatNumber(monthCount) })}
      note={t('projection.cash.atBillTotal', { amount: formatAmount(billTotal, AMOUNT_FORMAT) })}
    />
  );
}

function GoalFundingCard({ leftOver }) {
  const { formatAmount } = useFormatter();
  const goals = useRecords((records) => records.goals);
  const funding = calculateGoalFunding(goals, leftOver, useToday());
  const label = t('projection.goals.label');
  if (funding === null) {
    return (
      <FigureCard label={label} figure={formatAmount(null)} note={t('projection.goals.none')} />
    );
  }

  const isShort = funding.surplus.lt(0);
  return (
    <FigureCard
      label={label}
      figure={formatAmount(funding.monthlyNeed, AMOUNT_FORMAT)}
      note={t(isShort ? 'projection.goals.short' : 'projection.goals.covered', {
        leftOver: formatAmount(leftOver, AMOUNT_FORMAT),
        shortfall: formatAmount(funding.surplus.neg(), AMOUNT_FORMAT),
      })}
      noteTone={isShort ? 'negative' : 'positive'}
    />
  );
}

export const AffordabilityCards = memo(function AffordabilityCards({ netWorth, budget }) {
  const { isLargeText } = useTheme();
  return (
    <View className={`gap-3 ${isLargeText ? '' : 'flex-row'}`}>
      <CashCoverCard netWorth={netWorth} billTotal={budget.billTotal} />
      <GoalFundingCard leftOver={budget.leftOver} />
    </View>
  );
});
