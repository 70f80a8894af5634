import { View } from 'react-native';

import { SectionScreen } from '../../../components/screen/SectionScreen';
import { SearchButton } from '../../../components/SearchButton';
import { Segments } from '../../../components/Segments';
import { useRouteView } from '../../../hooks/useRouteView';
import { t } from '../../../i18n';
import { BookListView } from '../components/BookListView';
import { ChapterListView } from '../components/ChapterListView';

const VIEWS = ['guide', 'accounting', 'books'];

export function LearnScreen() {
  const [view, setView] = useRouteView(VIEWS);
  return (
    <SectionScreen actions={<SearchButton />}>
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
