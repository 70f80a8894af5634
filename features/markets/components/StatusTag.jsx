import { Tag } from '../../../components/Tag';
import { t } from '../../../i18n';

const STATUS_TONES = { owned: 'violet', watched: 'blue' };

/** `status` is `owned` or `watched`. With `count`, the tag says how many symbols have it. */
export function StatusTag({ status, count }) {
  const label = count
    ? t(`markets.statusCounts.${status}`, { count })
    : t(`markets.statuses.${status}`);
  return <Tag label={label} tone={STATUS_TONES[status]} />;
}
