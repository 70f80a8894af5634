import { useFocusEffect } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, useCallback, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { TaskText } from './TaskText';
import { Checkbox } from '../../../components/Checkbox';
import { PromptCard } from '../../../components/PromptCard';
import { RowCard } from '../../../components/RowCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { countDoneTasks, formatProgress, getLastResetDay, isTaskDone } from '../completion';
import { useSetTaskDone } from '../hooks/useSetTaskDone';
import { findDailyList, limitTasks, listTasks } from '../lists';

const MAX_ROW_COUNT = 5;
const NO_TASK_IDS = [];

const TodayTaskRow = memo(function TodayTaskRow({ task, isDone, onChange }) {
  return (
    <Pressable
      testID={`today-task-${task.id}`}
      role="checkbox"
      aria-checked={isDone}
      className="min-h-13 flex-row items-center gap-3 px-4 py-3 active:bg-fill"
      onPress={() => onChange(task.id, !isDone)}
    >
      <Checkbox isChecked={isDone} />
      <View className="flex-1">
        <TaskText text={task.text} isDone={isDone} />
      </View>
    </Pressable>
  );
});

export function TodayTasksCard() {
  const allTasks = useRecords((records) => records.tasks);
  const list = useRecords((records) => findDailyList(records.taskLists));
  const tasks = useMemo(() => listTasks(allTasks, list.id), [allTasks, list.id]);
  const lastResetDay = getLastResetDay(list, useToday());
  const openScreen = useOpenScreen();
  const setTaskDone = useSetTaskDone();

  // Unfinished tasks get the rows, but a task checked here keeps its row until the user leaves.
  const [toggledTaskIds, setToggledTaskIds] = useState(NO_TASK_IDS);
  useFocusEffect(useCallback(() => setToggledTaskIds(NO_TASK_IDS), []));

  const handleChange = useCallback(
    (taskId, isDone) => {
      setToggledTaskIds((taskIds) => [...taskIds, taskId]);
      setTaskDone(taskId, isDone);
    },
    [setTaskDone],
  );

  if (tasks.length === 0) {
    return (
      <PromptCard
        icon={ListChecks}
        tone="blue"
        title={t('tasks.card.title')}
        message={t('tasks.card.prompt')}
        addLabel={t('tasks.add')}
        onAdd={() => openScreen('TaskForm')}
      />
    );
  }

  const visibleTasks = limitTasks(
    tasks,
    MAX_ROW_COUNT,
    (task) => !isTaskDone(task, lastResetDay) || toggledTaskIds.includes(task.id),
  );
  return (
    <View>
      <SectionHeader
        title={t('tasks.card.title')}
        detail={formatProgress(countDoneTasks(tasks, lastResetDay), tasks.length)}
        action={
          <TextLink
            label={t('common.seeAll')}
            aria-label={t('tasks.card.seeAll')}
            className="ml-2"
            onPress={() => openScreen('Tasks', { listId: list.id })}
          />
        }
      />
      <RowCard>
        {visibleTasks.map((task) => (
          <TodayTaskRow
            key={task.id}
            task={task}
            isDone={isTaskDone(task, lastResetDay)}
            onChange={handleChange}
          />
        ))}
      </RowCard>
    </View>
  );
}
