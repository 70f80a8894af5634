import { createContext, use, useEffect, useState } from 'react';

import { AppContext } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { createAppLock } from '../createAppLock';

const AppLockContext = createContext(null);

/** Always renders `children`, so that the records load while the setting is read. Gates cover them. */
export function AppLockProvider({ children }) {
  const appContext = use(AppContext);
  const showToast = useShowToast();
  const [appLock] = useState(() => createAppLock(appContext, showToast));

  useEffect(() => appLock.startLock(), [appLock]);

  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}

export function useAppLock() {
  return use(AppLockContext);
}
