import { View } from 'react-native';

import { Amount } from '../../../components/Amount';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { getGoalIcon } from '../icons';
import { calculateProgressPercent, isGoalReached } from '../progress';

const AMOUNT_FORMAT = { style: 'trimmed' };

/** The saved amount against the target, as figures and as a bar. */
export function GoalProgress({ goal }) {
  const { formatAmount, formatPercent } = useFormatter();
  const percent = calculateProgressPercent(goal);
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline gap-x-1.5">
        <Amount value={goal.saved} format={AMOUNT_FORMAT} variant="subtitle" weight="bold" />
        <Text variant="caption" tone="secondary" className="max-w-full grow">
          {t('goals.card.ofTarget', { amount: formatAmount(goal.target, AMOUNT_FORMAT) })}
        </Text>
        <Text weight="semibold" isTabular>
          {formatPercent(percent, { decimalCount: 0 })}
        </Text>
      </View>
      <ProgressBar
        progress={percent / 100}
        tone={isGoalReached(goal) ? 'positive' : getGoalIcon(goal).tone}
        label={t('goals.card.progress', { name: goal.name })}
      />
    </View>
  );
}
