import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { t } from '../../../i18n';
import { restoreBaseCurrency } from '../baseCurrency';

/** Returns `changeBaseCurrency(action, newCurrency, rate)`, which runs the action and offers Undo. */
export function useBaseCurrencyChange() {
  const { records, dispatch } = useAppStore();
  const showToast = useShowToast();
  return function changeBaseCurrency(action, newCurrency, rate) {
    const previousRecords = records.getState();
    dispatch(action, newCurrency, rate);
    showToast(t('settings.currency.changed', { currency: newCurrency }), {
      onUndo: () => dispatch(restoreBaseCurrency, previousRecords),
    });
  };
}
