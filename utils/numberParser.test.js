import * as fc from 'fast-check';

import { createNumberFormatter } from './numberFormatter';
import { formatNumberInput, parseNumber } from './numberParser';

const anyLocale = fc.constantFrom(
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-ES',
  'pt-BR',
  'sv-SE',
  'ar-EG',
);
const anyAmount = fc.integer({ min: 0, max: 99_999_999_999_999 }).map((cents) => cents / 100);

test.each([
  ['1,200.50', 'amount', 'en-US', 1200.5],
  ['1,200', 'amount', 'en-US', 1200],
  ['1.200', 'amount', 'de-DE', 1200],
  ['47,35', 'amount', 'en-US', 47.35],
  ['47.35', 'amount', 'de-DE', 47.35],
  ['1.200,50', 'amount', 'en-US', 1200.5],
  [' 1 200,50 € ', 'amount', 'fr-FR', 1200.5],
  ['US$12', 'amount', 'en-GB', 12],
  ['12 EUR', 'amount', 'en-GB', 12],
  ['1,23,456.70', 'amount', 'en-IN', 123456.7],
  ['.5', 'amount', 'en-US', 0.5],
  ['5.', 'amount', 'en-US', 5],
  ['−$5', 'amount', 'en-US', -5],
  ['-0', 'amount', 'en-US', 0],
  ['１２', 'amount', 'ja-JP', 12],
  ['', 'amount', 'en-US', null],
  ['1,085', 'precise', 'de-DE', 1.085],
  ['0.125', 'precise', 'de-DE', 0.125],
  ['1.085', 'precise', 'fr-FR', 1.085],
  ['12,500', 'integer', 'en-US', 12500],
  ['4.5%', 'percent', 'en-US', 4.5],
])('reads "%s" as %s in %s to be %p', (text, kind, locale, value) => {
  expect(parseNumber(text, kind, locale)).toEqual({ value });
});

test.each(['1.2.3', '12abc', '1 2', '1,20,0', '1e3', '12k', '$', '--5', '5-', '12%', '0x10'])(
  'rejects the amount "%s"',
  (text) => {
    expect(parseNumber(text, 'amount', 'en-US')).toEqual({ error: { type: 'invalidNumber' } });
  },
);

test.each([
  ['1.085', 'precise', 'de-DE'],
  ['1,085', 'precise', 'en-US'],
  ['1.200', 'amount', 'fr-FR'],
])('reports "%s" as an ambiguous %s in %s', (text, kind, locale) => {
  expect(parseNumber(text, kind, locale).error.type).toBe('ambiguousNumber');
});

test('rejects digits that a number would drop', () => {
  expect(parseNumber('10.0000000000000001', 'amount', 'en-US').error.type).toBe('maxDigits');
});

test('reads back any displayed amount', () => {
  fc.assert(
    fc.property(anyAmount, anyLocale, (value, locale) => {
      const text = createNumberFormatter({ locale, baseCurrency: 'EUR' }).formatAmount(value);
      expect(parseNumber(text, 'amount', locale)).toEqual({ value });
    }),
    { numRuns: 1000 },
  );
});

test('reads back any precise value that it puts in a field', () => {
  const anyPreciseValue = fc
    .tuple(fc.integer({ min: 0, max: 9_999_999 }), fc.integer({ min: 0, max: 8 }))
    .map(([digits, decimalCount]) => Number(`${digits}e-${decimalCount}`));
  fc.assert(
    fc.property(anyPreciseValue, anyLocale, (value, locale) => {
      const text = formatNumberInput(value, 'precise', locale);
      expect(parseNumber(text, 'precise', locale)).toEqual({ value });
    }),
    { numRuns: 1000 },
  );
});

test('returns a finite value, null or an error for any text', () => {
  const anyText = fc.string({ unit: fc.constantFrom(..."0159.,' -$e") });
  fc.assert(
    fc.property(anyText, anyLocale, (text, locale) => {
      const { value, error } = parseNumber(text, 'amount', locale);
      expect(Boolean(error) || value === null || Number.isFinite(value)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
