import { View } from 'react-native';

/** The line between two ListRows. */
export function Divider() {
  return <View className="mx-4 h-[1px] bg-divider" />;
}
