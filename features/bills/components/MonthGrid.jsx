import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { DayGrid } from '../../../components/DayGrid';
import { Text } from '../../../components/Text';
import { useOptimisticChoice } from '../../../hooks/useOptimisticChoice';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createRange } from '../../../utils/collections';
import { formatDay } from '../../../utils/dayFormat';
import { getMonth, getMonthEnd, getMonthStart, splitDay } from '../../../utils/days';

const MAX_DOT_COUNT = 3;

const DayCell = memo(function DayCell({ day, today, paymentCount, isSelected, onSelect }) {
  const unselectedTone = day < today ? 'secondary' : 'text';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDay(day, 'longWithWeekday')}, ${t('bills.count', { count: paymentCount })}`}
      className={`h-11 items-center rounded-tile border-[1.5px] pt-1.5 active:opacity-60 ${day === today ? 'border-primary' : 'border-transparent'} ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
      onPress={() => onSelect(day)}
    >
      <Text variant="cell" tone={isSelected ? 'onPrimary' : unselectedTone}>
        {splitDay(day).dayOfMonth}
      </Text>
      {paymentCount > 0 && (
        <View className="flex-row gap-0.5 pt-0.5">
          {createRange(Math.min(paymentCount, MAX_DOT_COUNT)).map((index) => (
            <View
              key={index}
              className={`h-[5px] w-[5px] rounded-full ${isSelected ? 'bg-onPrimary' : 'bg-primary'}`}
            />
          ))}
        </View>
      )}
    </Pressable>
  );
});

export function MonthGrid({ paymentsByDay, selectedDay, onSelect }) {
  const today = useToday();
  const [shownDay, selectDay] = useOptimisticChoice(selectedDay, onSelect);
  const month = getMonth(selectedDay);
  return (
    <DayGrid
      startDay={getMonthStart(month)}
      endDay={getMonthEnd(month)}
      renderDay={(day) => (
        <DayCell
          day={day}
          today={today}
          paymentCount={paymentsByDay.get(day)?.length ?? 0}
          isSelected={day === shownDay}
          onSelect={selectDay}
        />
      )}
    />
  );
}
