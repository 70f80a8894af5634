import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { TaskText } from './TaskText';
import { Checkbox } from '../../../components/Checkbox';
import { Icon } from '../../../components/Icon';
import { CardSlice } from '../../../components/SectionedList';
import { SwipeRow } from '../../../components/SwipeRow';
import { RADII, SHADOWS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { findById } from '../../../utils/collections';
import { applyOpacity } from '../../../utils/colors';
import { isTaskDone } from '../completion';
import { useSetTaskDone } from '../hooks/useSetTaskDone';

// Not on press-in: a drag that starts after a quick tap has ended is never released.
const HANDLE_DRAG_DELAY_MS = 180;
const TEXT_DRAG_DELAY_MS = 400;
const MOVE_OFFSETS = { up: -1, down: 1 };

/** The ring sets the row apart in the dark theme, where a shadow hardly shows. */
function getDraggedStyle(colors) {
  return {
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${applyOpacity(colors.primary, 0.4)}, ${SHADOWS.floating}`,
  };
}

/** Adds Move up and Move down to the screen reader actions in SwipeRow's `pressableProps`. */
function addMoveActions(pressableProps, { isFirst, isLast, onMove }) {
  const moveNames = [!isFirst && 'up', !isLast && 'down'].filter(Boolean);
  return {
    ...pressableProps,
    accessibilityActions: [
      ...moveNames.map((name) => ({ name, label: t(`tasks.moves.${name}`) })),
      ...pressableProps.accessibilityActions,
    ],
    onAccessibilityAction(event) {
      const { actionName } = event.nativeEvent;
      if (moveNames.includes(actionName)) onMove(MOVE_OFFSETS[actionName]);
      else pressableProps.onAccessibilityAction(event);
    },
  };
}

/** Selects its own task, so that checking it re-renders neither the list nor another row. */
export const TaskRow = memo(function TaskRow({ taskId, lastResetDay, isFirst, isLast, commands }) {
  const task = useRecords((records) => findById(records.tasks, taskId));
  const { colors } = useTheme();
  const setTaskDone = useSetTaskDone();
  const playHaptic = useHaptics();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const isDone = isTaskDone(task, lastResetDay);

  function handleLongPress() {
    playHaptic('impact');
    startDrag();
  }

  function renderControls(swipeProps) {
    const onMove = (offset) => commands.moveTaskBy(task, offset);
    const pressableProps = addMoveActions(swipeProps, { isFirst, isLast, onMove });
    return (
      <View className="min-h-13 flex-row">
        <Pressable
          testID={`task-${task.id}`}
          role="checkbox"
          aria-checked={isDone}
          aria-label={task.text}
          className="justify-center pl-4 pr-3 active:opacity-60"
          onPress={() => setTaskDone(task.id, !isDone)}
          {...pressableProps}
        >
          <Checkbox isChecked={isDone} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('tasks.row.edit', { text: task.text })}
          className="flex-1 justify-center py-3 active:opacity-60"
          delayLongPress={TEXT_DRAG_DELAY_MS}
          onLongPress={handleLongPress}
          onPress={() => commands.editTask(task)}
          {...pressableProps}
        >
          <TaskText text={task.text} isDone={isDone} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={t('tasks.row.options', { text: task.text })}
          className="w-12 items-center justify-center active:opacity-60"
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          onLongPress={handleLongPress}
          onPress={() => commands.openTaskMenu(task)}
          {...pressableProps}
        >
          <Icon icon={GripVertical} tone={isDragged ? 'primary' : 'secondary'} size={18} />
        </Pressable>
      </View>
    );
  }

  return (
    <View collapsable={false} style={isDragged ? getDraggedStyle(colors) : undefined}>
      <CardSlice isFirst={isFirst}>
        <SwipeRow recordId={task.id} onDelete={() => commands.removeTask(task)}>
          {renderControls}
        </SwipeRow>
      </CardSlice>
    </View>
  );
});
