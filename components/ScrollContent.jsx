import { ScrollView, View } from 'react-native';

import { useBottomClearance } from '../hooks/useBottomClearance';

/** The scrolling body of a screen with a bounded amount of content. */
export function ScrollContent({ className = 'gap-3', children, ...scrollViewProps }) {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...scrollViewProps}
    >
      <View className={`grow px-4 ${className}`}>{children}</View>
    </ScrollView>
  );
}
