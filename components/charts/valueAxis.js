import { nice, ticks } from 'd3-array';

const MAX_TICK_COUNT = 4;
// Axis labels have three significant digits, so a narrower span would repeat a label.
const MIN_RELATIVE_SPAN = 0.03;
const MIN_SPAN = 2;

/** Returns round `domain` bounds that contain `[min, max]`, and the `tickValues` within them. */
export function createValueAxis([min, max]) {
  const minSpan = Math.max(MIN_SPAN, Math.max(Math.abs(min), Math.abs(max)) * MIN_RELATIVE_SPAN);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  const lowerBound = min >= 0 ? Math.max(0, min - padding) : min - padding;
  const domain = nice(lowerBound, max + padding, MAX_TICK_COUNT);
  // d3 treats the count as a hint and can return twice as many ticks.
  const tickValues = ticks(...domain, MAX_TICK_COUNT);
  if (tickValues.length <= MAX_TICK_COUNT) return { domain, tickValues };
  const step = tickValues[1] - tickValues[0];
  return { domain, tickValues: tickValues.filter((value) => Math.round(value / step) % 2 === 0) };
}
