import * as fc from 'fast-check';

import { createValueAxis } from './valueAxis';

const extentArbitrary = fc
  .tuple(fc.integer(), fc.nat())
  .map(([minCents, spanCents]) => [minCents / 100, (minCents + spanCents) / 100]);

const assertForAnyExtent = (assertAxis) =>
  fc.assert(
    fc.property(extentArbitrary, (extent) => assertAxis(createValueAxis(extent), extent)),
    { seed: 1, numRuns: 1000 },
  );

test('contains the values', () => {
  assertForAnyExtent(({ domain }, [min, max]) => {
    expect(domain[0]).toBeLessThanOrEqual(min);
    expect(domain[1]).toBeGreaterThanOrEqual(max);
  });
});

test('has two to four ticks', () => {
  assertForAnyExtent(({ tickValues }) => {
    expect([2, 3, 4]).toContain(tickValues.length);
  });
});

test('gives a flat line a span around it', () => {
  expect(createValueAxis([10_000, 10_000]).tickValues).toEqual([9800, 10_000, 10_200]);
});

test('does not go below zero for values that do not', () => {
  expect(createValueAxis([0, 0]).domain[0]).toBe(0);
});
