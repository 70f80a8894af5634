import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../Button';
import { useDiscardGuard } from './useDiscardGuard';
import { SheetHeader } from '../overlays/SheetHeader';

// The height of the Save bar, plus room for the focused field's error.
const KEYBOARD_CLEARANCE = 124;

/**
 * The frame of every form. It closes after `onSave(values)` or `onDelete()`. `onSave` may be
 * asynchronous, and returns false to keep the form open.
 */
export function FormScreen({ form, title, saveLabel, onSave, deleteLabel, onDelete, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isDirty } = useFormState({ control: form.control });
  const closeForm = useDiscardGuard(isDirty);
  const [isSaving, setIsSaving] = useState(false);
  // Stays set once the form is closing, so that a second tap does nothing.
  const isLockedRef = useRef(false);

  async function saveValues(values) {
    const result = onSave(values);
    if (result instanceof Promise) setIsSaving(true);
    return (await result) !== false;
  }

  async function handleSave() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    let isSaved = false;
    try {
      await form.handleSubmit(async (values) => {
        isSaved = await saveValues(values);
        if (isSaved && navigation.isFocused()) closeForm();
      })();
    } finally {
      isLockedRef.current = isSaved;
      setIsSaving(false);
    }
  }

  function handleDelete() {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    closeForm();
    onDelete();
  }

  return (
    <FormProvider {...form}>
      {/* iOS presents a sheet below the status bar; Android fills the screen. */}
      <View
        className="flex-1 bg-surface"
        style={{ paddingTop: Platform.OS === 'ios' ? 0 : insets.top, paddingBottom: insets.bottom }}
      >
        <SheetHeader title={title} onClose={() => navigation.goBack()} />
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={{ flex: 1 }}
        >
          <View className="gap-4 px-5 pb-20 pt-2">
            {children}
            {onDelete && (
              <Button
                variant="destructive"
                isCompact
                icon={Trash}
                label={deleteLabel}
                onPress={handleDelete}
              />
            )}
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View className="bg-surface px-5 py-3">
            <Button label={saveLabel} isBusy={isSaving} onPress={handleSave} />
          </View>
        </KeyboardStickyView>
      </View>
    </FormProvider>
  );
}
