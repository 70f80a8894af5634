import { useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { findById } from '../../../utils/collections';

/**
 * Returns `[list, selectListId]`. A `listId` route parameter selects its list each time it arrives,
 * and a list is selected when it is created or restored. The fallback is the first list.
 */
export function useSelectedList(lists) {
  const { params } = useRoute();
  const [listId, setListId] = useState(params?.listId);
  const [previousParams, setPreviousParams] = useState(params);
  const [previousLists, setPreviousLists] = useState(lists);

  if (params !== previousParams) {
    setPreviousParams(params);
    if (params?.listId) setListId(params.listId);
  }
  if (lists !== previousLists) {
    setPreviousLists(lists);
    const addedLists = lists.filter(({ id }) => !findById(previousLists, id));
    if (addedLists.length === 1) setListId(addedLists[0].id);
  }
  return [findById(lists, listId) ?? lists[0], setListId];
}
