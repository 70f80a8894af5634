import { View } from 'react-native';

import { useTint } from '../../../hooks/useTint';

/** Frames what a form's values add up to. */
export function PreviewPanel({ children }) {
  return (
    <View className="gap-1 rounded-input px-4 py-3" style={useTint('violet')}>
      {children}
    </View>
  );
}
