import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { useMemo } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowCard } from '../../../components/RowCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useCurrentTime, useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatWeekday } from '../../../utils/dayFormat';
import { countDoneExercises, findNextWorkout } from '../../gym/plan';
import { formatTimeRange, getBlockTone } from '../../timetable/blocks';
import { isTimeWithin } from '../../timetable/times';
import { hasEntryEnded, limitAgendaEntries, listAgendaEntries } from '../agenda';

const MAX_ENTRY_COUNT = 4;

function EntryRow({ entry, time }) {
  const { block, reminder } = entry;
  const openScreen = useOpenScreen();
  const hasEnded = hasEntryEnded(entry, time);
  const tone = block ? getBlockTone(block) : 'blue';
  return (
    <ListRow
      testID={`today-${entry.key}`}
      leading={<IconTile icon={block ? CalendarDays : Bell} tone={hasEnded ? 'slate' : tone} />}
      title={(block ?? reminder).title}
      titleTone={hasEnded ? 'secondary' : 'text'}
      subtitle={block ? formatTimeRange(block) : t('today.reminder', { time: entry.start })}
      trailing={isTimeWithin(time, entry) && <Tag label={t('today.now')} tone="primary" />}
      onPress={() =>
        block
          ? openScreen('TimetableBlockForm', { blockId: block.id })
          : openScreen('ReminderForm', { reminderId: reminder.id })
      }
    />
  );
}

function WorkoutRow({ workout: { weekIndex, dayIndex, exercises } }) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      leading={<IconTile icon={Dumbbell} tone="teal" />}
      title={t('today.workout.title')}
      subtitle={t('today.workout.detail', {
        week: weekIndex + 1,
        weekday: formatWeekday(dayIndex, 'weekdayShort'),
        count: exercises.length - countDoneExercises(exercises),
      })}
      hasChevron
      onPress={() => openScreen('Gym', { weekIndex, dayIndex })}
    />
  );
}

/** Links to the screens that hold the entries for which the card has no room. */
function OverflowLinks({ omittedEntries }) {
  const openScreen = useOpenScreen();
  const blockCount = omittedEntries.filter((entry) => entry.block).length;
  const reminderCount = omittedEntries.length - blockCount;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6 px-4">
      {blockCount > 0 && (
        <TextLink
          label={t('today.moreBlocks', { count: blockCount })}
          onPress={() => openScreen('Timetable', { view: 'day' })}
        />
      )}
      {reminderCount > 0 && (
        <TextLink
          label={t('today.moreReminders', { count: reminderCount })}
          onPress={() => openScreen('Reminders')}
        />
      )}
    </View>
  );
}

export function TodayCard() {
  const timetableBlocks = useRecords((records) => records.timetableBlocks);
  const reminders = useRecords((records) => records.reminders);
  const workoutPlan = useRecords((records) => records.workoutPlan);
  const today = useToday();
  const time = useCurrentTime();
  const workout = useMemo(() => findNextWorkout(workoutPlan), [workoutPlan]);
  const entries = useMemo(
    () => listAgendaEntries({ timetableBlocks, reminders }, today),
    [reminders, timetableBlocks, today],
  );
  if (entries.length === 0 && workout === null) return null;

  const visibleEntries = limitAgendaEntries(entries, time, MAX_ENTRY_COUNT);
  const omittedEntries = entries.filter((entry) => !visibleEntries.includes(entry));
  return (
    <View>
      <SectionHeader title={t('today.title')} />
      <RowCard>
        {visibleEntries.map((entry) => (
          <EntryRow key={entry.key} entry={entry} time={time} />
        ))}
        {omittedEntries.length > 0 && <OverflowLinks omittedEntries={omittedEntries} />}
        {workout && <WorkoutRow workout={workout} />}
      </RowCard>
    </View>
  );
}
