import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';

import { TEXT_VARIANTS } from '../../constants/theme';
import { sumAmounts } from '../../utils/money';

export const BLOCK_PADDING = 10;

const BLOCK_GAP = 4;
// A smaller fraction of the area would be narrower than the gap, and so invisible.
const MIN_AREA_FRACTION = 0.025;
// The widest average advance of Inter's letters and bold digits, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.62;

/** Returns `{ group, x, y, width, height }` for each group with a subtotal above 0, largest first. */
export function calculateBlocks(groups, width, height) {
  const total = sumAmounts(groups.map(({ subtotal }) => subtotal));
  const children = groups
    .filter(({ subtotal }) => subtotal.gt(0))
    .map((group) => ({
      group,
      weight: Math.max(group.subtotal.div(total).toNumber(), MIN_AREA_FRACTION),
    }));
  if (children.length === 0) return [];

  const root = hierarchy({ children })
    .sum(({ weight = 0 }) => weight)
    .sort((left, right) => right.value - left.value);
  treemap()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(BLOCK_GAP)
    .round(true)(root);

  return root.children.map(({ data, x0, y0, x1, y1 }) => ({
    group: data.group,
    x: x0,
    y: y0,
    width: x1 - x0,
    height: y1 - y0,
  }));
}

function estimateLineSize({ text, variant }, fontScale) {
  const { size, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return { width: text.length * size * scale * CHARACTER_WIDTH_RATIO, height: lineHeight * scale };
}

/**
 * Returns the largest label that fits `block` without wrapping, or null when none does.
 *
 * @returns `{ name, amount, freeHeight }`; each line is `{ text, variant }`
 */
export function chooseBlockLabel(block, { name, exactAmount, compactAmount }, fontScale) {
  const candidates = [
    ['cell', 'subtitle', exactAmount],
    ['cell', 'cell', exactAmount],
    ['axis', 'cell', exactAmount],
    ['axis', 'cell', compactAmount],
  ];
  for (const [nameVariant, amountVariant, amount] of candidates) {
    const lines = {
      name: { text: name, variant: nameVariant },
      amount: { text: amount, variant: amountVariant },
    };
    const nameSize = estimateLineSize(lines.name, fontScale);
    const amountSize = estimateLineSize(lines.amount, fontScale);
    const freeWidth = block.width - 2 * BLOCK_PADDING - Math.max(nameSize.width, amountSize.width);
    const freeHeight = block.height - 2 * BLOCK_PADDING - nameSize.height - amountSize.height;
    if (freeWidth >= 0 && freeHeight >= 0) return { ...lines, freeHeight };
  }
  return null;
}
