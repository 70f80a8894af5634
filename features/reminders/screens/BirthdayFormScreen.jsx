import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useDispatch } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { splitDay } from '../../../utils/days';
import { createId } from '../../../utils/ids';
import { saveBirthday } from '../actions';
import { MonthField } from '../components/MonthField';
import { useEntryCommands } from '../hooks/useEntryCommands';
import { createBirthdayFormSchema } from '../schema';

const FEBRUARY = 2;

function DayField() {
  const { getFieldState, trigger } = useFormContext();
  const [month, year] = useWatch({ name: ['month', 'year'] });

  // Another month or year can make a rejected day valid.
  useEffect(() => {
    if (getFieldState('day').invalid) trigger('day');
  }, [getFieldState, trigger, month, year]);

  return (
    <NumberField
      name="day"
      keypad="integer"
      label={t('reminders.birthday.day')}
      placeholder={t('reminders.birthday.dayPlaceholder')}
      errorMessages={{
        required: t('reminders.birthday.dayRequired'),
        calendarDay: t(
          month === FEBRUARY ? 'reminders.birthday.notInFebruary' : 'reminders.birthday.notInMonth',
        ),
      }}
    />
  );
}

/** Params: `birthdayId` to edit a birthday. */
export function BirthdayFormScreen({ route: { params } }) {
  const birthday = useEditedRecord('birthdays', params?.birthdayId);
  const currentYear = splitDay(useToday()).year;
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { removeRecord } = useEntryCommands();
  const { requestPermission } = useNotificationPermission();

  const [schema] = useState(() => createBirthdayFormSchema(currentYear));
  const form = useRecordForm({
    schema,
    numberFields: { day: 'integer', year: 'integer' },
    initialValues: {
      name: birthday?.name ?? '',
      day: birthday?.day ?? null,
      month: birthday?.month ?? null,
      year: birthday?.year ?? null,
    },
  });

  function handleSave(values) {
    dispatch(saveBirthday, { ...values, id: birthday?.id ?? createId() });
    showToast(t('reminders.birthday.saved'));
    requestPermission();
  }

  return (
    <FormScreen
      form={form}
      title={t(birthday ? 'reminders.birthday.editTitle' : 'reminders.birthday.newTitle')}
      saveLabel={t('reminders.birthday.save')}
      onSave={handleSave}
      deleteLabel={t('reminders.birthday.delete')}
      onDelete={birthday && (() => removeRecord('birthday', birthday))}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('reminders.birthday.namePlaceholder')}
        errorMessages={{ required: t('reminders.birthday.nameRequired') }}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('day')}
      />
      <DayField />
      <MonthField
        name="month"
        label={t('reminders.birthday.month')}
        errorMessages={{ required: t('reminders.birthday.monthRequired') }}
      />
      <NumberField
        name="year"
        keypad="integer"
        label={t('reminders.birthday.year')}
        hint={t('reminders.birthday.yearHint')}
        errorMessages={{ range: t('reminders.birthday.yearRange', { currentYear }) }}
      />
    </FormScreen>
  );
}
