import { CurrencyList } from './CurrencyList';
import { t } from '../../i18n';
import { useShowSheet } from '../overlays/SheetHost';

/** Returns `pickCurrency(selectedCode, onSelect)`, which opens the currency list in a sheet. */
export function useCurrencyPicker() {
  const showSheet = useShowSheet();
  return function pickCurrency(selectedCode, onSelect) {
    showSheet({
      title: t('common.currency.label'),
      isTall: true,
      renderContent: (closeSheet) => (
        <CurrencyList
          selectedCode={selectedCode}
          onSelect={(code) => {
            closeSheet();
            onSelect(code);
          }}
        />
      ),
    });
  };
}
