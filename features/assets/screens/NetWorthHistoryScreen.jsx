import History from 'lucide-react-native/icons/history';
import { useCallback, useMemo } from 'react';

import { AddButton } from '../../../components/AddButton';
import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { groupBy, sortBy } from '../../../utils/collections';
import { splitDay } from '../../../utils/days';
import { SnapshotRow } from '../components/SnapshotRow';
import { useAssetCommands } from '../hooks/useAssetCommands';
import { useNetWorth, useNetWorthHistory } from '../hooks/useNetWorth';

const getRowKey = ({ snapshot }) => snapshot.date;
const renderYearHeader = ({ key }) => <SectionHeader title={String(key)} />;

/** Returns one section a year, newest first. */
function groupRowsByYear(history) {
  const snapshots = sortBy(history, ({ date }) => date).reverse();
  const rows = snapshots.map((snapshot, index) => ({
    snapshot,
    previousValue: snapshots[index + 1]?.value,
  }));
  const rowsByYear = groupBy(rows, ({ snapshot }) => splitDay(snapshot.date).year);
  return [...rowsByYear].map(([key, items]) => ({ key, items }));
}

export function NetWorthHistoryScreen() {
  const history = useNetWorthHistory(useNetWorth());
  const sections = useMemo(() => groupRowsByYear(history), [history]);
  const today = useToday();
  const openScreen = useOpenScreen();
  const { editSnapshot, removeSnapshot } = useAssetCommands();
  const openNewSnapshotForm = () => openScreen('NetWorthSnapshotForm');
  const hasPastSnapshots = history.some(({ date }) => date < today);

  const renderRow = useCallback(
    (row) => <SnapshotRow {...row} onPress={editSnapshot} onDelete={removeSnapshot} />,
    [editSnapshot, removeSnapshot],
  );

  return (
    <DetailScreen
      title={t('assets.history.title')}
      actions={<AddButton label={t('assets.history.add')} onPress={openNewSnapshotForm} />}
    >
      <SectionedList
        sections={sections}
        getItemKey={getRowKey}
        renderItem={renderRow}
        renderSectionHeader={renderYearHeader}
        footer={
          hasPastSnapshots ? null : (
            <EmptyState
              icon={History}
              title={t('assets.history.emptyTitle')}
              message={t('assets.history.emptyMessage')}
              actionLabel={t('assets.history.emptyAction')}
              onAction={openNewSnapshotForm}
            />
          )
        }
      />
    </DetailScreen>
  );
}
