import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';

import { CardChooser } from './CardChooser';
import { Button } from '../../../components/Button';
import { useShowSheet } from '../../../components/overlays/SheetHost';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';

export function DashboardFooter() {
  const isOnboardingDone = useSetting('onboardingDone');
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();

  function openCardChooser() {
    showSheet({
      title: t('dashboard.cards.title'),
      message: t('dashboard.cards.message'),
      renderContent: () => <CardChooser />,
    });
  }

  return (
    <View className="items-center pt-5">
      {isOnboardingDone && (
        <Button
          variant="tinted"
          isCompact
          icon={SlidersHorizontal}
          label={t('dashboard.cards.title')}
          className="mb-5 max-w-full"
          onPress={openCardChooser}
        />
      )}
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
