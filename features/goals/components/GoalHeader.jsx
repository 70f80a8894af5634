import PartyPopper from 'lucide-react-native/icons/party-popper';
import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDay, formatShortDay } from '../../../utils/dayFormat';
import { getGoalIcon } from '../icons';
import {
  calculateMonthlyNeed,
  calculateRemainingAmount,
  isGoalOverdue,
  isGoalReached,
} from '../progress';

const MAX_INLINE_NAME_LENGTH = 60;
const REACHED_ICON = { icon: PartyPopper, tone: 'positive' };

function describeReachedDay(reachedOn, today) {
  if (reachedOn === null) return t('goals.status.reached');
  if (reachedOn === today) return t('goals.status.reachedToday');
  return t('goals.status.reachedOn', { day: formatShortDay(reachedOn, today) });
}

function describeStatus(goal, today, formatAmount) {
  if (isGoalReached(goal)) {
    return { text: describeReachedDay(goal.reachedOn, today), tone: 'positive' };
  }
  if (isGoalOverdue(goal, today)) {
    const day = formatShortDay(goal.deadline, today);
    return { text: t('goals.status.overdue', { day }), tone: 'negative' };
  }
  const monthlyNeed = calculateMonthlyNeed(goal, today);
  const amount = formatAmount(monthlyNeed ?? calculateRemainingAmount(goal), { style: 'trimmed' });
  const text = monthlyNeed
    ? t('goals.status.monthly', { amount, month: formatDay(goal.deadline, 'monthShortAndYear') })
    : t('goals.status.remaining', { amount });
  return { text, tone: 'secondary' };
}

export function GoalHeader({ goal }) {
  const today = useToday();
  const status = describeStatus(goal, today, useFormatter().formatAmount);
  const { icon, tone } = isGoalReached(goal) ? REACHED_ICON : getGoalIcon(goal);
  const isStacked = useTheme().isLargeText || goal.name.length > MAX_INLINE_NAME_LENGTH;
  const tile = <IconTile icon={icon} tone={tone} />;
  const sizeTag = <Tag label={t(`goals.sizes.${goal.size}`)} />;
  const title = (
    <View className={isStacked ? '' : 'flex-1'}>
      <Text weight="semibold">{goal.name}</Text>
      <Text variant="caption" tone={status.tone}>
        {status.text}
      </Text>
    </View>
  );

  if (isStacked) {
    return (
      <View className="gap-2">
        <View className="flex-row items-center justify-between">
          {tile}
          {sizeTag}
        </View>
        {title}
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      {tile}
      {title}
      {sizeTag}
    </View>
  );
}
