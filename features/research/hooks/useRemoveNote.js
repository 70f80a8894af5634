import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { t } from '../../../i18n';
import { findById } from '../../../utils/collections';
import { deleteNote, restoreNote } from '../actions';

/** Returns `removeNote(noteId)`, which deletes a stored note and offers Undo. */
export function useRemoveNote() {
  const { records, dispatch } = useAppStore();
  const showToast = useShowToast();
  return function removeNote(noteId) {
    const note = findById(records.getState().researchNotes, noteId);
    if (!note) return;
    dispatch(deleteNote, noteId);
    showToast(t('research.notes.deleted'), { onUndo: () => dispatch(restoreNote, note) });
  };
}
