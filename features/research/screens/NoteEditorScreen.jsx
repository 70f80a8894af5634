import Building from 'lucide-react-native/icons/building-2';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { Text } from '../../../components/Text';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../../constants/limits';
import { FONT_FAMILIES, SCREEN_MARGIN, TEXT_VARIANTS } from '../../../constants/theme';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { useStoreStatus } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { NoteDetailChips } from '../components/NoteDetailChips';
import { useNoteDraft } from '../hooks/useNoteDraft';
import { useRemoveNote } from '../hooks/useRemoveNote';
import { formatEditedDay } from '../notes';

// The space kept between the caret and the keyboard: about two lines.
const KEYBOARD_CLEARANCE = 48;

// Both inputs grow with their text and leave scrolling to the page, which follows the caret.
const GROWING_INPUT_PROPS = { multiline: true, scrollEnabled: false, textAlignVertical: 'top' };
const TITLE_STYLE = {
  fontFamily: FONT_FAMILIES.bold,
  fontSize: TEXT_VARIANTS.subtitle.size,
};

function SaveStatus({ storedNote, hasUnsavedEdits }) {
  const today = useToday();
  const hasSaveFailed = useStoreStatus((status) => status.hasSaveFailed);

  function describeStatus() {
    if (hasSaveFailed) return t('research.editor.notSaved');
    if (hasUnsavedEdits) return t('research.editor.saving');
    if (!storedNote) return t('research.editor.savesAsYouType');
    return t('research.editor.saved', { day: formatEditedDay(storedNote, today) });
  }

  return (
    <Text variant="caption" tone="secondary">
      {describeStatus()}
    </Text>
  );
}

function LimitBanner({ field, length, maxLength }) {
  if (length <= maxLength) return null;
  return (
    <View className="px-4 pb-3">
      <Banner
        title={t(`research.editor.${field}Limit.title`, { max: maxLength })}
        message={t(`research.editor.${field}Limit.message`)}
      />
    </View>
  );
}

/** Params: `noteId` to edit a note, `symbol` to start one about a company, or none. */
export function NoteEditorScreen({ navigation, route: { params = {} } }) {
  const { note, storedNote, hasUnsavedEdits, editNote, saveDraft, freezeDraft } =
    useNoteDraft(params);
  const removeNote = useRemoveNote();
  const paddingBottom = useBottomClearance();
  const bodyInputRef = useRef(null);

  function handleDelete() {
    if (!navigation.isFocused()) return;
    // The keyboard can commit a last correction as it closes, which must not save the note again.
    freezeDraft();
    removeNote(note.id);
    navigation.goBack();
  }

  return (
    <DetailScreen
      title={t('research.editor.title')}
      actions={
        <>
          {Boolean(note.symbol) && (
            <IconButton
              icon={Building}
              label={t('research.openCompany', { symbol: note.symbol })}
              onPress={() => navigation.popTo('Company', { symbol: note.symbol })}
            />
          )}
          {storedNote && (
            <IconButton icon={Trash} label={t('research.editor.delete')} onPress={handleDelete} />
          )}
        </>
      }
    >
      <LimitBanner field="title" length={note.title.length} maxLength={MAX_NAME_LENGTH} />
      <LimitBanner field="body" length={note.body.length} maxLength={MAX_NOTE_LENGTH} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      >
        <NoteDetailChips symbol={note.symbol} industry={note.industry} onChange={editNote} />
        <Card className="mt-2 grow">
          <SaveStatus storedNote={storedNote} hasUnsavedEdits={hasUnsavedEdits} />
          <View className="flex-row">
            <Input
              {...GROWING_INPUT_PROPS}
              aria-label={t('research.editor.titleLabel')}
              placeholder={t('research.editor.titleLabel')}
              value={note.title}
              onChangeText={(title) => editNote({ title })}
              onBlur={saveDraft}
              autoFocus={!params.noteId}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => bodyInputRef.current.focus()}
              maxFontSizeMultiplier={TEXT_VARIANTS.subtitle.maxScale}
              style={TITLE_STYLE}
            />
          </View>
          <View className="h-[1px] bg-divider" />
          <View className="min-h-48 grow flex-row">
            <Input
              {...GROWING_INPUT_PROPS}
              ref={bodyInputRef}
              aria-label={t('research.editor.bodyLabel')}
              placeholder={t('research.editor.bodyPlaceholder')}
              value={note.body}
              onChangeText={(body) => editNote({ body })}
              onBlur={saveDraft}
              className="leading-6"
            />
          </View>
        </Card>
      </KeyboardAwareScrollView>
    </DetailScreen>
  );
}
