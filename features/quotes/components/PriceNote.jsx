import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatPriceInstant } from '../priceFormat';
import { getPriceInstant } from '../prices';

// A banner reports the other failures, which concern the service.
const SYMBOL_FAILURES = ['not_found', 'plan_restricted'];

/** Says why a price is not live, from the result of `useCachedPrice`. Shows nothing for a live one. */
export function PriceNote({ cachedPrice, isStale, failure }) {
  const today = useToday();
  const notes = [
    isStale && t('quotes.asOf', { time: formatPriceInstant(getPriceInstant(cachedPrice), today) }),
    SYMBOL_FAILURES.includes(failure) && t(`quotes.notes.${failure}`),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" tone="warning">
      {notes.join(' · ')}
    </Text>
  );
}
