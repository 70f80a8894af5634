import { nice, ticks } from 'd3-array';

const TICK_COUNT = 2;
// Axis labels have three significant digits, so a narrower span would repeat a label.
const MIN_RELATIVE_SPAN = 0.03;
const MIN_SPAN = 2;

/** Returns round `domain` bounds that contain `[min, max]`, and the `tickValues` within them. */
export function createValueAxis([min, max]) {
  const minSpan = Math.max(MIN_SPAN, Math.max(Math.abs(min), Math.abs(max)) * MIN_RELATIVE_SPAN);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const lowerBound = min >= 0 ? Math.max(0, min - padding) : min - padding;
  const domain = nice(lowerBound, max + padding, TICK_COUNT * 2);
  return { domain, tickValues: ticks(...domain, TICK_COUNT + 1) };
}
