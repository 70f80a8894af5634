import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTint } from '../hooks/useTint';

export function Tag({ label, tone = 'slate', icon, testID }) {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={useTint(tone)}
    >
      {icon && <Icon icon={icon} tone={tone} size={14} />}
      <Text variant="caption" weight="semibold" tone={tone} className="shrink" testID={testID}>
        {label}
      </Text>
    </View>
  );
}
