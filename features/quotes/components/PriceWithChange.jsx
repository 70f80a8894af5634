import { Amount } from '../../../components/Amount';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { useCachedPrice } from '../hooks/useCachedPrice';
import { convertToMajorUnits, DEFAULT_QUOTE_CURRENCY, getChangeTone } from '../prices';
import { findHoldingBySymbol, hasManualPrice } from '../symbols';
import { PriceNote } from './PriceNote';

function DailyChange({ cachedPrice: { change, changePct }, quoteUnit, format, isProminent }) {
  const { formatAmount, formatPercent } = useFormatter();
  if (changePct === null) return null;
  const percentText = formatPercent(changePct, { decimalCount: 2, hasPlusSign: true });
  const amountText =
    isProminent &&
    change !== null &&
    formatAmount(convertToMajorUnits(change, quoteUnit), { ...format, hasPlusSign: true });
  return (
    <Text
      variant={isProminent ? 'body' : 'caption'}
      weight={isProminent ? 'semibold' : 'medium'}
      tone={getChangeTone(changePct)}
      isTabular
    >
      {amountText ? `${amountText} (${percentText})` : percentText}
    </Text>
  );
}

/**
 * Lines of text for the parent to align, such as a ListRow's `trailing`: the cached price or "—",
 * the daily change, and "as of" when stale. A holding of `symbol` supplies the currency, the quote
 * unit or a manual price. `isProminent` is the headline size, which adds the change as an amount.
 */
export function PriceWithChange({ symbol, isProminent = false }) {
  const priceState = useCachedPrice(symbol);
  const holding = useRecords((records) => findHoldingBySymbol(records.holdings, symbol));
  const variant = isProminent ? 'figure' : 'body';
  const priceFormat = { currency: holding?.currency ?? DEFAULT_QUOTE_CURRENCY, style: 'price' };

  if (holding && hasManualPrice(holding)) {
    return (
      <>
        <Amount value={holding.manualPrice} format={priceFormat} variant={variant} />
        <Text variant="caption" tone="secondary">
          {t('quotes.manualPrice')}
        </Text>
      </>
    );
  }

  const { cachedPrice } = priceState;
  const format = { ...priceFormat, isPublic: true };
  const price = cachedPrice ? convertToMajorUnits(cachedPrice.price, holding?.quoteUnit) : null;
  return (
    <>
      <Amount value={price} format={format} variant={variant} isTabular={!isProminent} />
      {cachedPrice && (
        <DailyChange
          cachedPrice={cachedPrice}
          quoteUnit={holding?.quoteUnit}
          format={format}
          isProminent={isProminent}
        />
      )}
      <PriceNote {...priceState} />
    </>
  );
}
