import { FormScreen } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';
import { stepGoalFormSchema } from '../schema';

export function StepGoalFormScreen() {
  const stepGoal = useSetting('stepGoal');
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: stepGoalFormSchema,
    numberFields: { stepGoal: 'integer' },
    initialValues: { stepGoal },
  });

  function handleSave(values) {
    dispatch(updateSettings, values);
    showToast(t('gym.stepGoal.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t('gym.stepGoal.title')}
      saveLabel={t('gym.stepGoal.save')}
      onSave={handleSave}
    >
      <NumberField
        name="stepGoal"
        label={t('gym.stepGoal.label')}
        hint={t('gym.stepGoal.hint')}
        keypad="integer"
        isLarge
        autoFocus
        selectTextOnFocus
      />
    </FormScreen>
  );
}
