import History from 'lucide-react-native/icons/history';
import { useCallback, useMemo } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useShowToast } from '../../../context/ToastContext';
import { useDispatch, useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { groupBy, sortBy } from '../../../utils/collections';
import { formatDay } from '../../../utils/dayFormat';
import { getMonth } from '../../../utils/days';
import { deletePortfolioSnapshot, restorePortfolioSnapshot } from '../actions';
import { HistoryRow } from '../components/HistoryRow';

const getDate = ({ date }) => date;
const renderMonthHeader = ({ items }) => (
  <SectionHeader title={formatDay(items[0].date, 'monthAndYear')} />
);

/** Newest first. Today's snapshot is left out, because it follows the holdings. */
function groupPastSnapshots(snapshots, today) {
  const pastSnapshots = snapshots.filter(({ date }) => date < today);
  const newestFirst = sortBy(pastSnapshots, getDate).reverse();
  const snapshotsByMonth = groupBy(newestFirst, ({ date }) => getMonth(date));
  return [...snapshotsByMonth].map(([key, items]) => ({ key, items }));
}

export function PortfolioHistoryScreen() {
  const snapshots = useRecords((records) => records.portfolioSnapshots);
  const today = useToday();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const sections = useMemo(() => groupPastSnapshots(snapshots, today), [snapshots, today]);

  const removeSnapshot = useCallback(
    (snapshot) => {
      dispatch(deletePortfolioSnapshot, snapshot.date);
      showToast(t('portfolio.history.deleted'), {
        onUndo: () => dispatch(restorePortfolioSnapshot, snapshot),
      });
    },
    [dispatch, showToast],
  );
  const renderSnapshot = useCallback(
    (snapshot) => <HistoryRow snapshot={snapshot} onDelete={removeSnapshot} />,
    [removeSnapshot],
  );

  return (
    <DetailScreen title={t('portfolio.history.title')}>
      {sections.length > 0 ? (
        <SectionedList
          sections={sections}
          getItemKey={getDate}
          renderItem={renderSnapshot}
          renderSectionHeader={renderMonthHeader}
          header={
            <Text tone="secondary" className="px-1">
              {t('portfolio.history.introduction')}
            </Text>
          }
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={History}
            title={t('portfolio.history.emptyTitle')}
            message={t('portfolio.history.emptyMessage')}
          />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
