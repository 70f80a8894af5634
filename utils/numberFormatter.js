import Big from 'big.js';

import { getCurrencyDecimalCount } from './currencies';
import { getNumberFormat } from './numberLocale';
import { PRECISE_DECIMALS } from '../constants/limits';

export const HIDDEN_AMOUNT = '••••';
const MISSING_VALUE = '—';

// Hermes on iOS ignores Intl's compact notation and sign options, so both are applied here.
const COMPACT_UNITS = [
  { size: 1e12, suffix: 'T' },
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

function formatSigned(value, { locale, minDecimals, maxDecimals, currency, hasPlusSign }) {
  const rounded = Big(value).round(maxDecimals, Big.roundHalfUp);
  const numberFormat = getNumberFormat(locale, minDecimals, maxDecimals, currency);
  const text = numberFormat.format(rounded.abs().toNumber());
  if (rounded.lt(0)) return `−${text}`;
  return hasPlusSign && rounded.gt(0) ? `+${text}` : text;
}

function formatCompact(value, options) {
  const rounded = Big(value).prec(3, Big.roundHalfUp);
  const unit = COMPACT_UNITS.find(({ size }) => rounded.abs().gte(size));
  if (!unit) return formatSigned(rounded, { ...options, minDecimals: 0 });
  const scaled = rounded.div(unit.size);
  const digits = getNumberFormat(options.locale, 0, 2).format(scaled.abs().toNumber());
  const text = formatSigned(scaled, { ...options, minDecimals: 0, maxDecimals: 2 });
  return text.replace(digits, `${digits}${unit.suffix}`);
}

function getAmountDecimals(value, style, currency) {
  const decimalCount = getCurrencyDecimalCount(currency);
  if (style === 'whole') return { minDecimals: 0, maxDecimals: 0 };
  if (style === 'price') return { minDecimals: decimalCount, maxDecimals: PRECISE_DECIMALS };
  const isTrimmed = style === 'trimmed' && Big(value).round(decimalCount).mod(1).eq(0);
  return { minDecimals: isTrimmed ? 0 : decimalCount, maxDecimals: decimalCount };
}

/** Each function takes a number or a Big, rounds half away from zero, and shows null as a dash. */
export function createNumberFormatter({ locale, baseCurrency, areAmountsHidden }) {
  /**
   * @param options.style `exact` (the currency's decimals), `trimmed` (omits ".00"), `whole`,
   *   `compact` ("$12.4k") or `price` (up to 8 decimals)
   * @param options.isPublic true for market data, which "Hide amounts" leaves visible
   */
  function formatAmount(value, options = {}) {
    const { currency = baseCurrency, style = 'exact', hasPlusSign, isPublic } = options;
    if (value === null) return MISSING_VALUE;
    if (areAmountsHidden && !isPublic) return HIDDEN_AMOUNT;
    const format = style === 'compact' ? formatCompact : formatSigned;
    return format(value, {
      locale,
      currency,
      hasPlusSign,
      ...getAmountDecimals(value, style, currency),
    });
  }

  /** `value` is in percent: 58.3 gives "58.3%". */
  function formatPercent(value, { decimalCount = 1, hasPlusSign } = {}) {
    if (value === null) return MISSING_VALUE;
    const decimals = { minDecimals: decimalCount, maxDecimals: decimalCount };
    return `${formatSigned(value, { locale, hasPlusSign, ...decimals })}%`;
  }

  /** @param options.isPrivate true for a quantity that reveals an amount, such as a share count */
  function formatNumber(value, options = {}) {
    const { minDecimals = 0, maxDecimals = PRECISE_DECIMALS, isCompact, isPrivate } = options;
    if (value === null) return MISSING_VALUE;
    if (areAmountsHidden && isPrivate) return HIDDEN_AMOUNT;
    return (isCompact ? formatCompact : formatSigned)(value, { locale, minDecimals, maxDecimals });
  }

  function getCurrencySymbol(currency = baseCurrency) {
    const zero = getNumberFormat(locale, 0, 0).format(0);
    return getNumberFormat(locale, 0, 0, currency).format(0).replace(zero, '').trim();
  }

  return { formatAmount, formatPercent, formatNumber, getCurrencySymbol, areAmountsHidden };
}
