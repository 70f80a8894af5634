import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { AddButton } from '../../../components/AddButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { t } from '../../../i18n';
import { ListStrip } from '../components/ListStrip';
import { TaskListView } from '../components/TaskListView';
import { useSelectedList } from '../hooks/useSelectedList';
import { useTaskLists } from '../hooks/useTaskLists';

/** Params: an optional `listId` to show. */
export function TasksScreen() {
  const lists = useTaskLists();
  const [list, selectListId] = useSelectedList(lists);
  const inputRef = useRef(null);

  // The screen stays mounted while hidden, and a focused composer would keep the keyboard open.
  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

  return (
    <SectionScreen
      actions={<AddButton label={t('tasks.add')} onPress={() => inputRef.current.focus()} />}
    >
      <ListStrip lists={lists} selectedListId={list.id} onSelect={selectListId} />
      <TaskListView list={list} inputRef={inputRef} />
    </SectionScreen>
  );
}
