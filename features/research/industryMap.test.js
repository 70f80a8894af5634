import * as fc from 'fast-check';

import { groupByIndustry, layOutBubbles } from './industryMap';
import { buildNote, buildWatchItem } from '../../test/builders/research';

// The card's content width on a 320-point screen.
const WIDTH = 254;
const MAX_HEIGHT = 300;

function assertForEveryLayout(checkLayout) {
  const countsArbitrary = fc.array(fc.integer({ min: 1, max: 1000 }), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  });
  fc.assert(
    fc.property(countsArbitrary, (counts) => {
      const groups = [...counts].sort((left, right) => right - left).map((count) => ({ count }));
      checkLayout(layOutBubbles(groups, WIDTH, MAX_HEIGHT));
    }),
  );
}

test('groupByIndustry counts notes and watch items together, largest first', () => {
  const notes = [buildNote({ industry: 'Energy' }), buildNote({ industry: 'Shipping' })];
  const watchItems = [buildWatchItem({ industry: 'Shipping' })];

  expect(groupByIndustry(notes, watchItems)).toMatchObject([
    { industry: 'Shipping', count: 2 },
    { industry: 'Energy', count: 1 },
  ]);
});

test('every bubble lies inside the map', () => {
  assertForEveryLayout(({ bubbles, height }) => {
    for (const { x, y, radius } of bubbles) {
      expect(Math.min(x, y, WIDTH - x, height - y)).toBeGreaterThanOrEqual(radius);
    }
  });
});

test('every bubble is at least 44 points wide', () => {
  assertForEveryLayout(({ bubbles }) => {
    expect(Math.min(...bubbles.map(({ radius }) => 2 * radius))).toBeGreaterThanOrEqual(44);
  });
});
