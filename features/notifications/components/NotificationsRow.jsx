import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { SettingRow } from '../../../components/SettingRow';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { t } from '../../../i18n';

export function NotificationsRow() {
  const showSheet = useShowSheet();
  const { permission, shouldOfferExactAlarms, changePermission, openExactAlarmSettings } =
    useNotificationPermission();

  function showOptions() {
    const canPrompt = permission === 'undetermined';
    const permissionOption = {
      label: t(canPrompt ? 'notifications.row.allow' : 'notifications.row.openSettings'),
      icon: canPrompt ? Bell : Settings,
      onSelect: changePermission,
    };
    const exactAlarmOption = {
      label: t('notifications.exactAlarms.action'),
      description: t('notifications.exactAlarms.message'),
      icon: AlarmClock,
      tone: 'amber',
      onSelect: openExactAlarmSettings,
    };
    showSheet({
      title: t('notifications.row.title'),
      message: t(
        permission === 'granted' ? 'notifications.row.onMessage' : 'notifications.row.offMessage',
      ),
      options: shouldOfferExactAlarms ? [permissionOption, exactAlarmOption] : [permissionOption],
    });
  }

  return (
    <SettingRow
      icon={Bell}
      title={t('notifications.row.title')}
      value={permission && t(`notifications.permissions.${permission}`)}
      onPress={showOptions}
    />
  );
}
