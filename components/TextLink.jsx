import { Pressable } from 'react-native';

import { Text } from './Text';

export function TextLink({ label, tone = 'primary', className = '', ...pressableProps }) {
  return (
    <Pressable
      role="button"
      className={`min-h-11 min-w-11 items-center justify-center active:opacity-60 ${className}`}
      {...pressableProps}
    >
      <Text variant="caption" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}
