import { useState } from 'react';

import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { deleteStepDay, saveStepDay } from '../actions';
import { stepDayFormSchema } from '../schema';

/** Params: `date`, which defaults to the day on which the form opened. */
export function StepDayFormScreen({ route: { params } }) {
  const { records, dispatch } = useAppStore();
  const showToast = useShowToast();
  const today = useToday();
  const [date] = useState(params?.date ?? today);
  const [stepDay] = useState(() => records.getState().stepDays.find((day) => day.date === date));
  const form = useRecordForm({
    schema: stepDayFormSchema,
    numberFields: { steps: 'integer' },
    initialValues: { steps: stepDay?.steps ?? null },
  });

  function handleSave({ steps }) {
    dispatch(saveStepDay, { date, steps });
    showToast(t('gym.stepDay.saved'));
  }

  function handleDelete() {
    dispatch(deleteStepDay, date);
    showToast(t('gym.stepDay.deleted'), { onUndo: () => dispatch(saveStepDay, stepDay) });
  }

  return (
    <FormScreen
      form={form}
      title={formatDay(date, 'longWithWeekday')}
      saveLabel={t('gym.stepDay.save')}
      onSave={handleSave}
      deleteLabel={t('gym.stepDay.delete')}
      onDelete={stepDay && handleDelete}
    >
      <NumberField
        name="steps"
        label={t('gym.stepDay.steps')}
        keypad="integer"
        placeholder="0"
        errorMessages={{ required: t('gym.stepDay.required') }}
        isLarge
        autoFocus
        selectTextOnFocus
      />
    </FormScreen>
  );
}
