import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useTimeStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useDispatch } from '../../../hooks/useRecords';
import { useCurrentTime, useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { saveReminder } from '../actions';
import { REMINDER_REPEATS } from '../constants';
import { useEntryCommands } from '../hooks/useEntryCommands';
import { formatReminderSchedule } from '../labels';
import {
  findNextFullHour,
  findNextReminderDay,
  joinLocalDateTime,
  splitLocalDateTime,
} from '../occurrences';
import { reminderFormSchema } from '../schema';

const REPEAT_OPTIONS = REMINDER_REPEATS.map((value) => ({
  value,
  label: t(`reminders.repeats.${value}`),
}));

function getInitialValues(reminder, localTime) {
  if (!reminder) return { title: '', repeat: 'none', ...findNextFullHour(localTime) };
  return { title: reminder.title, repeat: reminder.repeat, ...splitLocalDateTime(reminder.at) };
}

/** The repeat choice, with the next occurrence that follows from the whole form as its hint. */
function RepeatField() {
  const [day, time, repeat] = useWatch({ name: ['day', 'time', 'repeat'] });
  const localTime = { today: useToday(), time: useCurrentTime() };
  const reminder = { at: joinLocalDateTime(day, time), repeat };
  const nextDay = findNextReminderDay(reminder, localTime);
  const hint = nextDay
    ? t('reminders.reminder.next', {
        schedule: formatReminderSchedule(reminder, nextDay, localTime.today),
      })
    : t('reminders.reminder.hasPassed');
  return (
    <ChoiceField
      name="repeat"
      label={t('reminders.reminder.repeat')}
      options={REPEAT_OPTIONS}
      hint={hint}
    />
  );
}

/** Params: `reminderId` to edit a reminder. */
export function ReminderFormScreen({ route: { params } }) {
  const reminder = useEditedRecord('reminders', params?.reminderId);
  const timeStore = useTimeStore();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { removeRecord } = useEntryCommands();
  const { requestPermission } = useNotificationPermission();

  const [initialValues] = useState(() => getInitialValues(reminder, timeStore.getState()));
  const form = useRecordForm({ schema: reminderFormSchema, initialValues });

  function handleSave({ title, day, time, repeat }) {
    const id = reminder?.id ?? createId();
    dispatch(saveReminder, { id, title, at: joinLocalDateTime(day, time), repeat });
    showToast(t('reminders.reminder.saved'));
    requestPermission();
  }

  return (
    <FormScreen
      form={form}
      title={t(reminder ? 'reminders.reminder.editTitle' : 'reminders.reminder.newTitle')}
      saveLabel={t('reminders.reminder.save')}
      onSave={handleSave}
      deleteLabel={t('reminders.reminder.delete')}
      onDelete={reminder && (() => removeRecord('reminder', reminder))}
    >
      <TextField
        name="title"
        label={t('reminders.reminder.title')}
        placeholder={t('reminders.reminder.titlePlaceholder')}
        errorMessages={{ required: t('reminders.reminder.titleRequired') }}
        autoFocus
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <DateField name="day" label={t('reminders.reminder.date')} />
      <DateField name="time" mode="time" label={t('reminders.reminder.time')} />
      <RepeatField />
    </FormScreen>
  );
}
