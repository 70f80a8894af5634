import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { WeekDayCell } from './WeekDayCell';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { createRange, findById } from '../../../utils/collections';
import { addDays } from '../../../utils/days';
import { useHabitProgress } from '../hooks/useHabitProgress';

const DAY_COUNT = 7;
const MAX_INLINE_NAME_LENGTH = 80;

function HabitSummary({ habit, currentStreak, bestStreak }) {
  const openScreen = useOpenScreen();
  const isStacked = useTheme().isLargeText || habit.name.length > MAX_INLINE_NAME_LENGTH;
  return (
    <Pressable
      role="button"
      className={`min-h-11 gap-2 active:opacity-60 ${isStacked ? '' : 'flex-row items-start'}`}
      onPress={() => openScreen('HabitDetail', { habitId: habit.id })}
    >
      <View className={isStacked ? '' : 'flex-1'}>
        <Text weight="semibold">{habit.name}</Text>
        <Text variant="caption" tone="secondary" testID={`habit-${habit.id}-best-streak`}>
          {t('habits.row.bestStreak', { count: bestStreak })}
        </Text>
      </View>
      <View className="-mr-1 flex-row items-center justify-between gap-0.5">
        <Tag
          icon={Flame}
          tone={currentStreak > 0 ? 'amber' : 'slate'}
          label={t('habits.dayCount', { count: currentStreak })}
          testID={`habit-${habit.id}-current-streak`}
        />
        <Icon icon={ChevronRight} tone="secondary" size={18} />
      </View>
    </Pressable>
  );
}

function HabitRowContent({ habit }) {
  const { currentStreak, bestStreak, recentDoneDates, startDay, today, setDayDone } =
    useHabitProgress(habit, DAY_COUNT);
  const days = createRange(DAY_COUNT).map((dayIndex) => addDays(startDay, dayIndex));
  return (
    <Card testID={`habit-${habit.id}`} className="gap-2">
      <HabitSummary habit={habit} currentStreak={currentStreak} bestStreak={bestStreak} />
      <View className="-mx-1 flex-row">
        {days.map((day) => (
          <WeekDayCell
            key={day}
            habitName={habit.name}
            tone={habit.color}
            day={day}
            isToday={day === today}
            isDone={recentDoneDates.has(day)}
            onChange={setDayDone}
          />
        ))}
      </View>
    </Card>
  );
}

/** Selects its own habit, so that a toggle re-renders neither the list nor the other rows. */
export const HabitRow = memo(function HabitRow({ habitId }) {
  const habit = useRecords(({ habits }) => findById(habits, habitId));
  return habit ? <HabitRowContent habit={habit} /> : null;
});
