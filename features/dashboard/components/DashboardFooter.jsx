import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

export function DashboardFooter() {
  const openScreen = useOpenScreen();
  return (
    <View className="items-center pt-6">
      <Text variant="caption" tone="secondary" className="text-center">
        {t('dashboard.footer')}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        <TextLink
          role="link"
          label={t('legal.privacy')}
          onPress={() => openScreen('PrivacyPolicy')}
        />
        <TextLink role="link" label={t('legal.terms')} onPress={() => openScreen('Terms')} />
      </View>
    </View>
  );
}
