import { ActivityIndicator, View } from 'react-native';

import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useTheme } from '../context/ThemeContext';
import { useTint } from '../hooks/useTint';

const VARIANTS = {
  primary: { tone: 'onPrimary', fill: 'primary' },
  hero: { tone: 'heroAction', fill: 'white' },
  tinted: { tone: 'primary' },
  destructive: { tone: 'negative' },
  plain: { tone: 'primary', fill: 'transparent' },
};

/** `variant` is a key of VARIANTS. While `isBusy`, it shows a spinner and ignores presses. */
export function Button({ label, icon, variant = 'primary', isCompact, isBusy = false, ...props }) {
  const { colors } = useTheme();
  const { tone, fill } = VARIANTS[variant];
  const tintStyle = useTint(tone);
  return (
    <ScalePressable aria-busy={isBusy} disabled={isBusy} {...props}>
      <View
        className={`flex-row items-center justify-center gap-2 rounded-button py-2 ${isCompact ? 'min-h-11 px-4' : 'min-h-13 px-6'}`}
        style={fill ? { backgroundColor: colors[fill] ?? fill } : tintStyle}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {icon && !isBusy && <Icon icon={icon} tone={tone} size={18} strokeWidth={2.2} />}
        <Text
          variant={isCompact ? 'body' : 'heading'}
          weight="semibold"
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}
