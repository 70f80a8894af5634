import Big from 'big.js';

import {
  calculateDefaultSaving,
  projectNetWorth,
  roundEstimate,
  splitNetWorth,
} from './projection';
import { buildAsset, buildLiability } from '../../test/builders/assets';
import { calculateNetWorth } from '../assets/netWorth';

describe('projectNetWorth', () => {
  // The expected values come from a month-by-month simulation in Python's decimal, at 50 digits.
  test.each([
    ['typical values', 66_030, 20_420, 1500, 4, 10, '338204.42'],
    ['zero growth', 1000, 500, 100, 0, 10, '13500.00'],
    ['negative growth', 10_000, 0, 100, -5, 1, '10672.25'],
    ['no saving', 5000, 0, 0, 4, 10, '7401.22'],
    ['a negative net worth', 0, -50_000, 200, 4, 5, '-36764.20'],
    ['the highest growth and duration', 250_000, 0, 2000, 15, 40, '112525500.52'],
  ])(
    'projects %s',
    (_, growingAmount, constantAmount, monthlySaving, growthPct, yearCount, expected) => {
      const inputs = { growingAmount, constantAmount, monthlySaving, growthPct, yearCount };

      expect(projectNetWorth(inputs).at(-1).toFixed(2)).toBe(expected);
    },
  );

  test('returns the current net worth, then one value a year', () => {
    const inputs = { constantAmount: 50, monthlySaving: 10, growthPct: 0, yearCount: 2 };

    expect(projectNetWorth(inputs).map(Number)).toEqual([50, 170, 290]);
  });
});

test('only investment and pension assets grow', () => {
  const assets = [
    buildAsset({ category: 'investment', value: 1 }),
    buildAsset({ category: 'pension', value: 20 }),
    buildAsset({ category: 'cash', value: 300 }),
    buildLiability({ category: 'investment', value: 4000 }),
  ];

  const { growingAmount, constantAmount } = splitNetWorth(calculateNetWorth({ assets }));

  expect([growingAmount, constantAmount].map(Number)).toEqual([21, -3700]);
});

test.each([
  [2696.01, 1348.01],
  [0, 0],
  [-400, 0],
])('the default saving for a left over of %d is %d', (leftOver, expected) => {
  expect(calculateDefaultSaving(Big(leftOver))).toBe(expected);
});

test.each([
  [338_204.42, 338_200],
  [-36_764.2, -36_800],
  [5721.14, 5721],
])('the estimate %d rounds to %d', (amount, expected) => {
  expect(roundEstimate(Big(amount)).toNumber()).toBe(expected);
});
