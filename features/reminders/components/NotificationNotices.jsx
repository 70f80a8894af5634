import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { t } from '../../../i18n';

export function PermissionBanner() {
  const { permission, changePermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;
  return (
    <Banner
      icon={BellOff}
      title={t('notifications.banner.title')}
      message={t('notifications.banner.message')}
      actionLabel={t('notifications.banner.action')}
      onAction={changePermission}
    />
  );
}

export function ExactAlarmNotice() {
  const { shouldOfferExactAlarms, openExactAlarmSettings } = useNotificationPermission();
  if (!shouldOfferExactAlarms) return null;
  return (
    <View className="items-center px-4 pt-5">
      <Text variant="caption" tone="secondary" className="text-center">
        {t('notifications.exactAlarms.message')}
      </Text>
      <TextLink label={t('notifications.exactAlarms.action')} onPress={openExactAlarmSettings} />
    </View>
  );
}
