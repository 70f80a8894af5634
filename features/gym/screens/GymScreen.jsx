import { useMemo } from 'react';

import { AddButton } from '../../../components/AddButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { SectionedList } from '../../../components/SectionedList';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { EmptyPlanDay } from '../components/EmptyPlanDay';
import { ExerciseRow } from '../components/ExerciseRow';
import { PlanHeader } from '../components/PlanHeader';
import { StepsCard } from '../components/StepsCard';
import { useSelectedPlanDay } from '../hooks/useSelectedPlanDay';
import { getDayExercises, listExercises } from '../plan';

const getExerciseKey = ({ exerciseIndex }) => exerciseIndex;
const renderExercise = (item, { planDay }) => <ExerciseRow {...item} {...planDay} />;

function createSections(exercises, planDay) {
  if (exercises.length === 0) return [];
  const items = exercises.map((exercise, exerciseIndex) => ({ exercise, exerciseIndex }));
  return [{ key: `${planDay.weekIndex}-${planDay.dayIndex}`, planDay, items }];
}

/** Params: optional `weekIndex` and `dayIndex` select a plan day. */
export function GymScreen() {
  const workoutPlan = useRecords((records) => records.workoutPlan);
  const [planDay, setPlanDay] = useSelectedPlanDay(workoutPlan);
  const openScreen = useOpenScreen();
  const exercises = getDayExercises(workoutPlan, planDay);
  const sections = useMemo(() => createSections(exercises, planDay), [exercises, planDay]);
  const openExerciseForm = () => openScreen('ExerciseForm', planDay);

  return (
    <SectionScreen actions={<AddButton label={t('gym.exercise.add')} onPress={openExerciseForm} />}>
      <SectionedList
        sections={sections}
        getItemKey={getExerciseKey}
        renderItem={renderExercise}
        header={
          <>
            <StepsCard />
            <PlanHeader workoutPlan={workoutPlan} planDay={planDay} onSelectDay={setPlanDay} />
            {exercises.length === 0 && (
              <EmptyPlanDay
                planDay={planDay}
                isPlanEmpty={listExercises(workoutPlan.weeks).length === 0}
                onAdd={openExerciseForm}
              />
            )}
          </>
        }
      />
    </SectionScreen>
  );
}
