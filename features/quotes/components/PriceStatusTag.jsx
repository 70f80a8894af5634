import { Tag } from '../../../components/Tag';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { usePriceStatus } from '../hooks/usePriceStatus';
import { formatPriceInstant } from '../priceFormat';

/** "Live", "Updating…" or "As of Fri 16:00" for `symbols`. Shows nothing when none has a price. */
export function PriceStatusTag({ symbols }) {
  const { failure, staleInstant, hasPrices, isRefreshing } = usePriceStatus(symbols);
  const today = useToday();
  const isLive = hasPrices && !staleInstant;

  if (isLive) return <Tag tone="positive" label={t('quotes.status.live')} />;
  if (isRefreshing && !failure) return <Tag label={t('quotes.status.updating')} />;
  if (!staleInstant) return null;
  const time = formatPriceInstant(staleInstant, today);
  return <Tag tone="warning" label={t('quotes.status.asOf', { time })} />;
}
