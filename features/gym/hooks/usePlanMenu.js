import Copy from 'lucide-react-native/icons/copy';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Weight from 'lucide-react-native/icons/weight';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useShowToast } from '../../../context/ToastContext';
import { useDispatch, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import {
  copyWeek,
  restartPlan,
  restorePlanProgress,
  restoreWeeks,
  setWeightUnit,
} from '../actions';
import { WEIGHT_UNITS } from '../constants';
import { WEEK_OPTIONS } from '../labels';
import { countDoneExercises, findNextWorkout, listExercises } from '../plan';

/** Returns the function that opens the plan's menu for the week at `weekIndex`. */
export function usePlanMenu(workoutPlan, weekIndex, onSelectDay) {
  const weightUnit = useSetting('weightUnit');
  const dispatch = useDispatch();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const weekNumber = weekIndex + 1;

  const countExercises = (weekIndexes) =>
    listExercises(weekIndexes.map((index) => workoutPlan.weeks[index])).length;

  function createCopyOption(label, icon, targetWeekIndexes) {
    return {
      label,
      icon,
      description: t('gym.menu.replaces', { count: countExercises(targetWeekIndexes) }),
      onSelect() {
        dispatch(copyWeek, weekIndex, targetWeekIndexes);
        showToast(t('gym.menu.copied', { weekNumber }), {
          onUndo: () => dispatch(restoreWeeks, workoutPlan, targetWeekIndexes),
        });
      },
    };
  }

  function chooseCopyTarget() {
    const otherWeeks = WEEK_OPTIONS.filter(({ value }) => value !== weekIndex);
    const otherWeekIndexes = otherWeeks.map(({ value }) => value);
    showSheet({
      title: t('gym.menu.copyTitle', { weekNumber }),
      options: [
        ...otherWeeks.map(({ label, value }) => createCopyOption(label, Copy, [value])),
        createCopyOption(t('gym.menu.otherWeeks'), Layers, otherWeekIndexes),
      ],
    });
  }

  function handleRestart() {
    dispatch(restartPlan);
    const firstWorkout = findNextWorkout(restartPlan({ workoutPlan }).workoutPlan);
    onSelectDay({ weekIndex: firstWorkout.weekIndex, dayIndex: firstWorkout.dayIndex });
    showToast(t('gym.menu.restarted'), {
      onUndo: () => dispatch(restorePlanProgress, workoutPlan),
    });
  }

  function chooseWeightUnit() {
    showSheet({
      title: t('gym.menu.unit'),
      message: t('gym.menu.unitMessage'),
      options: WEIGHT_UNITS.map((unit) => ({
        label: t(`gym.unitNames.${unit}`),
        isSelected: unit === weightUnit,
        onSelect: () => dispatch(setWeightUnit, unit),
      })),
    });
  }

  return function openPlanMenu() {
    const doneCount = countDoneExercises(listExercises(workoutPlan.weeks));
    const options = [
      countExercises([weekIndex]) > 0 && {
        label: t('gym.menu.copy'),
        description: t('gym.menu.copyDescription', { weekNumber }),
        icon: Copy,
        onSelect: chooseCopyTarget,
      },
      doneCount > 0 && {
        label: t('gym.menu.restart'),
        description: t('gym.menu.restartDescription', { count: doneCount }),
        icon: RotateCcw,
        tone: 'amber',
        onSelect: handleRestart,
      },
      {
        label: t('gym.menu.unit'),
        description: t(`gym.unitNames.${weightUnit}`),
        icon: Weight,
        tone: 'teal',
        onSelect: chooseWeightUnit,
      },
    ];
    showSheet({ title: t('gym.plan.title'), options: options.filter(Boolean) });
  };
}
