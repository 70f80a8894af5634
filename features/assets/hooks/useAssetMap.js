import { useServices } from '../../../context/AppContext';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { VALUE_FORMAT } from '../constants';
import { calculateBlocks, chooseBlockLabel } from '../mapLayout';
import { formatOwnedShare } from '../ownedShare';

/**
 * Returns the map's `blocks`, each with its `label` or null, and the `unlabelledGroups`. Each group
 * gains the texts `name`, `exactAmount`, `compactAmount` and `share`.
 */
export function useAssetMap({ groups, owned }, width, height) {
  const { formatAmount, formatPercent } = useFormatter();
  const fontScale = useServices().display.getFontScale();

  const describedGroups = groups.map((group) => ({
    ...group,
    name: t(`assets.groups.${group.key}`),
    exactAmount: formatAmount(group.subtotal, VALUE_FORMAT),
    compactAmount: formatAmount(group.subtotal, { style: 'compact' }),
    share: formatOwnedShare(group, owned, formatPercent),
  }));
  const blocks = calculateBlocks(describedGroups, width, height).map((block) => ({
    ...block,
    label: chooseBlockLabel(block, block.group, fontScale),
  }));
  const hasLabel = (group) => blocks.some((block) => block.group === group && block.label);
  return { blocks, unlabelledGroups: describedGroups.filter((group) => !hasLabel(group)) };
}
