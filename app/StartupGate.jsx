import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { use, useEffect } from 'react';

import { RecoveryScreen } from './RecoveryScreen';
import { startApp } from './startApp';
import { AppContext } from '../context/AppContext';
import { AppLockGate } from '../features/app-lock/components/AppLockGate';
import { useStoreStatus } from '../hooks/useRecords';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the records are loaded. */
export function StartupGate({ children }) {
  const appContext = use(AppContext);
  const phase = useStoreStatus((status) => status.phase);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isLoading = phase === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => startApp(appContext), [appContext]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return phase === 'recovery' ? (
    <AppLockGate>
      <RecoveryScreen />
    </AppLockGate>
  ) : (
    children
  );
}
