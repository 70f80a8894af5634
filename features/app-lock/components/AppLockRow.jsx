import Lock from 'lucide-react-native/icons/lock';
import { useStore } from 'zustand';

import { useAppLock } from './AppLockProvider';
import { IconTile } from '../../../components/IconTile';
import { SwitchRow } from '../../../components/SwitchRow';
import { t } from '../../../i18n';

export function AppLockRow() {
  const { state, setEnabled } = useAppLock();
  const isOn = useStore(state, ({ isEnabled }) => isEnabled === true);
  return (
    <SwitchRow
      leading={<IconTile icon={Lock} tone="teal" />}
      title={t('appLock.title')}
      subtitle={isOn ? t('appLock.description') : null}
      isOn={isOn}
      onChange={setEnabled}
    />
  );
}
