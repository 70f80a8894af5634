import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';

export function ScreenHeader({ leading, title, caption, actions }) {
  const { top } = useSafeAreaInsets();
  const { isLargeText, isNarrowScreen } = useTheme();
  // The header does not scroll, so its text shrinks instead of wrapping between the buttons.
  const isTight = isLargeText || isNarrowScreen;
  const [regularVariant, tightVariant] = caption ? ['subtitle', 'cell'] : ['title', 'subtitle'];
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2" style={{ paddingTop: top + 8 }}>
      {leading}
      <View className="flex-1 pl-1">
        {Boolean(caption) && (
          <Text variant={isTight ? 'axis' : 'caption'} tone="secondary">
            {caption}
          </Text>
        )}
        {Boolean(title) && (
          <Text role="heading" variant={isTight ? tightVariant : regularVariant} weight="bold">
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
