import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useAppStore } from './AppContext';

const TOAST_DURATION_MS = 3000;
const UNDO_TOAST_DURATION_MS = 8000;

const ToastContext = createContext(null);

function createToastStore() {
  let timeoutId;
  return createStore((setState) => {
    function hideToast() {
      clearTimeout(timeoutId);
      setState({ toast: null });
    }

    function showToast(message, { onUndo } = {}) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(hideToast, onUndo ? UNDO_TOAST_DURATION_MS : TOAST_DURATION_MS);
      setState({ toast: { message, onUndo } });
      AccessibilityInfo.announceForAccessibility(message);
    }

    return { toast: null, showToast, hideToast };
  });
}

export function ToastProvider({ children }) {
  const [toastStore] = useState(createToastStore);
  const store = useAppStore();

  // An Undo must not write a record of the previous data into the data that replaced it.
  useEffect(
    () => store.subscribeToReplacements(toastStore.getState().hideToast),
    [store, toastStore],
  );

  return <ToastContext value={toastStore}>{children}</ToastContext>;
}

/** Returns `showToast(message, { onUndo })`. A new toast replaces the current one. */
export function useShowToast() {
  return use(ToastContext).getState().showToast;
}

export function useToastState() {
  return useStore(use(ToastContext));
}
