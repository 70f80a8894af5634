import { View } from 'react-native';

import { AddButton } from '../../../components/AddButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { Segments } from '../../../components/Segments';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRouteView } from '../../../hooks/useRouteView';
import { t } from '../../../i18n';
import { IndustryMapView } from '../components/IndustryMapView';
import { NotesView } from '../components/NotesView';
import { WatchlistView } from '../components/WatchlistView';

const VIEWS = ['notes', 'watchlist', 'map'];

export function ResearchScreen() {
  const openScreen = useOpenScreen();
  const [view, setView] = useRouteView(VIEWS);
  const isWatchlist = view === 'watchlist';
  return (
    <SectionScreen
      actions={
        <AddButton
          label={t(isWatchlist ? 'research.watchlist.add' : 'research.notes.add')}
          onPress={() => openScreen(isWatchlist ? 'WatchItemForm' : 'NoteEditor')}
        />
      }
    >
      <View className="px-4 pb-3">
        <Segments
          label={t('research.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`research.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'notes' && <NotesView />}
      {view === 'watchlist' && <WatchlistView />}
      {view === 'map' && <IndustryMapView />}
    </SectionScreen>
  );
}
