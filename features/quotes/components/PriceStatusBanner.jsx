import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { usePriceStatus } from '../hooks/usePriceStatus';
import { formatPriceInstant } from '../priceFormat';
import { useQuotes } from '../QuotesContext';

const BANNERS = {
  offline: { icon: CloudOff, action: 'retry' },
  unavailable: { icon: CloudOff, action: 'retry' },
  rate_limited: { icon: Hourglass },
  unauthorized: { icon: KeyRound, action: 'addKey' },
  not_configured: { icon: Unplug, action: 'details' },
};

/**
 * Says why the prices of `symbols` could not be refreshed, and otherwise shows nothing. `className`
 * applies only while it shows, for its margin.
 */
export function PriceStatusBanner({ symbols, className }) {
  const { quoteClient, getQueryClient } = useQuotes();
  const { failure, staleInstant, isRefreshing } = usePriceStatus(symbols);
  const openScreen = useOpenScreen();
  const today = useToday();
  if (!failure) return null;

  function retryRefresh() {
    quoteClient.allowRetry();
    getQueryClient().refetchQueries({ type: 'active' });
  }

  const { icon, action } = BANNERS[failure];
  const handlers = {
    retry: retryRefresh,
    addKey: () => openScreen('QuoteKeyForm'),
    details: () => openScreen('LivePrices'),
  };
  const actionKey = action === 'retry' && isRefreshing ? 'retrying' : action;
  return (
    <View className={className}>
      <Banner
        icon={icon}
        title={t(`quotes.banner.titles.${failure}`)}
        message={
          staleInstant
            ? t('quotes.banner.showingCached', { time: formatPriceInstant(staleInstant, today) })
            : t(`quotes.banner.messages.${failure}`)
        }
        actionLabel={action && t(`quotes.banner.actions.${actionKey}`)}
        onAction={handlers[action]}
      />
    </View>
  );
}
