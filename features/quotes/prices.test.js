import { formatPriceInstant } from './priceFormat';
import { isPriceStale } from './prices';

const NOW = Date.parse('2027-01-11T16:00:00Z');

test.each([
  ['fetched 4 minutes ago', { fetchedAt: '2027-01-11T15:56:00Z' }, undefined, false],
  ['fetched 5 minutes ago', { fetchedAt: '2027-01-11T15:55:00Z' }, undefined, true],
  ['whose latest request failed', { fetchedAt: '2027-01-11T15:59:00Z' }, 'offline', true],
  [
    'fetched now and quoted last week',
    { fetchedAt: '2027-01-11T16:00:00Z', quotedAt: '2027-01-08T21:00:00Z' },
    undefined,
    true,
  ],
])('isPriceStale for a price %s', (_name, cachedPrice, failure, expected) => {
  expect(isPriceStale(cachedPrice, failure, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11T14:30:00Z', '09:30'],
  ['2027-01-09T01:00:00Z', 'Fri 20:00'],
  ['2027-01-04T21:00:00Z', '4 Jan, 16:00'],
  ['2026-06-01T20:00:00Z', '1 Jun 2026, 16:00'],
])('%s reads "%s" in New York on 11 January 2027', (instant, expected) => {
  setTimeZone('America/New_York');

  expect(formatPriceInstant(instant, '2027-01-11')).toBe(expected);
});
