import { memo } from 'react';

import { Amount } from '../../../components/Amount';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SwipeRow } from '../../../components/SwipeRow';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatRelativeDay } from '../../../utils/dayFormat';
import { convertDateToDay } from '../../../utils/days';
import { VALUE_FORMAT } from '../constants';
import { GROUP_STYLES } from '../groupStyles';

export const AssetRow = memo(function AssetRow({ asset, groupKey, onPress, onDelete }) {
  const today = useToday();
  const updatedDay = convertDateToDay(new Date(asset.updatedAt));
  return (
    <SwipeRow recordId={asset.id} onDelete={() => onDelete(asset)}>
      {(pressableProps) => (
        <ListRow
          testID={`asset-${asset.id}`}
          leading={<IconTile {...GROUP_STYLES[groupKey]} />}
          title={asset.name}
          subtitle={t('assets.row.updated', { day: formatRelativeDay(updatedDay, today) })}
          trailing={
            <Amount
              value={asset.isLiability ? -asset.value : asset.value}
              format={VALUE_FORMAT}
              tone={asset.isLiability ? 'negative' : 'text'}
              isTabular
            />
          }
          onPress={() => onPress(asset)}
          {...pressableProps}
        />
      )}
    </SwipeRow>
  );
});
