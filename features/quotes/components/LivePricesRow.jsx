import Activity from 'lucide-react-native/icons/activity';

import { SettingRow } from '../../../components/SettingRow';
import { useServices } from '../../../context/AppContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

export function LivePricesRow() {
  const { sourceName } = useServices().quoteService;
  const openScreen = useOpenScreen();
  return (
    <SettingRow
      icon={Activity}
      title={t('quotes.settings.title')}
      value={sourceName ?? t('quotes.settings.notSetUp')}
      onPress={() => openScreen('LivePrices')}
    />
  );
}
