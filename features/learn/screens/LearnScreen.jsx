import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { Segments } from '../../../components/Segments';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRouteView } from '../../../hooks/useRouteView';
import { t } from '../../../i18n';
import { BookListView } from '../components/BookListView';
import { ChapterListView } from '../components/ChapterListView';

const VIEWS = ['guide', 'accounting', 'books'];

export function LearnScreen() {
  const openScreen = useOpenScreen();
  const [view, setView] = useRouteView(VIEWS);
  return (
    <SectionScreen
      actions={
        <IconButton icon={Search} label={t('search.title')} onPress={() => openScreen('Search')} />
      }
    >
      <View className="px-4 pb-3">
        <Segments
          label={t('learn.viewsLabel')}
          options={VIEWS.map((value) => ({ value, label: t(`learn.sections.${value}.name`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'guide' && (
        <ChapterListView section="guide" onContinue={() => setView('accounting')} />
      )}
      {view === 'accounting' && (
        <ChapterListView section="accounting" onContinue={() => setView('books')} />
      )}
      {view === 'books' && <BookListView />}
    </SectionScreen>
  );
}
