import { ColorField } from '../../../components/forms/ColorField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { ACCENT_TONES } from '../../../constants/theme';
import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { sortBy } from '../../../utils/collections';
import { createId } from '../../../utils/ids';
import { deleteHabit, restoreHabit, saveHabit } from '../actions';
import { habitFormSchema } from '../schema';

function findLeastUsedColor(habits) {
  return sortBy(ACCENT_TONES, (tone) => habits.filter(({ color }) => color === tone).length)[0];
}

/** Params: `habitId` to edit a habit. */
export function HabitFormScreen({ route: { params } }) {
  const habit = useEditedRecord('habits', params?.habitId);
  const { records, dispatch } = useAppStore();
  const today = useToday();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: habitFormSchema,
    initialValues: {
      name: habit?.name ?? '',
      color: habit?.color ?? findLeastUsedColor(records.getState().habits),
    },
  });

  function handleSave(values) {
    dispatch(saveHabit, { ...values, id: habit?.id ?? createId() }, today);
    showToast(t('habits.toasts.saved'));
  }

  function handleDelete() {
    const index = records.getState().habits.findIndex(({ id }) => id === habit.id);
    dispatch(deleteHabit, habit.id);
    showToast(t('habits.toasts.deleted'), { onUndo: () => dispatch(restoreHabit, habit, index) });
  }

  return (
    <FormScreen
      form={form}
      title={t(habit ? 'habits.form.editTitle' : 'habits.form.newTitle')}
      saveLabel={t('habits.form.save')}
      onSave={handleSave}
      deleteLabel={t('habits.form.delete')}
      onDelete={habit && handleDelete}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('habits.form.namePlaceholder')}
        errorMessages={{ required: t('habits.form.nameRequired') }}
        autoFocus
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <ColorField name="color" label={t('habits.form.color')} />
    </FormScreen>
  );
}
