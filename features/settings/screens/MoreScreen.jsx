import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { View } from 'react-native';

import { BelowTheFold } from '../../../components/BelowTheFold';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { RowCard } from '../../../components/RowCard';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { AppLockRow } from '../../app-lock/components/AppLockRow';
import {
  DeleteAllRow,
  ExportRow,
  ImportRow,
  RestorePointsRow,
} from '../../backup/components/DataRows';
import { NotificationsRow } from '../../notifications/components/NotificationsRow';
import { LivePricesRow } from '../../quotes/components/LivePricesRow';
import { AppearanceRow } from '../components/AppearanceRow';
import { BaseCurrencyRow } from '../components/BaseCurrencyRow';
import { HapticsRow } from '../components/HapticsRow';
import { HideAmountsRow } from '../components/HideAmountsRow';

export function MoreScreen() {
  const openScreen = useOpenScreen();
  return (
    <SectionScreen>
      <ScrollContent className="pt-1">
        <RowCard>
          <BaseCurrencyRow />
          <SettingRow
            icon={ArrowLeftRight}
            title={t('settings.rates.title')}
            onPress={() => openScreen('ExchangeRates')}
          />
          <AppearanceRow />
          <HapticsRow />
          <NotificationsRow />
          <LivePricesRow />
        </RowCard>
        <BelowTheFold>
          <SectionHeader title={t('settings.yourData')} />
          <RowCard>
            <AppLockRow />
            <HideAmountsRow />
            <ExportRow />
            <ImportRow />
            <RestorePointsRow />
            <DeleteAllRow />
          </RowCard>
          <View className="pt-3">
            <RowCard>
              <ListRow
                leading={<Logo size={40} />}
                title={t('settings.about.row')}
                subtitle={t('settings.about.summary')}
                hasChevron
                onPress={() => openScreen('About')}
              />
            </RowCard>
          </View>
        </BelowTheFold>
      </ScrollContent>
    </SectionScreen>
  );
}
