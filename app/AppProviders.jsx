import '../global.css';

import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';

import { ErrorBoundary } from './ErrorBoundary';
import { StartupGate } from './StartupGate';
import { SystemAppearance } from './SystemAppearance';
import { AppContext } from '../context/AppContext';
import { FormatterProvider } from '../context/FormatterContext';
import { ThemeProvider } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import { AppLockProvider } from '../features/app-lock/components/AppLockProvider';
import { QuotesProvider } from '../features/quotes/components/QuotesProvider';
import { createAppStore } from '../store/createAppStore';
import { createTimeStore } from '../store/createTimeStore';
import { createInitialRecords } from '../store/initialRecords';
import { createSystemPromptTracker } from '../utils/systemPromptTracker';

function createAppContext(services) {
  const initialRecords = createInitialRecords(services.region.getCurrency());
  return {
    services,
    store: createAppStore({ storage: services.storage, initialRecords }),
    timeStore: createTimeStore(services.clock),
    systemPrompts: createSystemPromptTracker(),
    // Holds `granted`, `undetermined` or `denied`, and null until it is read.
    notificationPermission: createStore(() => ({ permission: null })),
  };
}

export function AppProviders({ services, children }) {
  const [appContext] = useState(() => createAppContext(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppContext value={appContext}>
            <ThemeProvider>
              <FormatterProvider>
                <ToastProvider>
                  <SystemAppearance />
                  <AppLockProvider>
                    <StartupGate>
                      <ErrorBoundary>
                        <QuotesProvider>{children}</QuotesProvider>
                      </ErrorBoundary>
                    </StartupGate>
                  </AppLockProvider>
                </ToastProvider>
              </FormatterProvider>
            </ThemeProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
