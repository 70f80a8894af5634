import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '../../../components/EmptyState';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextLink } from '../../../components/TextLink';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { indexEverything, searchEverything } from '../results';
import { ResultRow } from './ResultRow';

const COLLAPSED_RESULT_COUNT = 3;
// After the screen's first paint, and before the keyboard has opened.
const INDEXING_DELAY_MS = 100;

const getResultKey = (item) => item.id ?? item.symbol;
// A price refresh changes no result.
const omitPriceCache = ({ priceCache, ...records }) => records;

function GroupHeader({ section: { kind, matchCount, isExpanded }, onToggle }) {
  const title = t(`search.kinds.${kind}`);
  const label = t(isExpanded ? 'search.backToAll' : 'search.seeAll', { count: matchCount });
  return (
    <SectionHeader
      title={title}
      action={
        matchCount > COLLAPSED_RESULT_COUNT && (
          <TextLink
            label={label}
            aria-label={`${label}, ${title}`}
            onPress={() => onToggle(isExpanded ? null : kind)}
          />
        )
      }
    />
  );
}

function NoResultsState({ query }) {
  const state = query.trim() === '' ? 'start' : 'noResults';
  return (
    <EmptyState
      icon={state === 'start' ? Search : SearchX}
      title={t(`search.${state}.title`)}
      message={t(`search.${state}.message`)}
    />
  );
}

/** Shows the first results of each kind. "See all" shows only that kind, until the query changes. */
export const ResultList = memo(function ResultList({ query }) {
  const records = useRecords(useShallow(omitPriceCache));
  const [expansion, setExpansion] = useState({ kind: null, query });
  const groups = useMemo(() => searchEverything(records, query), [records, query]);

  useEffect(() => {
    const timeoutId = setTimeout(() => indexEverything(records), INDEXING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [records]);

  const sections = useMemo(() => {
    const expandedGroup =
      expansion.query === query &&
      groups.find(
        ({ kind, items }) => kind === expansion.kind && items.length > COLLAPSED_RESULT_COUNT,
      );
    return (expandedGroup ? [expandedGroup] : groups).map(({ kind, items }) => ({
      key: kind,
      kind,
      matchCount: items.length,
      isExpanded: Boolean(expandedGroup),
      items: expandedGroup ? items : items.slice(0, COLLAPSED_RESULT_COUNT),
    }));
  }, [groups, expansion, query]);

  const renderResult = useCallback(
    (item, { kind }) => <ResultRow kind={kind} item={item} query={kind === 'notes' ? query : ''} />,
    [query],
  );

  const renderGroupHeader = useCallback(
    (section) => (
      <GroupHeader section={section} onToggle={(kind) => setExpansion({ kind, query })} />
    ),
    [query],
  );

  return (
    <SectionedList
      // A new list starts at the top.
      key={sections[0]?.isExpanded ? 'expanded' : 'collapsed'}
      sections={sections}
      renderItem={renderResult}
      renderSectionHeader={renderGroupHeader}
      getItemKey={getResultKey}
      ListEmptyComponent={<NoResultsState query={query} />}
    />
  );
});
