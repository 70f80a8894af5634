import { useCallback, useMemo } from 'react';

import { ChapterRow } from './ChapterRow';
import { Disclaimer } from './Disclaimer';
import { ProgressCard } from './ProgressCard';
import { RowCard } from '../../../components/RowCard';
import { ScrollContent } from '../../../components/ScrollContent';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { calculateProgress, listChapters } from '../chapters';

/** `onContinue` opens the following section, which is offered once every chapter is read. */
export function ChapterListView({ section, onContinue }) {
  const openScreen = useOpenScreen();
  const readArticleIds = useSetting('readArticleIds');
  const chapters = useMemo(() => listChapters(section), [section]);
  const openChapter = useCallback(
    (chapter) => openScreen('Article', { articleId: chapter.id }),
    [openScreen],
  );

  const { readCount, nextChapter } = calculateProgress(chapters, readArticleIds);
  const suggestion = nextChapter
    ? {
        caption: t(readCount > 0 ? 'learn.continue' : 'learn.start', {
          number: nextChapter.number,
        }),
        title: nextChapter.title,
        onPress: () => openChapter(nextChapter),
      }
    : {
        caption: t(`learn.sections.${section}.finished`),
        title: t(`learn.sections.${section}.next`),
        onPress: onContinue,
      };

  return (
    <ScrollContent>
      <ProgressCard {...suggestion} readCount={readCount} chapterCount={chapters.length} />
      <RowCard>
        {chapters.map((chapter) => (
          <ChapterRow
            key={chapter.id}
            chapter={chapter}
            isRead={readArticleIds.includes(chapter.id)}
            onPress={openChapter}
          />
        ))}
      </RowCard>
      <Disclaimer section={section} />
    </ScrollContent>
  );
}
