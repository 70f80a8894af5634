import { memo, useCallback, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { ListHeader } from './ListHeader';
import { TaskRow } from './TaskRow';
import { FIRST_PAINT_ROW_COUNT, LIST_WINDOW_PROPS } from '../../../components/SectionedList';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useProgressiveItems } from '../../../hooks/useIsFirstRender';
import { useDispatch } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { reorderTask } from '../actions';
import { getLastResetDay } from '../completion';
import { useTaskCommands } from '../hooks/useTaskCommands';

const DRAG_ACTIVATION_DISTANCE = 8;
// The library's default makes the dragged row translucent.
const CELL_ANIMATIONS = { opacity: 1 };
// As tall as its rows, up to the space available, so that the composer follows the last visible row.
const LIST_STYLE = { flexGrow: 0, flexShrink: 1 };
const CONTENT_STYLE = { paddingHorizontal: SCREEN_MARGIN };

const getTaskKey = (taskId) => taskId;

export const ReorderableTasks = memo(function ReorderableTasks({ list, taskIds, ...listProps }) {
  const dispatch = useDispatch();
  const renderedTaskIds = useProgressiveItems(taskIds, FIRST_PAINT_ROW_COUNT);
  const commands = useTaskCommands();
  const lastResetDay = getLastResetDay(list, useToday());

  // Vertical only, which leaves horizontal movement to SwipeRow and the drawer.
  const dragGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE]),
    [],
  );

  const renderTask = useCallback(
    ({ item: taskId, index }) => (
      <TaskRow
        taskId={taskId}
        lastResetDay={lastResetDay}
        isFirst={index === 0}
        isLast={index === taskIds.length - 1}
        commands={commands}
      />
    ),
    [commands, lastResetDay, taskIds.length],
  );

  return (
    <ReorderableList
      data={renderedTaskIds}
      renderItem={renderTask}
      keyExtractor={getTaskKey}
      onReorder={({ from, to }) => dispatch(reorderTask, taskIds[from], to)}
      panGesture={dragGesture}
      cellAnimations={CELL_ANIMATIONS}
      shouldUpdateActiveItem
      {...LIST_WINDOW_PROPS}
      ListHeaderComponent={
        <ListHeader list={list} lastResetDay={lastResetDay} taskCount={taskIds.length} />
      }
      style={LIST_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      // A bounce would pull the last row away from the composer, which ends the same card.
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
});
