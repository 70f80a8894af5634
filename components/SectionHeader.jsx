import { View } from 'react-native';

import { Text } from './Text';

/** A heading above a card. `detail` is text at the end, and `action` a control after it. */
export function SectionHeader({ title, detail, detailTone = 'secondary', action }) {
  return (
    <View className="min-h-12 flex-row items-center gap-1 px-1 pt-1">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 py-1.5">
        <Text role="heading" variant="heading" className="max-w-full">
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" tone={detailTone} className="max-w-full">
            {detail}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}
