import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { HERO_GRADIENT } from '../constants/theme';
import { useTint } from '../hooks/useTint';

const CORE_STYLE = {
  width: 64,
  height: 64,
  borderRadius: 32,
  alignItems: 'center',
  justifyContent: 'center',
};

/** Says what a screen is for and offers the first action. `children` are further actions. */
export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  actionIcon = Plus,
  onAction,
  children,
}) {
  const tintStyle = useTint('violet');
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="mb-3 h-32 w-32 items-center justify-center rounded-full" style={tintStyle}>
        <View className="h-24 w-24 items-center justify-center rounded-full" style={tintStyle}>
          <LinearGradient colors={HERO_GRADIENT} style={CORE_STYLE}>
            <Icon icon={icon} tone="white" size={28} />
          </LinearGradient>
        </View>
      </View>
      <Text role="heading" variant="subtitle" className="max-w-full text-center">
        {title}
      </Text>
      <Text tone="secondary" className="max-w-full text-center">
        {message}
      </Text>
      {onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          className="mt-3 max-w-full"
          onPress={onAction}
        />
      )}
      {children}
    </View>
  );
}
