import Big from 'big.js';
import { number, string } from 'yup';

import { isValidDay } from './days';
import { countSignificantDigits } from './numberParser';
import {
  AMOUNT_DECIMALS,
  MAX_AMOUNT,
  MAX_NAME_LENGTH,
  MAX_SIGNIFICANT_DIGITS,
  PRECISE_DECIMALS,
} from '../constants/limits';

// Schemas of stored values, shared by the forms and by import. A failed test's name (`error.type`)
// selects the message that the user sees. Add `.defined()` or `.default()` where a schema is used.

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const INSTANT_PATTERN = /^.{10}T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const SYMBOL_PATTERN = /^[A-Z0-9^][A-Z0-9.:=&_-]{0,19}$/;

/** Builds a yup test that skips null and undefined, which the schema's own flags decide. */
export function createTest(name, isValid, params) {
  return { name, params, skipAbsent: true, message: `\${path} fails ${name}`, test: isValid };
}

export const createTextSchema = (maxLength) =>
  string()
    .test(createTest('notBlank', (text) => text.trim() !== ''))
    .test(createTest('maxLength', (text) => text.length <= maxLength, { max: maxLength }));

export const idSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const daySchema = string().test(createTest('calendarDay', isValidDay));

/** `HH:mm`, from 00:00 to 23:59. */
export const timeSchema = string().test(createTest('clockTime', (time) => TIME_PATTERN.test(time)));

/** A wall-clock time, `YYYY-MM-DDTHH:mm`. */
export const localDateTimeSchema = string().test(
  createTest(
    'localDateTime',
    (text) =>
      isValidDay(text.slice(0, 10)) && text[10] === 'T' && TIME_PATTERN.test(text.slice(11)),
  ),
);

/** An ISO 8601 instant with its offset. */
export const instantSchema = string().test(
  createTest(
    'instant',
    (text) =>
      isValidDay(text.slice(0, 10)) &&
      INSTANT_PATTERN.test(text) &&
      !Number.isNaN(Date.parse(text)),
  ),
);

/** A ticker symbol in its stored form, such as `BRK.B`. */
export const symbolSchema = string()
  .test(createTest('notBlank', (symbol) => symbol !== ''))
  .test(createTest('symbol', (symbol) => SYMBOL_PATTERN.test(symbol)));

// Any three letters: a code that ISO withdraws must still open.
export const currencySchema = string().test(
  createTest('currencyCode', (code) => /^[A-Z]{3}$/.test(code)),
);

// JSON.parse reads 1e999 as Infinity, which Big rejects by throwing.
const testFinite = (isValid) => (value) => Number.isFinite(value) && isValid(value);

const createDecimalsTest = (max) =>
  createTest(
    'maxDecimals',
    testFinite((value) => Big(value).round(max).eq(value)),
    { max },
  );

const nonNegativeSchema = number()
  .test(createTest('nonNegative', (value) => value >= 0))
  .test(createTest('maxAmount', (value) => value <= MAX_AMOUNT));

export const amountSchema = nonNegativeSchema.test(createDecimalsTest(AMOUNT_DECIMALS));

/** A computed total, which can be negative or above MAX_AMOUNT. */
export const snapshotValueSchema = number().test(createDecimalsTest(AMOUNT_DECIMALS));

/** Share counts, unit prices and exchange rates. */
export const preciseSchema = nonNegativeSchema.test(createDecimalsTest(PRECISE_DECIMALS)).test(
  createTest(
    'maxDigits',
    testFinite((value) => countSignificantDigits(value) <= MAX_SIGNIFICANT_DIGITS),
    { max: MAX_SIGNIFICANT_DIGITS },
  ),
);

/** Add to `amountSchema` or `preciseSchema` to exclude 0. */
export const nonZeroTest = createTest('nonZero', (value) => value !== 0);

export const createIntegerSchema = (min, max) =>
  number()
    .test(createTest('integer', Number.isInteger))
    .test(createTest('range', (value) => value >= min && value <= max, { min, max }));

export const orderSchema = createIntegerSchema(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

export const exchangeRateSchema = preciseSchema.test(nonZeroTest);
