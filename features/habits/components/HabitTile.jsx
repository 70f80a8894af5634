import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SHADOWS } from '../../../constants/theme';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { useHabitProgress } from '../hooks/useHabitProgress';

// The longest name that stays within three lines at a third, and at half, of the screen's width.
const MAX_THIRD_WIDTH_NAME_LENGTH = 24;
const MAX_HALF_WIDTH_NAME_LENGTH = 60;
const LONG_WORD_PATTERN = /\S{12}/;

function getFlexBasis(name, { isLargeText, isNarrowScreen }) {
  if (isLargeText || name.length > MAX_HALF_WIDTH_NAME_LENGTH) return '100%';
  const isLongName = name.length > MAX_THIRD_WIDTH_NAME_LENGTH || LONG_WORD_PATTERN.test(name);
  return isNarrowScreen || isLongName ? '45%' : '30%';
}

/** Toggles today. Tiles share a wrapping row. */
export const HabitTile = memo(function HabitTile({ habit }) {
  const { currentStreak, recentDoneDates, today, setDayDone } = useHabitProgress(habit, 1);
  const { formatNumber } = useFormatter();
  const flexBasis = getFlexBasis(habit.name, useTheme());
  const isDone = recentDoneDates.has(today);
  const streakTone = currentStreak > 0 ? 'amber' : 'secondary';
  return (
    <Pressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={t('habits.card.tile', { name: habit.name, count: currentStreak })}
      className="min-w-0 grow gap-2 rounded-[20px] border border-cardBorder bg-card p-3 active:opacity-60"
      style={{ flexBasis, boxShadow: SHADOWS.card }}
      onPress={() => setDayDone(today, !isDone)}
    >
      <View className="flex-row items-center">
        <Checkbox isChecked={isDone} />
        <View className="flex-1 flex-row items-center justify-end gap-0.5">
          <Icon icon={Flame} tone={streakTone} size={14} />
          <Text variant="caption" weight="semibold" tone={streakTone}>
            {formatNumber(currentStreak)}
          </Text>
        </View>
      </View>
      <Text variant="caption" weight="medium">
        {habit.name}
      </Text>
    </Pressable>
  );
});
