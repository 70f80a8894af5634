import Big from 'big.js';
import { object, string } from 'yup';

import { GOAL_ICON_NAMES, GOAL_SIZES } from './constants';
import { MAX_AMOUNT } from '../../constants/limits';
import {
  amountSchema,
  createTest,
  daySchema,
  idSchema,
  nameSchema,
  nonZeroTest,
} from '../../utils/fieldSchemas';

const positiveAmountSchema = amountSchema.test(nonZeroTest).defined();

export const goalSchema = object({
  id: idSchema.defined(),
  name: nameSchema.defined(),
  size: string().oneOf(GOAL_SIZES).defined(),
  target: positiveAmountSchema,
  saved: amountSchema.defined(),
  deadline: daySchema.nullable().default(null),
  icon: string().oneOf(GOAL_ICON_NAMES).nullable().default(null),
  // For display only: `saved` and `target` decide whether the goal is reached.
  reachedOn: daySchema.nullable().default(null),
});

/** A past deadline is an error only when it is newly entered, so an overdue goal stays editable. */
export function createGoalFormSchema(existingGoal, today) {
  const isDeadlineValid = (deadline) => deadline >= today || deadline === existingGoal?.deadline;
  return goalSchema.pick(['name', 'size', 'target', 'icon']).shape({
    saved: amountSchema.nullable(),
    deadline: goalSchema.fields.deadline.test(createTest('pastDeadline', isDeadlineValid)),
  });
}

export function createContributionFormSchema({ saved }) {
  const isTotalValid = (amount) => Big(saved).plus(amount).lte(MAX_AMOUNT);
  return object({ amount: positiveAmountSchema.test(createTest('maxTotal', isTotalValid)) });
}

export function createWithdrawalFormSchema({ saved }) {
  const isAvailable = (amount) => amount <= saved;
  return object({ amount: positiveAmountSchema.test(createTest('aboveSaved', isAvailable)) });
}
