import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** `role` is `radio`, `tab` or `button`. An icon-only chip needs an `aria-label`. */
export function Chip({ label, icon, isSelected = false, role = 'radio', ...pressableProps }) {
  const tone = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      className="min-h-11 min-w-11 max-w-full justify-center py-0.5 active:opacity-60"
      {...pressableProps}
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-[20px] py-1.5 ${label ? 'px-3.5' : ''} ${isSelected ? 'bg-primary' : 'bg-fill'}`}
      >
        {icon && <Icon icon={icon} tone={tone} size={18} />}
        {Boolean(label) && (
          <Text variant="caption" weight="semibold" tone={tone} className="shrink">
            {label}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

/** Chooses one of `options`, `[{ value, label?, icon?, accessibilityLabel? }]`, on wrapping lines. */
export function Chips({ label, options, value, onChange, role = 'radio' }) {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row flex-wrap gap-x-2 gap-y-0.5"
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role}
          label={option.label}
          icon={option.icon}
          aria-label={option.accessibilityLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
