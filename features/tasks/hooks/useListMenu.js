import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { deleteTaskList, deleteTasks, restoreTaskList, restoreTasks } from '../actions';
import { getLastResetDay, isResettingList, isTaskDone } from '../completion';
import { listTasks } from '../lists';

/** Returns the function that opens the menu of `list`. */
export function useListMenu(list) {
  const { records, dispatch } = useAppStore();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const lastResetDay = getLastResetDay(list, useToday());

  function clearTasks(doneTasks) {
    const taskIds = doneTasks.map((task) => task.id);
    dispatch(deleteTasks, taskIds);
    showToast(t('tasks.lists.cleared', { count: doneTasks.length }), {
      onUndo: () => dispatch(restoreTasks, doneTasks),
    });
  }

  function removeList(tasks) {
    dispatch(deleteTaskList, list.id);
    showToast(t('tasks.lists.deleted'), { onUndo: () => dispatch(restoreTaskList, list, tasks) });
  }

  function confirmRemoval(tasks) {
    showSheet({
      title: t('tasks.lists.deleteTitle'),
      message: t('tasks.lists.deleteMessage', { count: tasks.length }),
      options: [
        { label: t('common.cancel'), icon: X, tone: 'slate' },
        {
          label: t('tasks.lists.deleteConfirm', { count: tasks.length }),
          icon: Trash,
          isDestructive: true,
          onSelect: () => removeList(tasks),
        },
      ],
    });
  }

  return function openListMenu() {
    const tasks = listTasks(records.getState().tasks, list.id);
    const doneTasks = tasks.filter((task) => isTaskDone(task, lastResetDay));
    const isCustom = list.kind === 'custom';
    const options = [
      doneTasks.length > 0 && {
        label: t('tasks.lists.clear'),
        description: t(
          isResettingList(list) ? 'tasks.lists.clearRepeating' : 'tasks.lists.clearDescription',
          { count: doneTasks.length },
        ),
        icon: ListX,
        tone: 'amber',
        onSelect: () => clearTasks(doneTasks),
      },
      isCustom && {
        label: t('tasks.lists.rename'),
        icon: Pencil,
        onSelect: () => openScreen('TaskListForm', { listId: list.id }),
      },
      {
        label: t('tasks.lists.new'),
        icon: Plus,
        tone: 'blue',
        onSelect: () => openScreen('TaskListForm'),
      },
      isCustom && {
        label: t('tasks.lists.delete'),
        icon: Trash,
        isDestructive: true,
        onSelect: () => (tasks.length > 0 ? confirmRemoval(tasks) : removeList(tasks)),
      },
    ];
    showSheet({ title: list.name, options: options.filter(Boolean) });
  };
}
