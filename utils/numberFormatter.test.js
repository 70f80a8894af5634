import { createNumberFormatter } from './numberFormatter';

const options = { locale: 'en-US', baseCurrency: 'USD' };
const { formatAmount, formatPercent } = createNumberFormatter(options);

test.each([
  [1.005, {}, '$1.01'],
  [-1.005, {}, '−$1.01'],
  [-0.004, {}, '$0.00'],
  [1500, { currency: 'JPY' }, '¥1,500'],
  [12, { hasPlusSign: true }, '+$12.00'],
  [12, { style: 'trimmed' }, '$12'],
  [12.5, { style: 'trimmed' }, '$12.50'],
  [0.00001234, { style: 'price' }, '$0.00001234'],
  [7200, { style: 'compact' }, '$7.2k'],
  [999_999, { style: 'compact' }, '$1M'],
  [null, {}, '—'],
])('formats %p with %j as %s', (value, format, expected) => {
  expect(formatAmount(value, format)).toBe(expected);
});

test('formats a percentage with one decimal', () => {
  expect(formatPercent(58.35)).toBe('58.4%');
});

describe('with amounts hidden', () => {
  const hiddenFormatter = createNumberFormatter({ ...options, areAmountsHidden: true });

  test("masks the user's amounts", () => {
    expect(hiddenFormatter.formatAmount(-12)).toBe('••••');
  });

  test('shows market data', () => {
    expect(hiddenFormatter.formatAmount(12, { isPublic: true })).toBe('$12.00');
  });
});
