import { Pressable } from 'react-native';

import { Icon } from './Icon';

const VARIANTS = {
  card: { tone: 'text', className: 'border border-cardBorder bg-card' },
  primary: { tone: 'onPrimary', className: 'bg-primary' },
  fill: { tone: 'text', className: 'bg-fill' },
  plain: { tone: 'secondary', className: '' },
};

/** `label` is for screen readers. `variant` is a key of VARIANTS. */
export function IconButton({ icon, label, variant = 'card', tone, className = '', ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].className} ${className}`}
      {...props}
    >
      <Icon icon={icon} tone={tone ?? VARIANTS[variant].tone} />
    </Pressable>
  );
}
