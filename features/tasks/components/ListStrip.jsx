import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../../components/Chips';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { formatChipLabel } from '../listAppearance';

// How much of the preceding chips stays visible beside the selected one.
const LEADING_WIDTH = 96;

function scrollToChip(scrollView, chipX = 0) {
  scrollView.scrollTo({ x: Math.max(0, chipX - LEADING_WIDTH) });
}

export function ListStrip({ lists, selectedListId, onSelect }) {
  const openScreen = useOpenScreen();
  const scrollViewRef = useRef(null);
  const chipOffsetsRef = useRef(new Map());

  useEffect(() => {
    scrollToChip(scrollViewRef.current, chipOffsetsRef.current.get(selectedListId));
  }, [selectedListId]);

  function recordChipOffset(listId, chipX) {
    chipOffsetsRef.current.set(listId, chipX);
    if (listId === selectedListId) scrollToChip(scrollViewRef.current, chipX);
  }

  return (
    <View className="pb-2.5">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View role="tablist" aria-label={t('tasks.lists.label')} className="flex-row gap-2 pl-4">
          {lists.map((list) => (
            <Chip
              key={list.id}
              role="tab"
              label={formatChipLabel(list)}
              isSelected={list.id === selectedListId}
              onLayout={({ nativeEvent }) => recordChipOffset(list.id, nativeEvent.layout.x)}
              onPress={() => onSelect(list.id)}
            />
          ))}
        </View>
        <View className="pl-2 pr-4">
          <Chip
            role="button"
            icon={Plus}
            label={t('tasks.lists.new')}
            onPress={() => openScreen('TaskListForm')}
          />
        </View>
      </ScrollView>
    </View>
  );
}
