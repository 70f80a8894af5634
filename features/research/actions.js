import { removeById, upsertById } from '../../utils/collections';

export function saveNote({ researchNotes }, note) {
  return { researchNotes: upsertById(researchNotes, note) };
}

export function deleteNote({ researchNotes }, noteId) {
  return { researchNotes: removeById(researchNotes, noteId) };
}

/** Adds `watchItem`, or replaces the one with its symbol. */
export function saveWatchItem(records, watchItem) {
  return { watchItems: [...deleteWatchItem(records, watchItem.symbol).watchItems, watchItem] };
}

export function deleteWatchItem({ watchItems }, symbol) {
  return { watchItems: watchItems.filter((watchItem) => watchItem.symbol !== symbol) };
}
