import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';

/** A row that opens a setting and shows its current `value`. */
export function SettingRow({ icon, tone, value, ...rowProps }) {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={value ? <Text tone="secondary">{value}</Text> : null}
      hasChevron
      {...rowProps}
    />
  );
}
