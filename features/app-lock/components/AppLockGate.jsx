import { View } from 'react-native';
import { useStore } from 'zustand';

import { useAppLock } from './AppLockProvider';
import { LockScreen } from './LockScreen';
import { Logo } from '../../../components/Logo';

function selectCover({ isEnabled, isLocked, isObscured }) {
  if (isEnabled === null) return 'blank';
  if (isLocked) return 'lockScreen';
  return isObscured ? 'logo' : null;
}

/**
 * Covers `children` while the app is locked or not in front. They stay mounted, so a form keeps its
 * text. Each stack screen has its own gate, because a native modal covers every view outside it.
 */
export function AppLockGate({ children }) {
  const { state, unlockApp } = useAppLock();
  const cover = useStore(state, selectCover);
  const isCovered = cover !== null;
  return (
    <View className="flex-1">
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={{ flex: 1, pointerEvents: isCovered ? 'none' : 'auto' }}
      >
        {children}
      </View>
      {cover === 'lockScreen' && <LockScreen onUnlock={unlockApp} />}
      {(cover === 'blank' || cover === 'logo') && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          {cover === 'logo' && <Logo size={96} />}
        </View>
      )}
    </View>
  );
}
