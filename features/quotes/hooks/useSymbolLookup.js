import { useCallback } from 'react';

import { t } from '../../../i18n';
import { useQuotes } from '../QuotesContext';

/**
 * Returns `lookUpSymbol(symbol, options?)` for a form. It takes a normalised symbol, goes ahead of
 * every refresh, caches the price and never rejects. It resolves with `{ cachedPrice }` or with
 * `{ failure, message }`, where `message` is for `form.setError(name, { message })`.
 *
 * Only the failure `not_found` means that the symbol does not exist. `no_live_price` means that it
 * is never sent. `options` are those of `lookUpPrice` in quoteClient.js.
 */
export function useSymbolLookup() {
  const { quoteClient } = useQuotes();
  return useCallback(
    async (symbol, options) => {
      const result = await quoteClient.lookUpPrice(symbol, options);
      return result.failure ? { ...result, message: t(`quotes.lookup.${result.failure}`) } : result;
    },
    [quoteClient],
  );
}
