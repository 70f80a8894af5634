import Big from 'big.js';

import {
  calculateCashCoverMonths,
  calculateGoalFunding,
  listCancellableBills,
} from './affordability';
import { buildAsset, buildLiability } from '../../test/builders/assets';
import { buildBill } from '../../test/builders/bills';
import { buildGoal } from '../../test/builders/goals';
import { calculateNetWorth } from '../assets/netWorth';

const TODAY = '2027-01-11';

describe('calculateCashCoverMonths', () => {
  const netWorth = calculateNetWorth({
    assets: [
      buildAsset({ value: 3000 }),
      buildAsset({ category: 'pension' }),
      buildLiability({ category: 'cash' }),
    ],
  });

  test('divides only cash assets by the monthly bills', () => {
    expect(calculateCashCoverMonths(netWorth, Big(1200)).toNumber()).toBe(2.5);
  });

  test('returns null without bills', () => {
    expect(calculateCashCoverMonths(netWorth, Big(0))).toBeNull();
  });
});

describe('calculateGoalFunding', () => {
  const goals = [
    buildGoal({ target: 1800, saved: 600, deadline: '2027-07-11' }),
    buildGoal({ target: 3600, deadline: '2028-01-11' }),
    buildGoal({ deadline: null }),
  ];

  test.each([
    [800, 300],
    [350, -150],
    [-200, -700],
  ])('a need of 500 against a left over of %d leaves %d', (leftOver, expected) => {
    const { monthlyNeed, surplus } = calculateGoalFunding(goals, Big(leftOver), TODAY);

    expect([monthlyNeed, surplus].map(Number)).toEqual([500, expected]);
  });

  test('returns null when no deadline is ahead', () => {
    const overdueGoal = buildGoal({ deadline: '2026-12-31' });

    expect(calculateGoalFunding([overdueGoal], Big(800), TODAY)).toBeNull();
  });
});

describe('listCancellableBills', () => {
  const settings = { baseCurrency: 'USD', exchangeRates: {} };

  test('orders bills by ascending monthly equivalent', () => {
    const bills = [buildBill({ amount: 100 }), buildBill({ amount: 600, frequency: 'yearly' })];

    const items = listCancellableBills(bills, settings);

    expect(items.map(({ monthlyAmount }) => monthlyAmount.toNumber())).toEqual([50, 100]);
  });

  test.each([
    ['is paused', { active: false }],
    ['has no exchange rate', { currency: 'JPY' }],
  ])('leaves out a bill that %s', (_, overrides) => {
    expect(listCancellableBills([buildBill(overrides)], settings)).toEqual([]);
  });
});
