import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { removeById } from '../../../utils/collections';
import { deleteTasks, reorderTask, restoreTasks, updateTask } from '../actions';
import { formatChipLabel, LIST_ICONS } from '../listAppearance';
import { listPossibleMoves, listTasks, sortByOrder } from '../lists';

const MOVE_ICONS = { top: ArrowUpToLine, up: ArrowUp, down: ArrowDown, bottom: ArrowDownToLine };

/** What the user can do to a task, with its feedback. The functions keep their identity. */
export function useTaskCommands() {
  const { records, dispatch } = useAppStore();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const today = useToday();

  return useMemo(() => {
    const listSiblings = (task) => listTasks(records.getState().tasks, task.listId);
    const findIndex = (task) => listSiblings(task).findIndex(({ id }) => id === task.id);
    const editTask = (task) => openScreen('TaskForm', { taskId: task.id });

    function removeTask(task) {
      dispatch(deleteTasks, [task.id]);
      showToast(t('tasks.toasts.deleted'), { onUndo: () => dispatch(restoreTasks, [task]) });
    }

    function moveTaskToIndex(task, targetIndex) {
      dispatch(reorderTask, task.id, targetIndex);
      AccessibilityInfo.announceForAccessibility(
        t('tasks.row.position', { position: targetIndex + 1, total: listSiblings(task).length }),
      );
    }

    function moveTaskToList(task, list) {
      dispatch(updateTask, task.id, { listId: list.id }, today);
      showToast(t('tasks.toasts.moved', { name: formatChipLabel(list) }));
    }

    function openListChooser(task) {
      const otherLists = sortByOrder(removeById(records.getState().taskLists, task.listId));
      showSheet({
        title: t('tasks.menu.moveToList'),
        options: otherLists.map((list) => ({
          label: list.name,
          icon: LIST_ICONS[list.kind],
          onSelect: () => moveTaskToList(task, list),
        })),
      });
    }

    function openTaskMenu(task) {
      const moves = listPossibleMoves(findIndex(task), listSiblings(task).length);
      const options = [
        { label: t('tasks.menu.edit'), icon: Pencil, onSelect: () => editTask(task) },
        {
          label: t('tasks.menu.moveToList'),
          icon: FolderInput,
          tone: 'blue',
          onSelect: () => openListChooser(task),
        },
        ...moves.map(({ name, targetIndex }) => ({
          label: t(`tasks.moves.${name}`),
          icon: MOVE_ICONS[name],
          tone: 'slate',
          onSelect: () => moveTaskToIndex(task, targetIndex),
        })),
        {
          label: t('tasks.form.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: () => removeTask(task),
        },
      ];
      showSheet({ title: t('tasks.menu.title'), message: task.text, options });
    }

    const moveTaskBy = (task, offset) => moveTaskToIndex(task, findIndex(task) + offset);

    return { editTask, moveTaskBy, openTaskMenu, removeTask };
  }, [dispatch, openScreen, records, showSheet, showToast, today]);
}
