import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { RowCard } from '../../../components/RowCard';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { Text } from '../../../components/Text';
import { listDataCredits } from '../../../content/credits';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

export function AboutScreen() {
  const openScreen = useOpenScreen();
  const openLink = useOpenLink();
  return (
    <DetailScreen title={t('settings.about.title')}>
      <ScrollContent className="">
        <View className="items-center gap-1 pb-6 pt-3">
          <Logo size={72} />
          <Text variant="subtitle" className="pt-2">
            {t('common.appName')}
          </Text>
          <Text tone="secondary" className="text-center">
            {t('common.tagline')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('settings.about.version', { version: Constants.expoConfig.version })}
          </Text>
        </View>
        <RowCard>
          <SettingRow
            icon={ShieldCheck}
            title={t('legal.privacy')}
            onPress={() => openScreen('PrivacyPolicy')}
          />
          <SettingRow
            icon={FileText}
            title={t('legal.terms')}
            onPress={() => openScreen('Terms')}
          />
        </RowCard>
        <SectionHeader title={t('settings.about.credits')} />
        <RowCard>
          {listDataCredits().map(({ title, text, url }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={text}
              hasChevron={Boolean(url)}
              onPress={url ? () => openLink(url) : undefined}
            />
          ))}
        </RowCard>
      </ScrollContent>
    </DetailScreen>
  );
}
