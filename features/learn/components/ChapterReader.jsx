import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { ArticleMarkdown } from './ArticleMarkdown';
import { Disclaimer } from './Disclaimer';
import { ProminentText } from './ProminentText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useIsFirstRender } from '../../../hooks/useIsFirstRender';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { calculateReadingMinutes, findNextChapter, splitOpening } from '../chapters';
import { useReadStatus } from '../hooks/useReadStatus';

const SCROLL_EVENT_INTERVAL_MS = 100;

const describeChapter = ({ section, number }) =>
  t('learn.position', { section: t(`learn.sections.${section}.name`), number });

function NextChapterCard({ chapterId, onLeave }) {
  const navigation = useNavigation();
  const openScreen = useOpenScreen();
  const nextChapter = findNextChapter(chapterId);

  function openNext() {
    onLeave();
    // Replacing keeps Back one step from the list, however many chapters are read in a row.
    if (nextChapter) navigation.replace('Article', { articleId: nextChapter.id });
    else openScreen('Learn', { view: 'books' });
  }

  return (
    <Card className="mt-3 gap-1">
      <Text variant="caption" tone="secondary">
        {nextChapter ? describeChapter(nextChapter) : t('learn.lastChapter')}
      </Text>
      <Text variant="heading">{nextChapter?.title ?? t('learn.sections.accounting.next')}</Text>
      <Button
        label={t(nextChapter ? 'learn.nextChapter' : 'learn.seeBooks')}
        className="mt-3"
        onPress={openNext}
      />
    </Card>
  );
}

export function ChapterReader({ chapter }) {
  const { isRead, setIsRead, handleFooterLayout, handleScroll } = useReadStatus(chapter.id);
  const { opening, remainder } = splitOpening(chapter.body);
  // False for the first paint, which then has only one screenful of text to parse and lay out.
  const isRemainderRendered = !useIsFirstRender();
  const readingTime = t('learn.readingTime', { count: calculateReadingMinutes(chapter.body) });

  return (
    <DetailScreen
      actions={
        <Button
          label={t(isRead ? 'learn.read' : 'learn.markRead')}
          aria-label={isRead ? t('learn.markUnread') : undefined}
          icon={isRead ? Check : undefined}
          variant="tinted"
          isCompact
          className="shrink"
          onPress={() => setIsRead(!isRead)}
        />
      }
    >
      <ScrollContent
        testID="article-scroll"
        className="mx-1 gap-4"
        showsVerticalScrollIndicator
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={handleScroll}
      >
        <View className="gap-1.5 pt-2">
          <Text variant="caption" weight="semibold" tone="primary">
            {describeChapter(chapter)} · {readingTime}
          </Text>
          <ProminentText role="heading" variant="title">
            {chapter.title}
          </ProminentText>
        </View>
        <ArticleMarkdown markdown={opening} />
        {isRemainderRendered && (
          <>
            <ArticleMarkdown markdown={remainder} />
            <View testID="article-footer" className="gap-3" onLayout={handleFooterLayout}>
              <NextChapterCard chapterId={chapter.id} onLeave={() => setIsRead(true)} />
              <Disclaimer section={chapter.section} />
            </View>
          </>
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
