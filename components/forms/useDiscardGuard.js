import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';

import { t } from '../../i18n';
import { useShowSheet } from '../overlays/SheetHost';

/** Asks before the screen closes while `hasEdits`. Returns a function that closes it unasked. */
export function useDiscardGuard(hasEdits) {
  const navigation = useNavigation();
  const showSheet = useShowSheet();
  const isClosingRef = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isClosingRef.current) {
      leaveScreen();
      return;
    }
    showSheet({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      options: [
        { label: t('common.discard.keep'), icon: Pencil },
        {
          label: t('common.discard.confirm'),
          icon: Trash,
          isDestructive: true,
          onSelect: leaveScreen,
        },
      ],
    });
  });

  return function closeWithoutAsking() {
    isClosingRef.current = true;
    navigation.goBack();
  };
}
