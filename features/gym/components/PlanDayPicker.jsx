import { Pressable, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useOptimisticChoice } from '../../../hooks/useOptimisticChoice';
import { t } from '../../../i18n';
import { formatWeekday } from '../../../utils/dayFormat';
import { countDoneExercises } from '../plan';

/** A ring marks a day with exercises to do, and a filled dot a completed day. */
function getMarkerClasses(isDone, isSelected) {
  if (isSelected) return `border-onPrimary ${isDone ? 'bg-onPrimary' : 'bg-transparent'}`;
  return isDone ? 'border-positive bg-positive' : 'border-primary bg-transparent';
}

function DayTab({ dayIndex, exercises, isSelected, onSelect }) {
  const weekday = formatWeekday(dayIndex, 'weekdayShort');
  const doneCount = countDoneExercises(exercises);
  const totalCount = exercises.length;
  const status =
    totalCount > 0 ? t('gym.plan.doneCount', { doneCount, totalCount }) : t('gym.plan.restDay');
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${weekday}, ${status}`}
      className={`h-12 flex-1 items-center gap-1 rounded-input pt-2.5 active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-fill'}`}
      onPress={() => onSelect(dayIndex)}
    >
      <Text variant="axis" weight="semibold" tone={isSelected ? 'onPrimary' : 'text'}>
        {weekday}
      </Text>
      {totalCount > 0 ? (
        <View
          className={`h-2 w-2 rounded-full border-[1.5px] ${getMarkerClasses(doneCount === totalCount, isSelected)}`}
        />
      ) : (
        <View
          className={`mt-[3px] h-0.5 w-2 rounded-full ${isSelected ? 'bg-onPrimary' : 'bg-outline'}`}
        />
      )}
    </Pressable>
  );
}

/** `days` is a plan week's seven exercise arrays. */
export function PlanDayPicker({ days, selectedDayIndex, onSelect }) {
  const [shownDayIndex, selectDay] = useOptimisticChoice(selectedDayIndex, onSelect);
  return (
    <View role="tablist" aria-label={t('gym.plan.dayLabel')} className="flex-row gap-1 pt-3">
      {days.map((exercises, dayIndex) => (
        <DayTab
          key={dayIndex}
          dayIndex={dayIndex}
          exercises={exercises}
          isSelected={dayIndex === shownDayIndex}
          onSelect={selectDay}
        />
      ))}
    </View>
  );
}
