import { packSiblings } from 'd3-hierarchy';

import { resolveIndustry } from './industries';
import { t } from '../../i18n';
import { groupBy, sortBy } from '../../utils/collections';

const MAX_BUBBLE_COUNT = 12;
const MIN_RADIUS = 22;
// Lower bounds for a bubble's area, as a fraction of the largest one's, from truest to most even.
const MIN_AREA_FRACTIONS = [0.1, 0.2, 0.35, 0.5, 0.75];
const MAX_RADIUS = 84;
const BUBBLE_GAP = 4;

const getIndustry = (record) => resolveIndustry(record.industry);

/** `[{ industry, notes, watchItems, count }]`, largest first. */
export function groupByIndustry(notes, watchItems) {
  const notesByIndustry = groupBy(notes, getIndustry);
  const watchItemsByIndustry = groupBy(watchItems, getIndustry);
  const industries = new Set([...notesByIndustry.keys(), ...watchItemsByIndustry.keys()]);
  const groups = [...industries].sort().map((industry) => {
    const group = {
      industry,
      notes: notesByIndustry.get(industry) ?? [],
      watchItems: watchItemsByIndustry.get(industry) ?? [],
    };
    return { ...group, count: group.notes.length + group.watchItems.length };
  });
  return sortBy(groups, ({ count }) => -count);
}

export function formatGroupCounts({ notes, watchItems }) {
  const counts = [
    notes.length > 0 && t('research.notes.count', { count: notes.length }),
    watchItems.length > 0 && t('research.map.watchedCount', { count: watchItems.length }),
  ];
  return counts.filter(Boolean).join(' · ');
}

function measureExtent(circles, axis) {
  const start = Math.min(...circles.map((circle) => circle[axis] - circle.r));
  const end = Math.max(...circles.map((circle) => circle[axis] + circle.r));
  return { start, length: end - start };
}

function packBubbles(groups, width, maxHeight, minAreaFraction) {
  const circles = packSiblings(
    groups.slice(0, MAX_BUBBLE_COUNT).map((group) => ({
      group,
      r: Math.sqrt(Math.max(group.count / groups[0].count, minAreaFraction)),
    })),
  );
  const xExtent = measureExtent(circles, 'x');
  const yExtent = measureExtent(circles, 'y');
  const scale = Math.min(width / xExtent.length, maxHeight / yExtent.length, MAX_RADIUS);
  const marginLeft = (width - xExtent.length * scale) / 2;
  return {
    height: yExtent.length * scale,
    bubbles: circles.map(({ group, x, y, r }) => ({
      group,
      x: marginLeft + (x - xExtent.start) * scale,
      y: (y - yExtent.start) * scale,
      radius: r * scale - BUBBLE_GAP / 2,
    })),
  };
}

/**
 * Packs the largest of `groups`, which must not be empty, into `width` by at most `maxHeight`.
 * Returns `{ height, bubbles }`, each bubble as `{ group, x, y, radius }`. Small bubbles are
 * enlarged until they can be tapped.
 */
export function layOutBubbles(groups, width, maxHeight) {
  for (const minAreaFraction of MIN_AREA_FRACTIONS) {
    const layout = packBubbles(groups, width, maxHeight, minAreaFraction);
    if (layout.bubbles.every(({ radius }) => radius >= MIN_RADIUS)) return layout;
  }
  return packBubbles(groups, width, maxHeight, 1);
}
