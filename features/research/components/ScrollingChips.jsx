import { ScrollView } from 'react-native';

import { Chips } from '../../../components/Chips';
import { SCREEN_MARGIN } from '../../../constants/theme';

/** Chips on one line that scrolls from edge to edge of the screen. */
export function ScrollingChips(chipsProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_MARGIN }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
    >
      <Chips {...chipsProps} />
    </ScrollView>
  );
}
