/** The compound annual growth of revenue, in percent. `financials` is in ascending year order. */
export function calculateRevenueGrowthPct(financials) {
  const first = financials[0];
  const last = financials.at(-1);
  return ((last.revenue / first.revenue) ** (1 / (last.year - first.year)) - 1) * 100;
}

export function calculateNetMarginPct({ revenue, netIncome }) {
  return (netIncome / revenue) * 100;
}

/**
 * Fits `values` and zero into `chartHeight`. `getBar(value)` returns the `{ y, height }` of a bar
 * that rises from `baselineY`, or hangs from it when `value` is negative.
 */
export function createBarScale(values, { chartHeight, minBarHeight }) {
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const negativePadding = minValue < 0 ? minBarHeight : 0;
  const pointsPerUnit = (chartHeight - negativePadding) / (maxValue - minValue);
  const baselineY = maxValue * pointsPerUnit;

  function getBar(value) {
    const height = Math.max(minBarHeight, Math.abs(value) * pointsPerUnit);
    return { y: value < 0 ? baselineY : baselineY - height, height };
  }
  return { baselineY, getBar };
}
