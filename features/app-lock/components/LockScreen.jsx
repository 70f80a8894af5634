import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { StandaloneScreen } from '../../../components/screen/StandaloneScreen';
import { t } from '../../../i18n';

export function LockScreen({ onUnlock }) {
  // Neither typing nor Android's back button may reach the covered screen.
  useEffect(() => {
    Keyboard.dismiss();
    const subscriptions = [
      // A screen that a link opens under the cover can focus its field later.
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      BackHandler.addEventListener('hardwareBackPress', () => true),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('appLock.title')}
      className="absolute inset-0 bg-background"
    >
      <StandaloneScreen>
        <EmptyState
          icon={Lock}
          title={t('appLock.locked.title')}
          message={t('appLock.locked.message')}
          actionLabel={t('appLock.locked.action')}
          actionIcon={LockOpen}
          onAction={onUnlock}
        />
      </StandaloneScreen>
    </View>
  );
}
