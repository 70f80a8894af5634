import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollContent } from '../ScrollContent';
import { Background } from './Background';

/** The frame of a screen that is shown instead of the navigators. */
export function StandaloneScreen({ children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{ paddingTop: top }}>
      <Background />
      <ScrollContent>{children}</ScrollContent>
    </View>
  );
}
