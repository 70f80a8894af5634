import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '../../../components/Card';
import { DayGrid } from '../../../components/DayGrid';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { splitDay } from '../../../utils/days';

const GridCell = memo(function GridCell({ day, tone, isToday, isDone, onChange }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={formatDay(day, 'longWithWeekday')}
      className={`h-11 items-center justify-center rounded-tile active:opacity-60 ${isToday ? 'border-2 border-text' : ''}`}
      style={{ backgroundColor: colors[isDone ? tone : 'fill'] }}
      onPress={() => onChange(day, !isDone)}
    >
      <Text
        variant="cell"
        weight={isDone ? 'semibold' : 'regular'}
        tone={isDone ? 'onPrimary' : 'secondary'}
      >
        {splitDay(day).dayOfMonth}
      </Text>
    </Pressable>
  );
});

/** The days from `startDay` to `today`. `doneDates` is a Set. */
export function HabitGrid({ startDay, today, doneDates, tone, onChange }) {
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" weight="semibold" className="max-w-full">
          {t('habits.detail.range', {
            start: formatDay(startDay, 'short'),
            end: formatDay(today, 'short'),
          })}
        </Text>
        <Text variant="caption" tone="secondary" className="max-w-full">
          {t('habits.detail.hint')}
        </Text>
      </View>
      <DayGrid
        startDay={startDay}
        endDay={today}
        renderDay={(day) => (
          <GridCell
            day={day}
            tone={tone}
            isToday={day === today}
            isDone={doneDates.has(day)}
            onChange={onChange}
          />
        )}
      />
    </Card>
  );
}
