import { PLAN_WEEK_COUNT } from './constants';
import { t } from '../../i18n';
import { createRange } from '../../utils/collections';
import { formatWeekday } from '../../utils/dayFormat';

export const WEEK_OPTIONS = createRange(PLAN_WEEK_COUNT).map((weekIndex) => ({
  value: weekIndex,
  label: t('gym.plan.week', { weekNumber: weekIndex + 1 }),
}));

export function formatPlanDay({ weekIndex, dayIndex }) {
  return t('gym.plan.day', {
    weekday: formatWeekday(dayIndex, 'weekday'),
    weekNumber: weekIndex + 1,
  });
}
