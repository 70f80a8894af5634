import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';

import { RowCard } from '../../../components/RowCard';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SettingRow } from '../../../components/SettingRow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { AppLockRow } from '../../app-lock/components/AppLockRow';
import { NotificationsRow } from '../../notifications/components/NotificationsRow';
import { LivePricesRow } from '../../quotes/components/LivePricesRow';
import { AppearanceRow } from '../components/AppearanceRow';
import { HapticsRow } from '../components/HapticsRow';

export function MoreScreen() {
  const openScreen = useOpenScreen();
  return (
    <SectionScreen>
      <ScrollContent className="pt-1">
        <RowCard>
          <SettingRow
            icon={ArrowLeftRight}
            title={t('settings.rates.title')}
            onPress={() => openScreen('ExchangeRates')}
          />
          <AppearanceRow />
          <HapticsRow />
          <NotificationsRow />
          <LivePricesRow />
          <AppLockRow />
        </RowCard>
      </ScrollContent>
    </SectionScreen>
  );
}
