import { AmountField } from '../../../components/forms/AmountField';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { GOAL_ICON_NAMES, GOAL_SIZES } from '../constants';
import { useGoalCommands } from '../hooks/useGoalCommands';
import { GOAL_ICONS } from '../icons';
import { createGoalFormSchema } from '../schema';

const SIZE_OPTIONS = GOAL_SIZES.map((value) => ({ value, label: t(`goals.sizes.${value}`) }));

const ICON_OPTIONS = [
  { value: null, label: t('goals.form.automaticIcon') },
  ...GOAL_ICON_NAMES.map((value) => ({
    value,
    icon: GOAL_ICONS[value].icon,
    accessibilityLabel: t(`goals.icons.${value}`),
  })),
];

function getInitialValues(goal) {
  return {
    name: goal?.name ?? '',
    target: goal?.target ?? null,
    saved: goal?.saved ?? null,
    size: goal?.size ?? 'small',
    deadline: goal?.deadline ?? null,
    icon: goal?.icon ?? null,
  };
}

/** Params: `goalId` to edit a goal. */
export function GoalFormScreen({ route: { params } }) {
  const goal = useEditedRecord('goals', params?.goalId);
  const today = useToday();
  const { removeGoal, submitGoal } = useGoalCommands();
  const form = useRecordForm({
    schema: createGoalFormSchema(goal, today),
    numberFields: { target: 'amount', saved: 'amount' },
    initialValues: getInitialValues(goal),
  });

  function handleSave(values) {
    submitGoal({ ...values, id: goal?.id ?? createId(), saved: values.saved ?? 0 }, goal);
  }

  return (
    <FormScreen
      form={form}
      title={t(goal ? 'goals.form.editTitle' : 'goals.form.newTitle')}
      saveLabel={t('goals.form.save')}
      onSave={handleSave}
      deleteLabel={t('goals.form.delete')}
      onDelete={goal && (() => removeGoal(goal))}
    >
      <TextField
        name="name"
        label={t('common.name')}
        placeholder={t('goals.form.namePlaceholder')}
        errorMessages={{ required: t('goals.form.nameRequired') }}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('target')}
      />
      <AmountField
        name="target"
        label={t('goals.form.target')}
        errorMessages={{
          required: t('goals.form.targetRequired'),
          nonZero: t('goals.form.targetZero'),
        }}
      />
      <AmountField name="saved" label={t('goals.form.saved')} isLarge={false} />
      <ChoiceField name="size" label={t('goals.form.size')} options={SIZE_OPTIONS} isSegmented />
      <DateField
        name="deadline"
        label={t('goals.form.deadline')}
        hint={t('goals.form.deadlineHint')}
        emptyText={t('goals.form.noDeadline')}
        errorMessages={{ pastDeadline: t('goals.form.pastDeadline') }}
      />
      <MoreOptions>
        <ChoiceField name="icon" label={t('goals.form.icon')} options={ICON_OPTIONS} />
      </MoreOptions>
    </FormScreen>
  );
}
