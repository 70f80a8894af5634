import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import Equal from 'lucide-react-native/icons/equal';

import { useCurrencyPicker } from '../../../components/forms/useCurrencyPicker';
import { useShowSheet } from '../../../components/overlays/SheetHost';
import { SettingRow } from '../../../components/SettingRow';
import { useAppStore } from '../../../context/AppContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';
import { hasMoneyRecords, relabelBaseCurrency } from '../baseCurrency';
import { useBaseCurrencyChange } from '../hooks/useBaseCurrencyChange';

export function BaseCurrencyRow() {
  const { records, dispatch } = useAppStore();
  const baseCurrency = useSetting('baseCurrency');
  const changeBaseCurrency = useBaseCurrencyChange();
  const openScreen = useOpenScreen();
  const pickCurrency = useCurrencyPicker();
  const showSheet = useShowSheet();

  function chooseMethod(currency) {
    const names = { currency, baseCurrency };
    showSheet({
      title: t('settings.currency.changeTitle', names),
      message: t('settings.currency.changeMessage'),
      options: [
        {
          label: t('settings.currency.convert'),
          description: t('settings.currency.convertDescription', names),
          icon: ArrowLeftRight,
          onSelect: () => openScreen('CurrencyConversionForm', { currency }),
        },
        {
          label: t('settings.currency.keep'),
          description: t('settings.currency.keepDescription', names),
          icon: Equal,
          tone: 'teal',
          onSelect: () => changeBaseCurrency(relabelBaseCurrency, currency),
        },
      ],
    });
  }

  function handleSelect(currency) {
    if (currency === baseCurrency) return;
    if (hasMoneyRecords(records.getState())) chooseMethod(currency);
    else dispatch(updateSettings, { baseCurrency: currency });
  }

  return (
    <SettingRow
      icon={Coins}
      title={t('common.currency.label')}
      value={baseCurrency}
      onPress={() => pickCurrency(baseCurrency, handleSelect)}
    />
  );
}
