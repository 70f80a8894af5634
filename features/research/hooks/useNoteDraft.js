import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useAppStore, useServices } from '../../../context/AppContext';
import { useRecords } from '../../../hooks/useRecords';
import { findById } from '../../../utils/collections';
import { createId } from '../../../utils/ids';
import { saveNoteDraft } from '../actions';
import { suggestIndustry } from '../industries';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Holds a note while it is edited. It saves after a pause, when the app leaves the foreground and
 * when the screen loses focus or closes; `saveDraft` saves at once. After `freezeDraft`, `note` stays
 * as it is and edits are ignored.
 */
export function useNoteDraft({ noteId, symbol = null }) {
  const { records, dispatch } = useAppStore();
  const { clock } = useServices();
  const [blankNote] = useState(() => ({
    id: noteId ?? createId(),
    symbol,
    industry: suggestIndustry(records.getState(), symbol),
    title: '',
    body: '',
  }));
  const storedNote = useRecords(({ researchNotes }) => findById(researchNotes, blankNote.id));
  const [draft, setDraft] = useState(null);
  const [hasUnsavedEdits, setHasUnsavedEdits] = useState(false);
  const unsavedDraftRef = useRef(null);
  const isFrozenRef = useRef(false);
  const note = draft ?? storedNote ?? blankNote;

  const saveDraft = useCallback(() => {
    if (!unsavedDraftRef.current) return;
    dispatch(saveNoteDraft, unsavedDraftRef.current, clock.getNow().toISOString());
    unsavedDraftRef.current = null;
    setHasUnsavedEdits(false);
  }, [clock, dispatch]);

  useEffect(() => {
    const timeoutId = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [draft, saveDraft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveDraft);
    return () => {
      subscription.remove();
      saveDraft();
    };
  }, [saveDraft]);

  useFocusEffect(
    useCallback(() => {
      // A screen above this one may have changed the stored note, so an older draft must not return.
      setDraft(null);
      return saveDraft;
    }, [saveDraft]),
  );

  function editNote(changes) {
    if (isFrozenRef.current) return;
    const current = unsavedDraftRef.current ?? note;
    const continuationId = current.continuationId ?? createId();
    unsavedDraftRef.current = { ...current, ...changes, continuationId };
    setDraft(unsavedDraftRef.current);
    setHasUnsavedEdits(true);
  }

  function freezeDraft() {
    saveDraft();
    isFrozenRef.current = true;
    setDraft(note);
  }

  return { note, storedNote, hasUnsavedEdits, editNote, saveDraft, freezeDraft };
}
