import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { GoalTransferForm } from '../components/GoalTransferForm';
import { useGoalCommands } from '../hooks/useGoalCommands';
import { calculateMonthlyNeed, calculateRemainingAmount } from '../progress';
import { createContributionFormSchema } from '../schema';

function listSuggestions(goal, today) {
  const remainingAmount = calculateRemainingAmount(goal);
  const monthlyNeed = calculateMonthlyNeed(goal, today);
  return [
    monthlyNeed?.lt(remainingAmount) && {
      label: t('goals.contribution.oneMonth'),
      amount: monthlyNeed,
    },
    remainingAmount.gt(0) && { label: t('goals.contribution.remaining'), amount: remainingAmount },
  ].filter(Boolean);
}

/** Params: `goalId`. */
export function GoalContributionFormScreen({ route: { params } }) {
  const goal = useEditedRecord('goals', params.goalId);
  const today = useToday();
  const { transferAmount } = useGoalCommands();
  return (
    <GoalTransferForm
      goal={goal}
      schema={createContributionFormSchema(goal)}
      suggestions={listSuggestions(goal, today)}
      errorMessages={{ maxTotal: t('goals.contribution.maxTotal') }}
      title={t('goals.contribution.title')}
      saveLabel={t('goals.contribution.save')}
      onSave={({ amount }) => transferAmount(goal, amount)}
    />
  );
}
