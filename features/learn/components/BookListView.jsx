import BookOpen from 'lucide-react-native/icons/book-open';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Disclaimer } from './Disclaimer';
import { IconTile } from '../../../components/IconTile';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { ACCENT_TONES } from '../../../constants/theme';
import { listArticles } from '../../../content/learn';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { groupBy } from '../../../utils/collections';

function BookRow({ book, tone }) {
  const { isLargeText } = useTheme();
  return (
    <View accessible className="flex-row items-start gap-3 px-4 py-3">
      {!isLargeText && <IconTile icon={BookOpen} tone={tone} />}
      <View className="flex-1">
        <Text weight="semibold">{book.title}</Text>
        <Text variant="caption" tone="secondary">
          {book.author}
        </Text>
        <Text className="pt-1.5">{book.body}</Text>
      </View>
    </View>
  );
}

const renderBook = (book, { tone }) => <BookRow book={book} tone={tone} />;
const renderTopicHeader = ({ key }) => <SectionHeader title={t(`learn.bookTopics.${key}`)} />;

function groupBooksByTopic() {
  const books = listArticles().filter((article) => article.section === 'books');
  return [...groupBy(books, (book) => book.topic)].map(([key, items], index) => ({
    key,
    items,
    tone: ACCENT_TONES[index % ACCENT_TONES.length],
  }));
}

export function BookListView() {
  const sections = useMemo(() => groupBooksByTopic(), []);
  return (
    <SectionedList
      sections={sections}
      renderItem={renderBook}
      renderSectionHeader={renderTopicHeader}
      footer={
        <View className="pt-3">
          <Disclaimer section="books" />
        </View>
      }
    />
  );
}
