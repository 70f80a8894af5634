import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo } from 'react';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SwipeRow } from '../../../components/SwipeRow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { capitalizeFirstLetter } from '../../../utils/text';
import { useRemoveNote } from '../hooks/useRemoveNote';
import { createExcerpt, formatEditedDay, getNoteTitle } from '../notes';

function describeNote(note, { today, query, shouldShowSymbol }) {
  const day = formatEditedDay(note, today);
  const parts =
    shouldShowSymbol && note.symbol
      ? [note.symbol, t('research.notes.edited', { day })]
      : [capitalizeFirstLetter(day), createExcerpt(note.body, query)];
  return parts.filter(Boolean).join(' · ');
}

/** Shows the part of the note that matches `query`, or with `shouldShowSymbol` its company. */
export const NoteRow = memo(function NoteRow({ note, query, shouldShowSymbol = false }) {
  const today = useToday();
  const openScreen = useOpenScreen();
  const removeNote = useRemoveNote();
  return (
    <SwipeRow recordId={note.id} onDelete={() => removeNote(note.id)}>
      {(pressableProps) => (
        <ListRow
          testID={`note-${note.id}`}
          leading={<IconTile icon={NotebookPen} />}
          title={getNoteTitle(note)}
          subtitle={describeNote(note, { today, query, shouldShowSymbol })}
          onPress={() => openScreen('NoteEditor', { noteId: note.id })}
          {...pressableProps}
        />
      )}
    </SwipeRow>
  );
});
