import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { t } from '../../../i18n';
import { GoalTransferForm } from '../components/GoalTransferForm';
import { useGoalCommands } from '../hooks/useGoalCommands';
import { createWithdrawalFormSchema } from '../schema';

/** Params: `goalId`. */
export function GoalWithdrawalFormScreen({ route: { params } }) {
  const goal = useEditedRecord('goals', params.goalId);
  const { transferAmount } = useGoalCommands();
  return (
    <GoalTransferForm
      goal={goal}
      schema={createWithdrawalFormSchema(goal)}
      suggestions={[{ label: t('goals.withdrawal.everything'), amount: goal.saved }]}
      errorMessages={{ aboveSaved: t('goals.withdrawal.aboveSaved') }}
      title={t('goals.withdrawal.title')}
      saveLabel={t('goals.withdrawal.save')}
      onSave={({ amount }) => transferAmount(goal, -amount)}
    />
  );
}
