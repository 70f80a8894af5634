import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Cake from 'lucide-react-native/icons/cake';
import Check from 'lucide-react-native/icons/check';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Tag } from '../../../components/Tag';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { countDaysBetween } from '../../../utils/days';
import { getLastSoonDay } from '../entries';
import { formatBirthdayTitle, formatEntryDay, formatReminderSchedule } from '../labels';

function DaysRemainingTag({ day, tone }) {
  const count = countDaysBetween(useToday(), day);
  return <Tag tone={tone} label={t('reminders.row.daysRemaining', { count })} />;
}

function BirthdayRow({ birthday, day, ...rowProps }) {
  const today = useToday();
  return (
    <ListRow
      leading={<IconTile icon={Cake} tone="rose" />}
      title={formatBirthdayTitle(birthday, day)}
      subtitle={formatEntryDay(day, today)}
      trailing={
        <DaysRemainingTag day={day} tone={day <= getLastSoonDay(today) ? 'rose' : 'slate'} />
      }
      {...rowProps}
    />
  );
}

function ReminderRow({ reminder, day, ...rowProps }) {
  const today = useToday();
  return (
    <ListRow
      leading={<IconTile icon={reminder.repeat === 'none' ? Bell : Repeat} tone="blue" />}
      title={reminder.title}
      subtitle={formatReminderSchedule(reminder, day, today)}
      trailing={<DaysRemainingTag day={day} tone={day === today ? 'primary' : 'slate'} />}
      {...rowProps}
    />
  );
}

function OverdueReminderRow({ reminder, day, onComplete, ...rowProps }) {
  const schedule = formatReminderSchedule(reminder, day, useToday());
  return (
    <View className="flex-row items-center pr-3">
      <ListRow
        className="flex-1"
        leading={<IconTile icon={BellRing} tone="negative" />}
        title={reminder.title}
        subtitle={t('reminders.row.overdue', { schedule })}
        subtitleTone="negative"
        {...rowProps}
      />
      <IconButton
        icon={Check}
        variant="fill"
        tone="primary"
        label={t('reminders.row.markDone', { title: reminder.title })}
        onPress={() => onComplete(reminder)}
      />
    </View>
  );
}

/** Takes the fields of an entry, and `commands` from useEntryCommands. Other props go to ListRow. */
export function EntryRow({ kind, record, day, isOverdue, commands, ...otherProps }) {
  const rowProps = { day, onPress: () => commands.openForm(kind, record), ...otherProps };
  if (kind === 'birthday') return <BirthdayRow birthday={record} {...rowProps} />;
  if (!isOverdue) return <ReminderRow reminder={record} {...rowProps} />;
  return (
    <OverdueReminderRow reminder={record} onComplete={commands.completeReminder} {...rowProps} />
  );
}
