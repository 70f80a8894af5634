import { View } from 'react-native';

import { Text } from './Text';

/** A caption above a value. */
export function Stat({ label, labelTone = 'secondary', children }) {
  return (
    <View className="max-w-full grow">
      <Text variant="caption" tone={labelTone}>
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Lays Stats out side by side, and wraps them when their values are long. */
export function StatRow({ children }) {
  return <View className="flex-row flex-wrap gap-x-4 gap-y-2">{children}</View>;
}
