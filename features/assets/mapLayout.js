import { hierarchy, treemap, treemapSquarify } from 'd3-hierarchy';

import { TEXT_VARIANTS } from '../../constants/theme';
import { sumAmounts } from '../../utils/money';

export const BLOCK_PADDING = 10;

const BLOCK_GAP = 4;
// A smaller fraction of the area would be narrower than the gap, and so invisible.
const MIN_AREA_FRACTION = 0.025;
// Inter's average character width, as a fraction of the font size. Amounts are bold.
const CHARACTER_WIDTH_RATIOS = { name: 0.6, amount: 0.64 };
const ICON_ROW_HEIGHT = 26;
const SHARE_WIDTH = 48;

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
  const applyLayout = treemap()
    .tile(treemapSquarify.ratio(1))
    .size([width, height])
    .paddingInner(BLOCK_GAP)
    .round(true);
  applyLayout(root);

  return root.children.map(({ data, x0, y0, x1, y1 }) => ({
    group: data.group,
    x: x0,
    y: y0,
    width: x1 - x0,
    height: y1 - y0,
  }));
}

function estimateLineSize({ text, variant }, characterWidthRatio, fontScale) {
  const { size, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  return { width: text.length * size * scale * characterWidthRatio, height: lineHeight * scale };
}

/** Returns null when the lines do not fit `block`. */
function fitLabel(block, name, amount, fontScale) {
  const nameSize = estimateLineSize(name, CHARACTER_WIDTH_RATIOS.name, fontScale);
  const amountSize = estimateLineSize(amount, CHARACTER_WIDTH_RATIOS.amount, fontScale);
  const freeWidth = block.width - 2 * BLOCK_PADDING - Math.max(nameSize.width, amountSize.width);
  const freeHeight = block.height - 2 * BLOCK_PADDING - nameSize.height - amountSize.height;
  if (freeWidth < 0 || freeHeight < 0) return null;
  const hasIconRow = freeHeight >= ICON_ROW_HEIGHT;
  return { name, amount, hasIconRow, hasInlineShare: !hasIconRow && freeWidth >= SHARE_WIDTH };
}

/**
 * Returns the largest label that fits `block` without wrapping, or null when none does. A label with
 * room for the percentage is preferred.
 *
 * @returns `{ name, amount, hasIconRow, hasInlineShare }`; the first two are `{ text, variant }`
 */
export function chooseBlockLabel(block, { name, exactAmount, compactAmount }, fontScale) {
  const candidates = [
    ['cell', 'subtitle', exactAmount],
    ['cell', 'cell', exactAmount],
    ['axis', 'cell', exactAmount],
    ['axis', 'cell', compactAmount],
  ];
  const labels = candidates
    .map(([nameVariant, amountVariant, amount]) =>
      fitLabel(
        block,
        { text: name, variant: nameVariant },
        { text: amount, variant: amountVariant },
        fontScale,
      ),
    )
    .filter(Boolean);
  return labels.find((label) => label.hasIconRow || label.hasInlineShare) ?? labels[0] ?? null;
}
