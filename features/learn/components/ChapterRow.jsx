import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { calculateReadingMinutes } from '../chapters';

function ChapterTile({ number, isRead }) {
  if (isRead) return <IconTile icon={Check} tone="teal" />;
  return (
    <IconTile>
      <Text variant="cell" weight="bold" tone="violet">
        {number}
      </Text>
    </IconTile>
  );
}

export const ChapterRow = memo(function ChapterRow({ chapter, isRead, onPress }) {
  const { id, number, title, body } = chapter;
  const status = isRead
    ? t('learn.read')
    : t('learn.readingTime', { count: calculateReadingMinutes(body) });
  return (
    <ListRow
      testID={`chapter-${id}`}
      aria-label={t('learn.chapterLabel', { number, title, status })}
      leading={<ChapterTile number={number} isRead={isRead} />}
      title={title}
      subtitle={status}
      hasChevron
      onPress={() => onPress(chapter)}
    />
  );
});
