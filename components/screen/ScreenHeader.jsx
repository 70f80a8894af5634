import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../Text';

export function ScreenHeader({ leading, title, caption, actions }) {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2" style={{ paddingTop: top + 8 }}>
      {leading}
      <View className="flex-1 pl-1">
        {Boolean(caption) && (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        )}
        {Boolean(title) && (
          <Text role="heading" variant={caption ? 'subtitle' : 'title'}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
