import { View } from 'react-native';

import { Icon } from './Icon';
import { useTint } from '../hooks/useTint';

/** A tinted square that holds `icon`, or `children` such as initials or a date. */
export function IconTile({ icon, tone = 'violet', isLarge = false, children }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${isLarge ? 'min-h-14 min-w-14 rounded-button' : 'min-h-10 min-w-10 rounded-tile'}`}
      style={useTint(tone)}
    >
      {icon ? <Icon icon={icon} tone={tone} /> : children}
    </View>
  );
}
