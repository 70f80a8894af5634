import { useEffect } from 'react';

import { useServices } from '../../../context/AppContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';

/** Opens the list that a tapped notification belongs to. Mount it once, inside the navigator. */
export function NotificationTapListener() {
  const { notifications } = useServices();
  const openScreen = useOpenScreen();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        if (data?.kind === 'bill') openScreen('Bills', { view: 'list' });
        else openScreen('Reminders');
      }),
    [notifications, openScreen],
  );

  return null;
}
