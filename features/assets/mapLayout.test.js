import Big from 'big.js';

import { calculateBlocks, chooseBlockLabel } from './mapLayout';

const calculateBlocksFor = (subtotals) =>
  calculateBlocks(
    subtotals.map((subtotal, key) => ({ key, subtotal: Big(subtotal) })),
    320,
    400,
  );

const getArea = ({ width, height }) => width * height;

describe('calculateBlocks', () => {
  test('fills the map with a single group', () => {
    expect(calculateBlocksFor([5])).toMatchObject([{ x: 0, y: 0, width: 320, height: 400 }]);
  });

  test('makes areas proportional to subtotals', () => {
    const [large, small] = calculateBlocksFor([1000, 3000]);

    expect(getArea(large) / getArea(small)).toBeCloseTo(3, 0);
  });

  test('keeps six blocks visible beside one that is 1,000 times larger', () => {
    const blocks = calculateBlocksFor([1000, 1, 1, 1, 1, 1, 1]);

    const sides = blocks.flatMap(({ width, height }) => [width, height]);
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(5);
  });

  test('has no block for a subtotal of 0', () => {
    expect(calculateBlocksFor([0])).toEqual([]);
  });
});

describe('chooseBlockLabel', () => {
  const texts = { name: 'Cash', exactAmount: '$15,620.50', compactAmount: '$15.6k' };

  test.each([
    [200, 1, '$15,620.50'],
    [120, 1, '$15,620.50'],
    [120, 2, '$15.6k'],
    [90, 1, '$15.6k'],
  ])('at width %i and font scale %i shows %s', (width, fontScale, expected) => {
    expect(chooseBlockLabel({ width, height: 120 }, texts, fontScale).amount.text).toBe(expected);
  });

  test('returns null for a block that is too small', () => {
    expect(chooseBlockLabel({ width: 50, height: 120 }, texts, 1)).toBeNull();
  });
});
