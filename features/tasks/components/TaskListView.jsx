import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { ReorderableTasks } from './ReorderableTasks';
import { TaskComposer } from './TaskComposer';
import { CardSlice } from '../../../components/SectionedList';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { useDispatch, useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { createId } from '../../../utils/ids';
import { addTask } from '../actions';
import { listTasks } from '../lists';

const KEYBOARD_GAP = 8;
// Rows differ in height, so scrolling to the end renders each one. A longer list shows a notice.
const MAX_SCROLLED_TASK_COUNT = 50;

/** Ends `children` above the tab bar, or above the keyboard while that is higher. */
function KeyboardClearance({ children }) {
  const tabBarClearance = useBottomClearance();
  // Negative while the keyboard is open.
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  const clearanceStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(tabBarClearance, KEYBOARD_GAP - keyboardOffset.get()),
  }));
  return <Animated.View style={[{ flex: 1 }, clearanceStyle]}>{children}</Animated.View>;
}

/** The composer is outside the list, so it stays on screen and keeps its text when `list` changes. */
export function TaskListView({ list, inputRef }) {
  const taskIds = useRecords(
    useShallow(({ tasks }) => listTasks(tasks, list.id).map((task) => task.id)),
  );
  const dispatch = useDispatch();
  const listRef = useRef(null);
  // The list that the user is adding to, from the first added task until the composer loses focus.
  const [extendedListId, setExtendedListId] = useState(null);
  const isAdding = extendedListId === list.id;
  const isLongList = taskIds.length > MAX_SCROLLED_TASK_COUNT;

  const scrollToNewTask = useCallback(
    (_width, contentHeight) => listRef.current.scrollToOffset({ offset: contentHeight }),
    [],
  );

  function handleAdd(text) {
    dispatch(addTask, { id: createId(), listId: list.id, text });
    setExtendedListId(list.id);
    AccessibilityInfo.announceForAccessibility(t('tasks.composer.added'));
  }

  return (
    <KeyboardClearance>
      <ReorderableTasks
        key={list.id}
        ref={listRef}
        list={list}
        taskIds={taskIds}
        onContentSizeChange={isAdding && !isLongList ? scrollToNewTask : undefined}
      />
      <View className="px-4">
        <CardSlice isFirst={taskIds.length === 0} isLast>
          <TaskComposer
            inputRef={inputRef}
            notice={isAdding && isLongList ? t('tasks.composer.added') : null}
            onAdd={handleAdd}
            onBlur={() => setExtendedListId(null)}
          />
        </CardSlice>
      </View>
    </KeyboardClearance>
  );
}
