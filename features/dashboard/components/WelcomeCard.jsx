import Plus from 'lucide-react-native/icons/plus';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

export function WelcomeCard() {
  const openScreen = useOpenScreen();
  return (
    <HeroCard className="gap-2">
      <Text role="heading" variant="subtitle" tone="white">
        {t('dashboard.welcome.title')}
      </Text>
      <Text tone="heroSecondary">{t('dashboard.welcome.message')}</Text>
      <Button
        variant="hero"
        icon={Plus}
        label={t('dashboard.addIncome')}
        className="mt-2"
        onPress={() => openScreen('IncomeForm')}
      />
    </HeroCard>
  );
}
