import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { saveSection } from '../actions';
import { billSectionFormSchema } from '../schema';

/** Params: `sectionId` to rename a section. */
export function BillSectionFormScreen({ route: { params } }) {
  const section = useEditedRecord('billSections', params?.sectionId);
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: billSectionFormSchema,
    initialValues: { name: section?.name ?? '' },
  });

  function handleSave({ name }) {
    dispatch(saveSection, { id: section?.id ?? createId(), name });
    showToast(t('bills.sections.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t(section ? 'bills.sections.renameTitle' : 'bills.sections.newTitle')}
      saveLabel={t('bills.sections.save')}
      onSave={handleSave}
    >
      <TextField
        name="name"
        label={t('common.name')}
        errorMessages={{ required: t('bills.sections.nameRequired') }}
        autoFocus
      />
    </FormScreen>
  );
}
