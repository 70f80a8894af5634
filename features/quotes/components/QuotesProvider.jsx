import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppStore, useServices } from '../../../context/AppContext';
import { createQuoteClient } from '../quoteClient';
import { QuotesContext } from '../QuotesContext';

function createQuotes(services, store) {
  let queryClient;
  return {
    quoteClient: createQuoteClient({ services, store }),
    // Created on first use, which keeps TanStack Query out of start-up.
    getQueryClient: () => (queryClient ??= new QueryClient()),
  };
}

export function QuotesProvider({ children }) {
  const services = useServices();
  const store = useAppStore();
  const [quotes] = useState(() => createQuotes(services, store));

  useEffect(() => {
    const { resetRequests } = quotes.quoteClient;
    const unsubscribe = store.subscribeToReplacements(resetRequests);
    return () => {
      unsubscribe();
      resetRequests();
    };
  }, [quotes, store]);

  return <QuotesContext value={quotes}>{children}</QuotesContext>;
}
