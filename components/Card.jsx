import { View } from 'react-native';

import { SHADOWS } from '../constants/theme';

const CARD_STYLE = { boxShadow: SHADOWS.card };

/** Use `hasPadding={false}` for ListRows, which bring their own. */
export function Card({ hasPadding = true, className = '', ...viewProps }) {
  return (
    <View
      className={`rounded-card border border-cardBorder bg-card ${hasPadding ? 'p-4' : 'overflow-hidden'} ${className}`}
      style={CARD_STYLE}
      {...viewProps}
    />
  );
}
