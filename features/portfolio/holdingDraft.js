import { findSp500Company } from '../../content/markets';
import { DEFAULT_QUOTE_CURRENCY } from '../quotes/prices';
import { findHoldingBySymbol, hasManualPrice, normalizeSymbol } from '../quotes/symbols';

/** A null `currency` follows the default until the user chooses one. */
export function getInitialFormValues(holding, { symbol, isManual }) {
  return {
    symbol: holding?.symbol ?? symbol,
    shares: holding?.shares ?? null,
    avgCost: holding?.avgCost ?? null,
    isManual: holding ? hasManualPrice(holding) : isManual,
    manualPrice: holding?.manualPrice ?? null,
    currency: holding?.currency ?? null,
    isQuotedInMinorUnits: holding?.quoteUnit === 'minor',
    exchangeRate: null,
  };
}

/**
 * Returns what the holding form's `values` imply: `{ heldHolding, isManual, currency, quoteUnit }`.
 * `heldHolding` is the holding that a new entry adds to, and then supplies the other three.
 */
export function resolvePricing(values, { holdings, editedHolding, baseCurrency }) {
  const symbol = normalizeSymbol(values.symbol);
  const heldHolding = editedHolding ? undefined : findHoldingBySymbol(holdings, symbol);
  if (heldHolding) {
    const { currency, quoteUnit } = heldHolding;
    return { heldHolding, isManual: hasManualPrice(heldHolding), currency, quoteUnit };
  }
  const isListedInUs = !values.isManual || Boolean(findSp500Company(symbol));
  return {
    heldHolding,
    isManual: values.isManual,
    currency: values.currency ?? (isListedInUs ? DEFAULT_QUOTE_CURRENCY : baseCurrency),
    quoteUnit: values.isQuotedInMinorUnits ? 'minor' : 'major',
  };
}

/** False when `symbol` is manually priced or already validated, so that an edit works offline. */
export function shouldValidateSymbol(symbol, pricing, editedHolding) {
  if (pricing.isManual || pricing.heldHolding) return false;
  return symbol !== editedHolding?.symbol || hasManualPrice(editedHolding);
}

/** `values` are the form's parsed values, and `pricing` the result of `resolvePricing`. */
export function createHolding(id, values, { isManual, currency, quoteUnit }) {
  return {
    id,
    symbol: normalizeSymbol(values.symbol),
    shares: values.shares,
    avgCost: values.avgCost,
    currency,
    manualPrice: isManual ? values.manualPrice : null,
    quoteUnit,
  };
}
