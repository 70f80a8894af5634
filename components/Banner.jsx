import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useTheme } from '../context/ThemeContext';

export function Banner({ icon = TriangleAlert, title, message, actionLabel, onAction, testID }) {
  const { isLargeText } = useTheme();
  return (
    <View
      role="alert"
      testID={testID}
      className={`gap-x-3 rounded-button bg-banner px-4 ${isLargeText ? 'items-start' : 'flex-row items-center'}`}
    >
      <View className={`flex-row gap-3 py-3 ${isLargeText ? 'self-stretch' : 'flex-1'}`}>
        <Icon icon={icon} tone="warning" />
        <View className="flex-1">
          <Text variant="caption" weight="semibold">
            {title}
          </Text>
          {Boolean(message) && (
            <Text variant="caption" tone="secondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {onAction && <TextLink label={actionLabel} tone="warning" onPress={onAction} />}
    </View>
  );
}
