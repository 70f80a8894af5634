import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { DayPeriod } from './DayPeriod';
import { WeekdayHeader } from './WeekdayHeader';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Text } from '../../../components/Text';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { useCurrentTime } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatWeekday } from '../../../utils/dayFormat';
import { listBlocksOnWeekday } from '../blocks';
import { listPeriods, suggestBlockTimes } from '../layout';
import { isTimeWithin } from '../times';

// How much of the preceding period stays visible above the current one.
const LEADING_HEIGHT = 96;

function Agenda({ dayBlocks, weekdayIndex, isToday, onAdd, onEdit }) {
  const time = useCurrentTime();
  const periods = useMemo(() => listPeriods(dayBlocks), [dayBlocks]);
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);

  function scrollToPeriod({ nativeEvent: { layout } }) {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current.scrollTo({ y: Math.max(0, layout.y - LEADING_HEIGHT), animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef} showsVerticalScrollIndicator={false}>
      <View className="gap-1.5 pb-4 pl-4 pr-3">
        <Text role="heading" variant="heading" className="pt-2">
          {formatWeekday(weekdayIndex, 'weekday')}
        </Text>
        {periods.map((period) => {
          const isNow = isToday && isTimeWithin(time, period);
          return (
            <DayPeriod
              key={period.start}
              period={period}
              currentTime={isNow ? time : null}
              onAdd={() => onAdd({ day: weekdayIndex, ...suggestBlockTimes(period) })}
              onEdit={onEdit}
              onLayout={isNow ? scrollToPeriod : undefined}
            />
          );
        })}
      </View>
    </ScrollView>
  );
}

/** One day as an agenda, whose rows grow to show each title in full. */
export function DayView({ blocks, weekdayIndex, todayIndex, onAdd, onEdit, onSelectDay }) {
  const marginBottom = useBottomClearance();
  const dayBlocks = useMemo(
    () => listBlocksOnWeekday(blocks, weekdayIndex),
    [blocks, weekdayIndex],
  );
  return (
    <View className="flex-1 px-4" style={{ marginBottom }}>
      <Card hasPadding={false} className="flex-1">
        <View className="px-1.5">
          <WeekdayHeader
            todayIndex={todayIndex}
            selectedIndex={weekdayIndex}
            onSelect={onSelectDay}
          />
        </View>
        {dayBlocks.length > 0 ? (
          <Agenda
            key={weekdayIndex}
            dayBlocks={dayBlocks}
            weekdayIndex={weekdayIndex}
            isToday={weekdayIndex === todayIndex}
            onAdd={onAdd}
            onEdit={onEdit}
          />
        ) : (
          <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
            <EmptyState
              icon={CalendarDays}
              title={t('timetable.day.emptyTitle', {
                weekday: formatWeekday(weekdayIndex, 'weekday'),
              })}
              message={t('timetable.day.emptyMessage')}
              actionLabel={t('timetable.day.emptyAction')}
              onAction={() => onAdd({ day: weekdayIndex })}
            />
          </ScrollView>
        )}
      </Card>
    </View>
  );
}
