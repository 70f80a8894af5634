import Big from 'big.js';

import { findCurrency } from './currencies';
import { getSeparators, normalizeNumberText } from './numberLocale';
import { MAX_SIGNIFICANT_DIGITS } from '../constants/limits';

const NUMBER_WITH_AFFIXES = /^([^\d.,]*(?:\.(?= ))?)([\d.,' ]*\d[.,]?)(\D*)$/;
const CURRENCY_SYMBOL = /^([A-Z]{0,3}[$¢-¥֏؋৳฿៛₠-⃀]|kr\.?|zł|Kč|Ft|lei|Rs\.?|Rp|RM|R|Fr\.?|円|元)$/;
// Groups of three, or the Indian system's groups of two before the last three.
const GROUPED_INTEGER = /^[1-9](\d{0,2}([.,' ])\d{3}(\2\d{3})*|\d?(,\d{2})+,\d{3})$/;

function isAllowedUnit(unit, kind) {
  if (unit === '') return true;
  if (kind === 'percent') return unit === '%';
  return kind !== 'integer' && (CURRENCY_SYMBOL.test(unit) || Boolean(findCurrency(unit)));
}

/** Returns the value of `digits` when `decimalMark` is its decimal separator, or null. */
function readWithDecimalMark(digits, decimalMark) {
  const [integer, fraction = '', ...extraParts] = digits.split(decimalMark);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (extraParts.length > 0 || !isIntegerValid || !/^\d*$/.test(fraction)) return null;
  return Big(`0${integer.replace(/\D/g, '')}.${fraction}0`);
}

/** Chooses between the two readings of one mark before exactly three digits, as in `1,200`. */
function resolveSingleMark(digits, kind, locale) {
  const mark = digits.at(-4);
  const separators = getSeparators(locale);
  const isLocaleGrouping = mark === separators.grouping;
  const allowsThreeDecimals = kind === 'precise' || kind === 'percent';
  const groupedText = digits.replace(mark, '');

  if (mark === separators.decimal || (allowsThreeDecimals && !isLocaleGrouping)) {
    return { magnitude: readWithDecimalMark(digits, mark) };
  }
  if (isLocaleGrouping && !allowsThreeDecimals) return { magnitude: Big(groupedText) };
  const decimalText = digits.replace(mark, separators.decimal);
  return { error: { type: 'ambiguousNumber', params: { groupedText, decimalText } } };
}

function readMagnitude(digits, kind, locale) {
  const dotReading = readWithDecimalMark(digits, '.');
  const commaReading = readWithDecimalMark(digits, ',');
  if (dotReading && commaReading && !dotReading.eq(commaReading)) {
    return resolveSingleMark(digits, kind, locale);
  }
  const magnitude = dotReading ?? commaReading;
  return magnitude ? { magnitude } : { error: { type: 'invalidNumber' } };
}

/**
 * Parses typed text whole. Range and decimal places are checked by the record's schema.
 *
 * @param kind `amount`, `integer`, `percent` or `precise` (shares, unit prices and rates)
 * @returns `{ value }`, which is null for blank text, or `{ error: { type, params } }`
 */
export function parseNumber(text, kind, locale) {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === '') return { value: null };

  const match = NUMBER_WITH_AFFIXES.exec(normalizedText);
  if (!match) return { error: { type: 'invalidNumber' } };
  const [, prefix, digits, suffix] = match;
  const units = [prefix.replace(/[-+]/, '').trim(), suffix.trim()];
  if (!units.every((unit) => isAllowedUnit(unit, kind)))
    return { error: { type: 'invalidNumber' } };

  const { magnitude, error } = readMagnitude(digits, kind, locale);
  if (error) return { error };
  if (countSignificantDigits(magnitude) > MAX_SIGNIFICANT_DIGITS) {
    return { error: { type: 'maxDigits', params: { max: MAX_SIGNIFICANT_DIGITS } } };
  }
  const isNegative = prefix.includes('-') && !magnitude.eq(0);
  return { value: (isNegative ? magnitude.neg() : magnitude).toNumber() };
}

export function countSignificantDigits(value) {
  return Big(value).c.length;
}

/** Returns field text that `parseNumber` reads back as `value`. */
export function formatNumberInput(value, kind, locale) {
  if (value === null || value === undefined) return '';
  const text = Big(value).toFixed();
  const hasOneDecimal = /\.\d$/.test(text);
  const paddedText = kind === 'amount' && hasOneDecimal ? `${text}0` : text;
  return paddedText.replace('.', getSeparators(locale).decimal);
}
