import { FlatList, View } from 'react-native';

import { LIST_WINDOW_PROPS } from './SectionedList';
import { SCREEN_MARGIN } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';

// A card is about three times as tall as a row, so fewer fill the screen.
const CARD_WINDOW_PROPS = { ...LIST_WINDOW_PROPS, initialNumToRender: 5, maxToRenderPerBatch: 3 };

function CardGap() {
  return <View className="h-3" />;
}

/** A virtualised list of separate cards. It takes FlatList's props. */
export function CardList(listProps) {
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      {...CARD_WINDOW_PROPS}
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
