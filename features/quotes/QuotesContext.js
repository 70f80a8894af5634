import { createContext, use } from 'react';

/** Provides `{ quoteClient, getQueryClient }`, which never change. */
export const QuotesContext = createContext(null);

export function useQuotes() {
  return use(QuotesContext);
}
