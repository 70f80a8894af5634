import { use } from 'react';
import { useStore } from 'zustand';

import { AppContext } from '../context/AppContext';

/**
 * Returns the notification `permission` (see services/notifications.js; null until it is read) and
 * the functions that change it.
 */
export function useNotificationPermission() {
  const { notificationPermission, services, systemPrompts } = use(AppContext);
  const { notifications } = services;
  const permission = useStore(notificationPermission, (state) => state.permission);

  /** Shows the system prompt, unless the user has already decided. */
  async function requestPermission() {
    if (permission !== 'undetermined') return;
    const answer = await systemPrompts.runPrompt(notifications.requestPermission);
    notificationPermission.setState({ permission: answer });
  }

  /** Shows the system prompt while that is possible, and the system settings after that. */
  function changePermission() {
    return permission === 'undetermined' ? requestPermission() : notifications.openSettings();
  }

  const openExactAlarmSettings = () =>
    systemPrompts.runPrompt(notifications.openExactAlarmSettings);

  return {
    permission,
    // Android has no query for this setting, so it is offered whenever it can matter.
    shouldOfferExactAlarms: notifications.hasExactAlarmSetting && permission === 'granted',
    requestPermission,
    changePermission,
    openExactAlarmSettings,
  };
}
