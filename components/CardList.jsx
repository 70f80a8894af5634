import { FlatList, View } from 'react-native';

import { LIST_WINDOW_PROPS } from './SectionedList';
import { SCREEN_MARGIN } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useProgressiveItems } from '../hooks/useIsFirstRender';

// A card is about three times as tall as a row, so fewer fill the screen.
const CARD_WINDOW_PROPS = { ...LIST_WINDOW_PROPS, initialNumToRender: 5, maxToRenderPerBatch: 3 };
const FIRST_PAINT_CARD_COUNT = 2;

function CardGap() {
  return <View className="h-3" />;
}

/** A virtualised list of separate cards. It takes FlatList's props. */
export function CardList({ data, ...listProps }) {
  const renderedData = useProgressiveItems(data, FIRST_PAINT_CARD_COUNT);
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      {...CARD_WINDOW_PROPS}
      data={renderedData}
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
