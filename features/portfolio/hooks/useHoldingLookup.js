import { useCallback } from 'react';

import { t } from '../../../i18n';
import { useSymbolLookup } from '../../quotes/hooks/useSymbolLookup';

/** Returns `findSymbolError(symbol)`, which resolves with the symbol field's message, or null. */
export function useHoldingLookup(editedHolding) {
  const lookUpSymbol = useSymbolLookup();
  return useCallback(
    async (symbol) => {
      const isLeavingManualPrice = symbol === editedHolding?.symbol;
      const { failure, message } = await lookUpSymbol(symbol, { isLeavingManualPrice });
      if (!failure) return null;
      return failure === 'not_found' ? message : t('portfolio.form.offerManualPrice', { message });
    },
    [editedHolding, lookUpSymbol],
  );
}
