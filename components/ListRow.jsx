import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from '../context/ThemeContext';

const MAX_INLINE_TITLE_LENGTH = 80;

/**
 * A row that grows with its text. `trailing` holds values, and moves below a long or enlarged title.
 * `accessory` stays at the end; it is part of the row's press target, so it is no control.
 */
export function ListRow({
  leading,
  title,
  titleTone,
  subtitle,
  subtitleTone = 'secondary',
  trailing,
  accessory,
  hasChevron = false,
  className = '',
  ...props
}) {
  const isStacked = useTheme().isLargeText || title.length > MAX_INLINE_TITLE_LENGTH;
  const Container = props.onPress ? Pressable : View;
  return (
    <Container
      role={props.onPress ? 'button' : undefined}
      className={`min-h-14 flex-row items-center gap-3 px-4 py-2.5 ${props.onPress ? 'active:bg-fill' : ''} ${className}`}
      {...props}
    >
      {leading}
      <View className="flex-1">
        <Text weight="medium" tone={titleTone}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        )}
        {trailing && isStacked && <View className="items-start pt-1">{trailing}</View>}
      </View>
      {trailing && !isStacked && <View className="max-w-[58%] items-end">{trailing}</View>}
      {accessory}
      {hasChevron && <Icon icon={ChevronRight} tone="secondary" size={18} />}
    </Container>
  );
}
