import { useState } from 'react';

import { useAppStore } from '../context/AppContext';
import { findById } from '../utils/collections';

/**
 * Returns the record as it was when its form opened, or undefined for a new one. It outlives a
 * deletion, so the form does not change while it closes.
 */
export function useEditedRecord(collectionName, id) {
  const { records } = useAppStore();
  const [record] = useState(() => findById(records.getState()[collectionName], id));
  return record;
}
