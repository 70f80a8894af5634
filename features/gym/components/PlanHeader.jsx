import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { PlanDayPicker } from './PlanDayPicker';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Segments } from '../../../components/Segments';
import { t } from '../../../i18n';
import { usePlanMenu } from '../hooks/usePlanMenu';
import { WEEK_OPTIONS } from '../labels';
import { countDoneExercises, listExercises } from '../plan';

export function PlanHeader({ workoutPlan, planDay, onSelectDay }) {
  const openPlanMenu = usePlanMenu(workoutPlan, planDay.weekIndex, onSelectDay);
  const week = workoutPlan.weeks[planDay.weekIndex];
  const exercises = listExercises([week]);
  const counts = { doneCount: countDoneExercises(exercises), totalCount: exercises.length };
  return (
    <>
      <SectionHeader
        title={t('gym.plan.title')}
        detail={exercises.length > 0 && t('gym.plan.doneCount', counts)}
        action={
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('gym.menu.open')}
            className="-mr-2"
            onPress={openPlanMenu}
          />
        }
      />
      <Segments
        label={t('gym.plan.weekLabel')}
        options={WEEK_OPTIONS}
        value={planDay.weekIndex}
        onChange={(weekIndex) => onSelectDay({ ...planDay, weekIndex })}
      />
      <PlanDayPicker
        days={week.days}
        selectedDayIndex={planDay.dayIndex}
        onSelect={(dayIndex) => onSelectDay({ ...planDay, dayIndex })}
      />
    </>
  );
}
