import { fitNoteText } from './notes';
import { removeById, upsertById } from '../../utils/collections';

/**
 * Stores the editor's `draft`. A body over the limit continues in further notes, whose IDs start with
 * `draft.continuationId` so that the next save replaces them. A draft with no text stores no note.
 */
export function saveNoteDraft({ researchNotes }, draft, updatedAt) {
  const { id, continuationId, symbol, industry } = draft;
  const { title, bodies } = fitNoteText(draft);
  const notes = bodies.map((body, index) => ({
    id: index === 0 ? id : `${continuationId}-${index}`,
    symbol,
    industry,
    title,
    body,
    updatedAt,
  }));
  const otherNotes = researchNotes.filter(
    (note) => note.id !== id && !note.id.startsWith(continuationId),
  );
  const hasText = draft.title.trim() !== '' || draft.body.trim() !== '';
  return { researchNotes: hasText ? [...otherNotes, ...notes] : otherNotes };
}

export function deleteNote({ researchNotes }, noteId) {
  return { researchNotes: removeById(researchNotes, noteId) };
}

export function restoreNote({ researchNotes }, note) {
  return { researchNotes: upsertById(researchNotes, note) };
}

/** Adds `watchItem`, or replaces the one with its symbol. */
export function saveWatchItem(records, watchItem) {
  return { watchItems: [...deleteWatchItem(records, watchItem.symbol).watchItems, watchItem] };
}

export function deleteWatchItem({ watchItems }, symbol) {
  return { watchItems: watchItems.filter((watchItem) => watchItem.symbol !== symbol) };
}
