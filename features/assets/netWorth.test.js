import {
  calculateChange,
  calculateNetWorth,
  createNetWorthHistory,
  selectNetWorthInputs,
} from './netWorth';
import { buildAsset, buildLiability } from '../../test/builders/assets';
import { buildHolding } from '../../test/builders/portfolio';
import { buildPriceCache } from '../../test/builders/quotes';
import { buildRecords } from '../../test/records';

const calculateFor = (overrides) =>
  calculateNetWorth(selectNetWorthInputs(buildRecords(overrides)));

const includedPortfolio = {
  settings: { isPortfolioIncluded: true },
  holdings: [buildHolding({ shares: 10 })],
  priceCache: buildPriceCache({ AAPL: 189.5 }),
};

describe('calculateNetWorth', () => {
  test('subtracts liabilities from assets', () => {
    const { owned, owed, total } = calculateFor({ assets: [buildAsset(), buildLiability()] });

    expect([owned, owed, total].map(Number)).toEqual([10_000, 2000, 8000]);
  });

  test('adds cents exactly', () => {
    const assets = [buildAsset({ value: 0.1 }), buildAsset({ id: 'other', value: 0.2 })];

    expect(calculateFor({ assets }).total.toNumber()).toBe(0.3);
  });

  test('groups a liability apart from its category', () => {
    const assets = [buildLiability({ category: 'property' }), buildAsset({ category: 'property' })];

    expect(calculateFor({ assets }).groups.map(({ key }) => key)).toEqual([
      'property',
      'liabilities',
    ]);
  });

  test('orders a group by descending value', () => {
    const assets = [buildAsset({ id: 'small', value: 5 }), buildAsset({ id: 'large', value: 50 })];

    expect(calculateFor({ assets }).groups[0].items.map(({ id }) => id)).toEqual([
      'large',
      'small',
    ]);
  });

  test('leaves the portfolio out by default', () => {
    expect(calculateFor({ ...includedPortfolio, settings: {} }).total.toNumber()).toBe(0);
  });

  test('counts an included portfolio as an investment', () => {
    const [group] = calculateFor(includedPortfolio).groups;

    expect([group.key, group.subtotal.toNumber()]).toEqual(['investment', 1895]);
  });

  test.each([
    ['price', { priceCache: {} }],
    ['rate', { holdings: [buildHolding({ currency: 'EUR' })] }],
  ])('is partial while a holding lacks a %s', (_, overrides) => {
    expect(calculateFor({ ...includedPortfolio, ...overrides }).isPartial).toBe(true);
  });
});

describe('createNetWorthHistory', () => {
  const snapshots = [{ date: '2027-01-11', value: 1 }];

  test('uses the current total for today', () => {
    const netWorth = calculateFor({ assets: [buildAsset()] });

    expect(createNetWorthHistory(snapshots, netWorth, '2027-01-11')).toEqual([
      { date: '2027-01-11', value: 10_000 },
    ]);
  });

  test('leaves a partial total out', () => {
    const netWorth = calculateFor({ ...includedPortfolio, priceCache: {} });

    expect(createNetWorthHistory(snapshots, netWorth, '2027-01-12')).toEqual(snapshots);
  });
});

test('calculateChange returns null for one snapshot', () => {
  expect(calculateChange([{ date: '2027-01-11', value: 1 }])).toBeNull();
});
