import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { saveTaskList } from '../actions';
import { taskListFormSchema } from '../schema';

/** Params: `listId` to rename a list. */
export function TaskListFormScreen({ route: { params } }) {
  const list = useEditedRecord('taskLists', params?.listId);
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: taskListFormSchema,
    initialValues: { name: list?.name ?? '' },
  });

  function handleSave({ name }) {
    dispatch(saveTaskList, { id: list?.id ?? createId(), name });
    showToast(t('tasks.lists.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t(list ? 'tasks.lists.rename' : 'tasks.lists.new')}
      saveLabel={t('tasks.lists.save')}
      onSave={handleSave}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('tasks.lists.namePlaceholder')}
        errorMessages={{ required: t('tasks.lists.nameRequired') }}
        autoFocus
      />
    </FormScreen>
  );
}
