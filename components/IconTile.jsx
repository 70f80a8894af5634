import { View } from 'react-native';

import { Icon } from './Icon';
import { useTint } from '../hooks/useTint';

/** A tinted square that holds `icon`, or `children` such as initials or a date. */
export function IconTile({ icon, tone = 'violet', children }) {
  return (
    <View
      aria-hidden
      className="min-h-10 min-w-10 items-center justify-center rounded-tile"
      style={useTint(tone)}
    >
      {icon ? <Icon icon={icon} tone={tone} /> : children}
    </View>
  );
}
