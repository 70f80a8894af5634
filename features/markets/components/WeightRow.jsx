import { Pressable, View } from 'react-native';

import { Text } from '../../../components/Text';
import { WeightBar } from '../../../components/WeightBar';
import { useTheme } from '../../../context/ThemeContext';

/** A row with a bar under its text. `valueText` is the figure that `fraction`, 0 to 1, draws. */
export function WeightRow({ leading, title, subtitle, tag, valueText, fraction, tone, onPress }) {
  const { isLargeText } = useTheme();
  const Container = onPress ? Pressable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : undefined}
      className={`flex-row items-center gap-3 px-4 py-2.5 ${onPress ? 'active:bg-fill' : ''}`}
      onPress={onPress}
    >
      {leading}
      <View className="flex-1">
        <View className={isLargeText ? 'items-start gap-1' : 'flex-row items-center gap-2'}>
          <Text weight="medium" className={isLargeText ? 'max-w-full' : 'flex-1'}>
            {title}
          </Text>
          {tag}
          <Text weight="semibold" isTabular>
            {valueText}
          </Text>
        </View>
        <Text variant="caption" tone="secondary" className="pb-1.5">
          {subtitle}
        </Text>
        <WeightBar fraction={fraction} tone={tone} />
      </View>
    </Container>
  );
}
