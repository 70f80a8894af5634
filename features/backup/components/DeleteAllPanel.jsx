import Trash from 'lucide-react-native/icons/trash-2';
import { use, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/forms/TextField';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { AppContext } from '../../../context/AppContext';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { t } from '../../../i18n';
import { deleteAllData } from '../deleteAllData';

// Keeps the field's error and the button above the keyboard.
const KEYBOARD_CLEARANCE = 140;

function DeletionWarning({ children }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Trash} tone="negative" />
        <Text role="heading" variant="heading" className="flex-1">
          {t('backup.deleteAll.heading')}
        </Text>
      </View>
      <Text tone="secondary">{t('backup.deleteAll.message')}</Text>
      {children}
    </Card>
  );
}

/** The typed confirmation. `children` go below the warning. */
export function DeleteAllPanel({ onDeleted, children }) {
  const appContext = use(AppContext);
  const paddingBottom = useBottomClearance();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const [phase, setPhase] = useState('idle'); // 'idle', 'deleting' or 'failed'
  const isDeletingRef = useRef(false);
  const word = t('backup.deleteAll.word');

  async function handleDelete() {
    if (form.getValues('confirmation').trim() !== word) {
      const error = { message: t('backup.deleteAll.mismatch', { word }) };
      form.setError('confirmation', error, { shouldFocus: true });
      return;
    }
    if (isDeletingRef.current) return;
    isDeletingRef.current = true;
    setPhase('deleting');
    try {
      await deleteAllData(appContext);
      onDeleted?.();
    } catch {
      isDeletingRef.current = false;
      setPhase('failed');
    }
  }

  return (
    <FormProvider {...form}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-4 px-4 pt-1" style={{ paddingBottom }}>
          <DeletionWarning>{children}</DeletionWarning>
          <TextField
            name="confirmation"
            label={t('backup.deleteAll.label', { word })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChange={() => form.clearErrors()}
          />
          {phase === 'failed' && (
            <Banner
              title={t('backup.deleteAll.failedTitle')}
              message={t('backup.deleteAll.failedMessage')}
            />
          )}
          <Button
            variant="destructive"
            icon={Trash}
            label={t('backup.deleteAll.confirm')}
            isBusy={phase === 'deleting'}
            onPress={handleDelete}
          />
        </View>
      </KeyboardAwareScrollView>
    </FormProvider>
  );
}
