import { assert, integer, property, record } from 'fast-check';

import { buyShares, saveHolding, sellShares } from './actions';
import { holdingSchema } from './schema';
import { calculateHoldingValuation } from './valuation';
import { buildHolding } from '../../test/builders/portfolio';
import { applyAction, buildRecords } from '../../test/records';

/** Returns the records after buying each `[shares, price]` in turn. */
function buyInTurn([shares, avgCost], ...laterPurchases) {
  return laterPurchases.reduce(
    (records, [laterShares, price]) =>
      applyAction(records, buyShares, 'aapl', { shares: laterShares, price }),
    buildRecords({ holdings: [buildHolding({ shares, avgCost })] }),
  );
}

function describeValuation({ holdings }, price) {
  const { value, gain, gainPct } = calculateHoldingValuation(holdings[0], { price });
  return { value: value.toFixed(2), gain: gain.toFixed(2), gainPct: gainPct.toFixed(2) };
}

test('the average cost keeps enough decimals for an exact gain', () => {
  const records = buyInTurn([1, 100], [2, 101]);

  expect(describeValuation(records, 110).gain).toBe('28.00');
});

test('selling every fractional share removes the holding', () => {
  const records = applyAction(buyInTurn([0.1, 100], [0.2, 100]), sellShares, 'aapl', 0.3);

  expect(records.holdings).toEqual([]);
});

test('a sale leaves the average cost', () => {
  const records = applyAction(buyInTurn([10, 100], [5, 130]), sellShares, 'aapl', 6);

  expect(records.holdings).toMatchObject([{ shares: 9, avgCost: 110 }]);
  expect(describeValuation(records, 140)).toEqual({
    value: '1260.00',
    gain: '270.00',
    gainPct: '27.27',
  });
});

test('a purchase is not a gain', () => {
  const records = buyInTurn([10, 100], [10, 102]);

  expect(describeValuation(records, 102)).toMatchObject({ gain: '20.00', gainPct: '0.99' });
});

test('saving a new holding of a held symbol is a purchase', () => {
  const newHolding = buildHolding({ id: 'new', shares: 5, avgCost: 130 });

  const { holdings } = saveHolding(buyInTurn([10, 100]), newHolding);

  expect(holdings).toEqual([buildHolding({ shares: 15, avgCost: 110 })]);
});

test('the schema accepts the result of any purchase', () => {
  const quantity = record({
    digits: integer({ min: 1, max: 2_000_000_000 }),
    exponent: integer({ min: -8, max: 2 }),
  }).map(({ digits, exponent }) => Number(`${digits}e${exponent}`));

  assert(
    property(quantity, quantity, quantity, quantity, (shares, avgCost, laterShares, price) => {
      const [holding] = buyInTurn([shares, avgCost], [laterShares, price]).holdings;

      expect(holdingSchema.validateSync(holding, { strict: true })).toBe(holding);
    }),
  );
});
