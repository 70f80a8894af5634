import BookOpen from 'lucide-react-native/icons/book-open';

import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { findChapter } from '../chapters';
import { ChapterReader } from '../components/ChapterReader';

export function ArticleScreen({ route }) {
  const openScreen = useOpenScreen();
  const chapter = findChapter(route.params.articleId);
  // The key resets the scroll position when a link changes the parameter of an open screen.
  if (chapter) return <ChapterReader key={chapter.id} chapter={chapter} />;

  return (
    <DetailScreen>
      <ScrollContent>
        <EmptyState
          icon={BookOpen}
          title={t('learn.missing.title')}
          message={t('learn.missing.message')}
          actionLabel={t('learn.missing.action')}
          actionIcon={BookOpen}
          onAction={() => openScreen('Learn')}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
