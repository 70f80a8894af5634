import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useAppStore } from '../../../context/AppContext';
import { useFormatter } from '../../../context/FormatterContext';
import { useShowToast } from '../../../context/ToastContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { findById } from '../../../utils/collections';
import { addToGoal, deleteGoal, restoreGoal, revertAddToGoal, saveGoal } from '../actions';
import { isGoalReached } from '../progress';

/** What the user can do to a goal, with its feedback. The functions keep their identity. */
export function useGoalCommands() {
  const { records, dispatch } = useAppStore();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const playHaptic = useHaptics();
  const today = useToday();
  const { formatAmount } = useFormatter();

  return useMemo(() => {
    /** Shows `message`, or celebrates when the change from `previousGoal` reached the goal. */
    function announceChange(previousGoal, message, toastOptions) {
      const goal = previousGoal && findById(records.getState().goals, previousGoal.id);
      if (goal && isGoalReached(goal) && !isGoalReached(previousGoal)) {
        playHaptic('success');
        showToast(t('goals.toasts.reached'), toastOptions);
      } else {
        showToast(message, toastOptions);
      }
    }

    function submitGoal(values, previousGoal) {
      dispatch(saveGoal, values, today);
      announceChange(previousGoal, t('goals.toasts.saved'));
    }

    /** A negative `amount` is a withdrawal. */
    function transferAmount(goal, amount) {
      const message = t(amount > 0 ? 'goals.toasts.added' : 'goals.toasts.withdrawn', {
        amount: formatAmount(Math.abs(amount), { style: 'trimmed' }),
        name: goal.name,
      });
      dispatch(addToGoal, goal.id, amount, today);
      announceChange(goal, message, { onUndo: () => dispatch(revertAddToGoal, goal, amount) });
    }

    function removeGoal(goal) {
      const index = records.getState().goals.findIndex(({ id }) => id === goal.id);
      dispatch(deleteGoal, goal.id);
      showToast(t('goals.toasts.deleted'), { onUndo: () => dispatch(restoreGoal, goal, index) });
    }

    function openGoalMenu(goal) {
      const params = { goalId: goal.id };
      const options = [
        {
          label: t('goals.contribution.title'),
          icon: Plus,
          tone: 'teal',
          onSelect: () => openScreen('GoalContributionForm', params),
        },
        goal.saved > 0 && {
          label: t('goals.withdrawal.title'),
          icon: Minus,
          tone: 'amber',
          onSelect: () => openScreen('GoalWithdrawalForm', params),
        },
        { label: t('goals.edit'), icon: Pencil, onSelect: () => openScreen('GoalForm', params) },
        {
          label: t('goals.form.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: () => removeGoal(goal),
        },
      ];
      showSheet({ title: goal.name, options: options.filter(Boolean) });
    }

    return { openGoalMenu, removeGoal, submitGoal, transferAmount };
  }, [dispatch, formatAmount, openScreen, playHaptic, records, showSheet, showToast, today]);
}
