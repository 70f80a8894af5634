import { useEffect } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Amount } from '../../../components/Amount';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { symbolSchema } from '../../../utils/fieldSchemas';
import { PriceNote } from '../../quotes/components/PriceNote';
import { useCachedPrice } from '../../quotes/hooks/useCachedPrice';
import { normalizeSymbol } from '../../quotes/symbols';
import { shouldValidateSymbol } from '../holdingDraft';
import { useHoldingLookup } from '../hooks/useHoldingLookup';
import { useTypedNumber } from '../hooks/useTypedNumber';
import { calculateHoldingValuation } from '../valuation';
import { PreviewPanel } from './PreviewPanel';

const LOOKUP_DELAY_MS = 600;

/** Looks `symbol` up once it has stopped changing, and reports a failure on the symbol field. */
function useDelayedLookup(symbol, isEnabled, editedHolding) {
  const { setError } = useFormContext();
  const findSymbolError = useHoldingLookup(editedHolding);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const message = await findSymbolError(symbol);
      if (message && isCurrent) setError('symbol', { message });
    }, LOOKUP_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [findSymbolError, isEnabled, setError, symbol]);
}

/** The price and value of the entry. `pricing` is the result of `resolvePricing`. */
export function HoldingPreview({ pricing, editedHolding }) {
  const { heldHolding, isManual, currency, quoteUnit } = pricing;
  const symbol = normalizeSymbol(useWatch({ name: 'symbol' }));
  const shares = useTypedNumber('shares');
  const typedPrice = useTypedNumber('manualPrice');
  const { errors } = useFormState({ name: 'symbol' });
  const { cachedPrice, isStale } = useCachedPrice(symbol);

  // Waiting for the share count lets the user choose a manual price before anything is sent.
  const isComplete = Boolean(shares) && symbolSchema.isValidSync(symbol);
  const shouldLookUp = isComplete && shouldValidateSymbol(symbol, pricing, editedHolding);
  useDelayedLookup(symbol, shouldLookUp, editedHolding);
  if (!isComplete || errors.symbol) return null;

  const manualPrice = heldHolding?.manualPrice ?? (isManual ? typedPrice : null);
  const { price, value } = calculateHoldingValuation(
    { shares, avgCost: 0, manualPrice, quoteUnit },
    isManual ? undefined : cachedPrice,
  );
  if (price === null && !shouldLookUp) return null;

  return (
    <PreviewPanel>
      <StatRow>
        <Stat label={t('portfolio.form.previewPrice')}>
          {price === null ? (
            <Text tone="secondary">{t('portfolio.form.checking')}</Text>
          ) : (
            <Amount value={price} format={{ currency, style: 'price', isPublic: !isManual }} />
          )}
        </Stat>
        <Stat label={t('portfolio.form.previewValue')}>
          <Amount value={value} format={{ currency }} testID="holding-preview-value" />
        </Stat>
      </StatRow>
      {!isManual && <PriceNote cachedPrice={cachedPrice} isStale={isStale} />}
    </PreviewPanel>
  );
}
