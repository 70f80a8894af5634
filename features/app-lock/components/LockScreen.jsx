import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { StandaloneScreen } from '../../../components/screen/StandaloneScreen';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { t } from '../../../i18n';

export function LockScreen({ onUnlock }) {
  // Neither typing nor Android's back button may reach the covered screen.
  useHardwareBack();
  useEffect(() => {
    Keyboard.dismiss();
    // A screen that a link opens under the cover can focus its field later.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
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
