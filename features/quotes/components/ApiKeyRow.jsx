import { useFocusEffect } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useCallback, useState } from 'react';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { SettingRow } from '../../../components/SettingRow';
import { SECURE_STORAGE_KEYS } from '../../../constants/secureStorageKeys';
import { useServices } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { useQuotes } from '../QuotesContext';

export function ApiKeyRow() {
  const { secureStorage } = useServices();
  const { quoteClient } = useQuotes();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  // `saved`, `none` or `unreadable`; null until the first read.
  const [keyState, setKeyState] = useState(null);

  useFocusEffect(
    useCallback(() => {
      secureStorage.getItem(SECURE_STORAGE_KEYS.quoteApiKey).then(
        (apiKey) => setKeyState(apiKey ? 'saved' : 'none'),
        () => setKeyState('unreadable'),
      );
    }, [secureStorage]),
  );

  async function removeKey() {
    try {
      await secureStorage.removeItem(SECURE_STORAGE_KEYS.quoteApiKey);
    } catch {
      showToast(t('quotes.keyForm.writeFailed'));
      return;
    }
    quoteClient.resetRequests();
    setKeyState('none');
    showToast(t('quotes.keyForm.deleted'));
  }

  const openKeyForm = () => openScreen('QuoteKeyForm');

  function openKeyMenu() {
    showSheet({
      title: t('quotes.keyForm.title'),
      options: [
        { label: t('quotes.keyForm.replace'), icon: Pencil, onSelect: openKeyForm },
        {
          label: t('quotes.keyForm.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: removeKey,
        },
      ],
    });
  }

  return (
    <SettingRow
      icon={KeyRound}
      tone="amber"
      title={t('quotes.settings.key')}
      subtitle={t('quotes.settings.keyNote')}
      value={keyState && t(`quotes.settings.keyStates.${keyState}`)}
      onPress={keyState === 'saved' ? openKeyMenu : openKeyForm}
    />
  );
}
