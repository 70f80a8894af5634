import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ScrollContent } from '../../../components/ScrollContent';
import { SearchInput } from '../../../components/SearchInput';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { groupBy } from '../../../utils/collections';
import { findCompany } from '../companies';
import { searchNotes, sortNotes } from '../notes';
import { NoteRow } from './NoteRow';

const CompanyHeader = memo(function CompanyHeader({ symbol }) {
  const openScreen = useOpenScreen();
  if (!symbol) return <SectionHeader title={t('research.notes.noCompany')} />;
  const name = findCompany(symbol)?.name;
  return (
    <SectionHeader
      title={name ?? symbol}
      detail={name && symbol}
      action={
        <IconButton
          icon={ChevronRight}
          variant="plain"
          label={t('research.openCompany', { symbol })}
          className="-mx-2"
          onPress={() => openScreen('Company', { symbol })}
        />
      }
    />
  );
});

const renderSectionHeader = ({ symbol }) => <CompanyHeader symbol={symbol} />;

function NoteList({ notes }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedNotes = useMemo(() => sortNotes(notes), [notes]);

  const sections = useMemo(() => {
    const notesBySymbol = groupBy(searchNotes(sortedNotes, deferredQuery), (note) => note.symbol);
    return [...notesBySymbol].map(([symbol, items]) => ({ key: symbol ?? 'none', symbol, items }));
  }, [sortedNotes, deferredQuery]);

  const renderNote = useCallback(
    (note) => <NoteRow note={note} query={deferredQuery} />,
    [deferredQuery],
  );

  return (
    <SectionedList
      sections={sections}
      renderItem={renderNote}
      renderSectionHeader={renderSectionHeader}
      header={
        <SearchInput label={t('research.notes.search')} value={query} onChangeText={setQuery} />
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('research.notes.noResults.title')}
          message={t('research.notes.noResults.message')}
        />
      }
    />
  );
}

export function NotesView() {
  const notes = useRecords((records) => records.researchNotes);
  const openScreen = useOpenScreen();
  if (notes.length > 0) return <NoteList notes={notes} />;
  return (
    <ScrollContent>
      <EmptyState
        icon={NotebookPen}
        title={t('research.notes.empty.title')}
        message={t('research.notes.empty.message')}
        actionLabel={t('research.notes.write')}
        onAction={() => openScreen('NoteEditor')}
      />
    </ScrollContent>
  );
}
