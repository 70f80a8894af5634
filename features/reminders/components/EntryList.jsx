import { memo, useCallback, useMemo } from 'react';

import { EntryRow } from './EntryRow';
import { ExactAlarmNotice, PermissionBanner } from './NotificationNotices';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwipeRow } from '../../../components/SwipeRow';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { groupEntries } from '../entries';

const getEntryKey = (entry) => entry.key;
const renderSectionHeader = ({ key }) => <SectionHeader title={t(`reminders.sections.${key}`)} />;

// Takes the entry's fields, because the entries themselves are rebuilt each minute.
const SwipeableEntryRow = memo(function SwipeableEntryRow(props) {
  const { kind, record, commands } = props;
  return (
    <SwipeRow recordId={record.id} onDelete={() => commands.removeRecord(kind, record)}>
      {(pressableProps) => (
        <EntryRow testID={`${kind}-${record.id}`} {...props} {...pressableProps} />
      )}
    </SwipeRow>
  );
});

export function EntryList({ entries, commands }) {
  const today = useToday();
  const sections = useMemo(() => groupEntries(entries, today), [entries, today]);

  const renderEntry = useCallback(
    ({ kind, record, day, isOverdue }) => (
      <SwipeableEntryRow {...{ kind, record, day, isOverdue, commands }} />
    ),
    [commands],
  );

  return (
    <SectionedList
      sections={sections}
      getItemKey={getEntryKey}
      renderItem={renderEntry}
      renderSectionHeader={renderSectionHeader}
      header={<PermissionBanner />}
      footer={<ExactAlarmNotice />}
    />
  );
}
