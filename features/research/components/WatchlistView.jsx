import Star from 'lucide-react-native/icons/star';
import { useMemo } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { PriceStatusBanner } from '../../quotes/components/PriceStatusBanner';
import { PriceStatusTag } from '../../quotes/components/PriceStatusTag';
import { usePriceRefresh } from '../../quotes/hooks/usePriceRefresh';
import { sortWatchItems } from '../watchlist';
import { WatchRow } from './WatchRow';

const getSymbol = (watchItem) => watchItem.symbol;
const renderWatchItem = (watchItem) => <WatchRow watchItem={watchItem} />;
const renderSectionHeader = ({ items }) => <WatchlistHeader symbols={items.map(getSymbol)} />;

function WatchlistHeader({ symbols }) {
  // At large sizes the tag leaves no room for the title. Each stale row still gives its own time.
  const { isLargeText } = useTheme();
  return (
    <SectionHeader
      title={t('research.watchlist.title', { count: symbols.length })}
      action={!isLargeText && <PriceStatusTag symbols={symbols} />}
    />
  );
}

function EmptyWatchlist() {
  const openScreen = useOpenScreen();
  return (
    <ScrollContent>
      <EmptyState
        icon={Star}
        title={t('research.watchlist.empty.title')}
        message={t('research.watchlist.empty.message')}
        actionLabel={t('research.watchlist.empty.action')}
        onAction={() => openScreen('WatchItemForm')}
      >
        <Button
          variant="plain"
          isCompact
          label={t('research.watchlist.empty.browse')}
          className="max-w-full"
          onPress={() => openScreen('Coverage')}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export function WatchlistView() {
  const watchItems = useRecords((records) => records.watchItems);
  const symbols = watchItems.map(getSymbol);
  const sections = useMemo(
    () => [{ key: 'watchlist', items: sortWatchItems(watchItems) }],
    [watchItems],
  );
  usePriceRefresh(symbols);

  if (watchItems.length === 0) return <EmptyWatchlist />;
  return (
    <SectionedList
      sections={sections}
      renderItem={renderWatchItem}
      renderSectionHeader={renderSectionHeader}
      getItemKey={getSymbol}
      header={<PriceStatusBanner symbols={symbols} />}
    />
  );
}
