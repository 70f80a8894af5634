import { calculateNetMarginPct, calculateRevenueGrowthPct, createBarScale } from './financials';

describe('calculateRevenueGrowthPct', () => {
  test.each([
    [14_641, 10],
    [10_000, 0],
    [6_561, -10],
  ])('compounds 10,000 to %i over the four intervals of five years', (revenue, expectedPct) => {
    const financials = [
      { year: 2021, revenue: 10_000 },
      { year: 2025, revenue },
    ];

    expect(calculateRevenueGrowthPct(financials)).toBeCloseTo(expectedPct);
  });
});

test('a loss gives a negative net margin', () => {
  expect(calculateNetMarginPct({ revenue: 200, netIncome: -10 })).toBe(-5);
});

describe('createBarScale', () => {
  const options = { chartHeight: 103, minBarHeight: 3 };

  test('gives the largest value the full height when none is negative', () => {
    expect(createBarScale([103, 20], options).getBar(103)).toEqual({ y: 0, height: 103 });
  });

  test('hangs a negative bar from the baseline', () => {
    expect(createBarScale([80, -20], options).getBar(-20)).toEqual({ y: 80, height: 20 });
  });

  test('keeps a tiny negative bar visible and inside the chart', () => {
    expect(createBarScale([99, -1], options).getBar(-1)).toEqual({ y: 99, height: 3 });
  });
});
