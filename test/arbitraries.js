import Big from 'big.js';
import * as fc from 'fast-check';

import { convertNumberToDay } from '../utils/days';

// fast-check arbitraries for the values that the forms can submit.

const createDecimal = (min, max, decimalCount) =>
  fc.integer({ min, max }).map((units) =>
    Big(units)
      .div(10 ** decimalCount)
      .toNumber(),
  );

export const arbitraryText = fc
  .oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }), fc.constant('__proto__'))
  .map((text) => text.trim())
  .filter((text) => text !== '');

// Few IDs, so that later actions edit and delete the records of earlier ones.
export const arbitraryId = fc.constantFrom('a', 'b', 'c');
export const arbitrarySymbol = fc.constantFrom('AAPL', 'BRK.B', 'VOD.L');
export const arbitraryCurrency = fc.constantFrom('USD', 'EUR', 'JPY');
export const arbitraryAmount = createDecimal(0, 99_999_999_999_999, 2);
export const arbitraryPositiveAmount = arbitraryAmount.filter((amount) => amount > 0);
export const arbitraryPreciseValue = createDecimal(1, 999_999_999_999_999, 8);
export const arbitraryDay = fc.integer({ min: 18_000, max: 23_000 }).map(convertNumberToDay);
export const arbitraryInstant = arbitraryDay.map((day) => `${day}T23:59:59.999Z`);
export const arbitraryLocalDateTime = arbitraryDay.map((day) => `${day}T02:30`);

export const createRangeArbitrary = (min, max) => fc.integer({ min, max });

/** As `fc.record`, but always with the prototype of an object literal. */
export const createObjectArbitrary = (fields) => fc.record(fields, { noNullPrototype: true });
