import Bubbles from 'lucide-react-native/icons/bubbles';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { PriceStatusBanner } from '../../quotes/components/PriceStatusBanner';
import { usePriceRefresh } from '../../quotes/hooks/usePriceRefresh';
import { formatIndustry } from '../industries';
import { formatGroupCounts, groupByIndustry } from '../industryMap';
import { sortNotes } from '../notes';
import { sortWatchItems } from '../watchlist';
import { IndustryBubbles } from './IndustryBubbles';
import { NoteRow } from './NoteRow';
import { WatchRow } from './WatchRow';

const isNote = (record) => 'id' in record;
const getRecordKey = (record) => (isNote(record) ? `note-${record.id}` : record.symbol);
const renderRecord = (record) =>
  isNote(record) ? <NoteRow note={record} shouldShowSymbol /> : <WatchRow watchItem={record} />;
const renderSectionHeader = ({ group }) => (
  <SectionHeader title={formatIndustry(group.industry)} detail={formatGroupCounts(group)} />
);

function IndustryMap({ groups }) {
  const [selectedIndustry, setSelectedIndustry] = useState(groups[0].industry);
  const group = groups.find(({ industry }) => industry === selectedIndustry) ?? groups[0];
  const symbols = group.watchItems.map(({ symbol }) => symbol);
  usePriceRefresh(symbols);

  const sections = useMemo(() => {
    const items = [...sortNotes(group.notes), ...sortWatchItems(group.watchItems)];
    return [{ key: 'industry', group, items }];
  }, [group]);

  return (
    <SectionedList
      sections={sections}
      renderItem={renderRecord}
      renderSectionHeader={renderSectionHeader}
      getItemKey={getRecordKey}
      // The map leaves room for only a few rows.
      initialNumToRender={5}
      header={
        <View>
          <IndustryBubbles
            groups={groups}
            selectedIndustry={group.industry}
            onSelect={setSelectedIndustry}
          />
          <PriceStatusBanner symbols={symbols} className="pt-3" />
        </View>
      }
    />
  );
}

export function IndustryMapView() {
  const notes = useRecords((records) => records.researchNotes);
  const watchItems = useRecords((records) => records.watchItems);
  const openScreen = useOpenScreen();
  const groups = useMemo(() => groupByIndustry(notes, watchItems), [notes, watchItems]);

  if (groups.length > 0) return <IndustryMap groups={groups} />;
  return (
    <ScrollContent>
      <EmptyState
        icon={Bubbles}
        title={t('research.map.empty.title')}
        message={t('research.map.empty.message')}
        actionLabel={t('research.notes.write')}
        onAction={() => openScreen('NoteEditor')}
      />
    </ScrollContent>
  );
}
