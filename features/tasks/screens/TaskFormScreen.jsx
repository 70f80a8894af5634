import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { addTask, updateTask } from '../actions';
import { useTaskCommands } from '../hooks/useTaskCommands';
import { useTaskLists } from '../hooks/useTaskLists';
import { findDailyList } from '../lists';
import { taskFormSchema } from '../schema';

/** Params: `taskId` to edit a task. A new task starts in the Daily list. */
export function TaskFormScreen({ route: { params } }) {
  const task = useEditedRecord('tasks', params?.taskId);
  const lists = useTaskLists();
  const today = useToday();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { removeTask } = useTaskCommands();
  const form = useRecordForm({
    schema: taskFormSchema,
    initialValues: { text: task?.text ?? '', listId: task?.listId ?? findDailyList(lists).id },
  });

  function handleSave(values) {
    if (task) dispatch(updateTask, task.id, values, today);
    else dispatch(addTask, { ...values, id: createId() });
    showToast(t('tasks.toasts.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t(task ? 'tasks.form.editTitle' : 'tasks.form.newTitle')}
      saveLabel={t('tasks.form.save')}
      onSave={handleSave}
      deleteLabel={t('tasks.form.delete')}
      onDelete={task && (() => removeTask(task))}
    >
      <TextField
        name="text"
        label={t('tasks.form.text')}
        placeholder={t('tasks.form.textPlaceholder')}
        errorMessages={{ required: t('tasks.form.textRequired') }}
        autoFocus
        multiline
        textAlignVertical="top"
        className="min-h-32"
      />
      <ChoiceField
        name="listId"
        label={t('tasks.form.list')}
        options={lists.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormScreen>
  );
}
