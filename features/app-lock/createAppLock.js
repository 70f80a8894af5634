import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { SECURE_STORAGE_KEYS } from '../../constants/secureStorageKeys';
import { t } from '../../i18n';

const ENABLED_VALUE = 'true';
// How long the app may stay in the background behind a picker or share sheet without locking.
const SYSTEM_PROMPT_TIMEOUT_MS = 120_000;

/**
 * The lock's state and its transitions, shared by every gate.
 *
 * @param showToast `(message) => void`
 */
export function createAppLock({ services, store, systemPrompts }, showToast) {
  const { authentication, clock, secureStorage } = services;
  const state = createStore(() => ({
    isEnabled: null, // Null until the setting is read.
    isLocked: true,
    // Covered while the app is not in front, whether or not returning needs authentication.
    isObscured: false,
  }));

  let isAuthenticating = false;
  // Set once for each locking, so that a dismissed prompt does not reopen itself.
  let isPromptDue = true;
  let promptAbsenceStartMs = null;

  function applySetting(isEnabled) {
    const wasEnabled = state.getState().isEnabled === true;
    state.setState(isEnabled ? { isEnabled } : { isEnabled, isLocked: false, isObscured: false });
    if (isEnabled === wasEnabled) return;
    promptAbsenceStartMs = null;
    authentication.setAppSwitcherProtection(isEnabled);
  }

  async function readSetting() {
    // An unreadable setting counts as on, which the phone's owner can always pass.
    const value = await secureStorage
      .getItem(SECURE_STORAGE_KEYS.appLock)
      .catch(() => ENABLED_VALUE);
    applySetting(value === ENABLED_VALUE);
  }

  async function writeSetting(isEnabled) {
    try {
      if (isEnabled) await secureStorage.setItem(SECURE_STORAGE_KEYS.appLock, ENABLED_VALUE);
      else await secureStorage.removeItem(SECURE_STORAGE_KEYS.appLock);
      applySetting(isEnabled);
      // A launch with empty storage counts as a new install, which removes the setting.
      store.requestSave();
    } catch {
      showToast(t('appLock.saveFailed'));
    }
  }

  function authenticate(promptMessage) {
    return systemPrompts
      .runPrompt(() => authentication.authenticate(promptMessage))
      .catch(() => 'failure');
  }

  /** Ignores a call while another is in progress, so that there is one prompt at a time. */
  async function runExclusively(runTask) {
    if (isAuthenticating) return;
    isAuthenticating = true;
    try {
      await runTask();
    } finally {
      isAuthenticating = false;
    }
  }

  function unlockApp() {
    return runExclusively(async () => {
      isPromptDue = false;
      // Delete-all and the first launch of a new install remove the setting.
      await readSetting();
      if (!state.getState().isLocked) return;

      const result = await authenticate(t('appLock.prompts.unlock'));
      if (result === 'failure') return;
      state.setState({ isLocked: false });
      if (result === 'unavailable') {
        showToast(t('appLock.passcodeRemoved'));
        await writeSetting(false);
      }
    });
  }

  /** Authenticates first, which also proves that the user can get back in. */
  function setEnabled(isEnabled) {
    return runExclusively(async () => {
      const result = await authenticate(t(`appLock.prompts.${isEnabled ? 'enable' : 'disable'}`));
      if (result === 'failure') return;
      if (result === 'unavailable' && isEnabled) showToast(t('appLock.needsPasscode'));
      else await writeSetting(isEnabled);
    });
  }

  function lockApp() {
    isPromptDue = true;
    state.setState({ isLocked: true });
  }

  function promptIfDue() {
    const { isEnabled, isLocked } = state.getState();
    const canPrompt =
      AppState.currentState === 'active' && store.status.getState().phase !== 'loading';
    if (isEnabled && isLocked && isPromptDue && canPrompt) unlockApp();
  }

  function handleBackground() {
    state.setState({ isObscured: true });
    if (systemPrompts.isPromptOpen()) promptAbsenceStartMs ??= clock.getNow().getTime();
    else lockApp();
  }

  function handleForeground() {
    if (promptAbsenceStartMs !== null) {
      const absenceMs = clock.getNow().getTime() - promptAbsenceStartMs;
      promptAbsenceStartMs = null;
      // A negative duration means that the clock was set back, so the real one is unknown.
      if (absenceMs < 0 || absenceMs > SYSTEM_PROMPT_TIMEOUT_MS) lockApp();
    }
    state.setState({ isObscured: false });
    promptIfDue();
  }

  function handleAppState(appState) {
    if (!state.getState().isEnabled) return;
    if (appState === 'active') handleForeground();
    else if (appState === 'background') handleBackground();
    // iOS is `inactive` in the app switcher, and also under every system prompt.
    else if (!systemPrompts.isPromptOpen()) state.setState({ isObscured: true });
  }

  /** Returns a stop function. */
  function startLock() {
    readSetting().then(promptIfDue);
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    const unsubscribeFromStatus = store.status.subscribe((current, previous) => {
      if (current.replacementCount !== previous.replacementCount) readSetting();
      if (current.phase !== previous.phase) promptIfDue();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromStatus();
    };
  }

  return { state, startLock, unlockApp, setEnabled };
}
