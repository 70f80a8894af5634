import { View } from 'react-native';

import { Text } from '../Text';

/** A label above a control, and its error or `hint` below. */
export function FieldFrame({ label, hint, errorMessage, children }) {
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="medium" tone="secondary">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" weight="medium" tone="negative">
          {errorMessage}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/** The classes of the filled box around an input. */
export function getFieldBoxClasses({ hasError, isActive }) {
  const idleBorder = isActive ? 'border-primary' : 'border-transparent';
  return `min-h-13 flex-row items-center gap-2 rounded-input border-[1.5px] bg-fill px-3.5 ${hasError ? 'border-negative' : idleBorder}`;
}
