import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { countDoneTasks, formatProgress, isResettingList } from '../completion';
import { useListMenu } from '../hooks/useListMenu';
import { hasLongName, LIST_ICONS } from '../listAppearance';

function ProgressCard({ list, lastResetDay, taskCount }) {
  const openListMenu = useListMenu(list);
  const doneCount = useRecords(({ tasks }) =>
    countDoneTasks(
      tasks.filter((task) => task.listId === list.id),
      lastResetDay,
    ),
  );
  return (
    <Card hasPadding={false} className="mb-3 px-4 pb-4 pt-1.5">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 py-2">
          <Text weight="semibold" tone={doneCount === taskCount ? 'positive' : 'text'} isTabular>
            {formatProgress(doneCount, taskCount)}
          </Text>
          {isResettingList(list) && (
            <Text variant="caption" tone="secondary" className="max-w-full">
              {t(`tasks.resets.${list.kind}`)}
            </Text>
          )}
        </View>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={t('tasks.lists.options')}
          className="-mr-3"
          onPress={openListMenu}
        />
      </View>
      <ProgressBar progress={doneCount / taskCount} label={t('tasks.progressLabel')} />
    </Card>
  );
}

function NoTasksState({ list }) {
  const openListMenu = useListMenu(list);
  return (
    <EmptyState
      icon={LIST_ICONS[list.kind]}
      title={t(`tasks.empty.${list.kind}.title`)}
      message={t(`tasks.empty.${list.kind}.message`)}
    >
      {list.kind === 'custom' && (
        <Button variant="plain" isCompact label={t('tasks.lists.options')} onPress={openListMenu} />
      )}
    </EmptyState>
  );
}

export function ListHeader({ list, lastResetDay, taskCount }) {
  return (
    <>
      {hasLongName(list) && (
        <Text role="heading" variant="heading" className="px-1 pb-3">
          {list.name}
        </Text>
      )}
      {taskCount === 0 ? (
        <NoTasksState list={list} />
      ) : (
        <ProgressCard list={list} lastResetDay={lastResetDay} taskCount={taskCount} />
      )}
    </>
  );
}
