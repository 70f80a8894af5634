import Big from 'big.js';
import { memo } from 'react';

import { Amount } from '../../../components/Amount';
import { ListRow } from '../../../components/ListRow';
import { SwipeRow } from '../../../components/SwipeRow';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';
import { getChangeTone } from '../../quotes/prices';
import { CHANGE_FORMAT, VALUE_FORMAT } from '../constants';

function SnapshotAmounts({ value, previousValue }) {
  const change = Big(value).minus(previousValue ?? value);
  return (
    <>
      <Amount value={value} format={VALUE_FORMAT} isTabular />
      {!change.eq(0) && (
        <Amount
          value={change}
          format={CHANGE_FORMAT}
          variant="caption"
          weight="regular"
          tone={getChangeTone(change)}
          isTabular
        />
      )}
    </>
  );
}

/** `previousValue` is undefined for the earliest snapshot. Today's row is read-only. */
export const SnapshotRow = memo(function SnapshotRow({
  snapshot,
  previousValue,
  onPress,
  onDelete,
}) {
  const today = useToday();
  const amounts = <SnapshotAmounts value={snapshot.value} previousValue={previousValue} />;

  if (snapshot.date === today) {
    return (
      <ListRow
        title={t('assets.history.today')}
        subtitle={t('assets.history.todayHint')}
        trailing={amounts}
      />
    );
  }
  return (
    <SwipeRow recordId={snapshot.date} onDelete={() => onDelete(snapshot)}>
      {(pressableProps) => (
        <ListRow
          testID={`snapshot-${snapshot.date}`}
          title={formatDay(snapshot.date, 'long')}
          trailing={amounts}
          onPress={() => onPress(snapshot)}
          {...pressableProps}
        />
      )}
    </SwipeRow>
  );
});
