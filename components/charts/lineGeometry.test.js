import { createScale, downsamplePoints } from './lineGeometry';
import { createRange } from '../../utils/collections';

const points = createRange(1826).map((x) => ({ x, y: { 700: 999, 1200: -999 }[x] ?? x % 7 }));

test('draws no more points than it has pixels', () => {
  expect(downsamplePoints(points, 280).length).toBeLessThanOrEqual(280);
});

test('keeps the ends, the peak and the trough', () => {
  const keptIndexes = downsamplePoints(points, 280).map(({ x }) => x);

  expect(keptIndexes).toEqual(expect.arrayContaining([0, 700, 1200, 1825]));
});

test('centres a domain of one value', () => {
  expect(createScale([5, 5], [0, 100])(5)).toBe(50);
});
