import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { HERO_GRADIENT, RADII, SHADOWS } from '../constants/theme';

const CARD_STYLE = { boxShadow: SHADOWS.floating, backgroundColor: HERO_GRADIENT[0] };
const GRADIENT_STYLE = [StyleSheet.absoluteFill, { borderRadius: RADII.hero }];

/** Text on it uses the tones `white` and `heroSecondary`. */
export function HeroCard({ className = '', children }) {
  return (
    <View className={`rounded-hero p-5 ${className}`} style={CARD_STYLE}>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={GRADIENT_STYLE}
      />
      {children}
    </View>
  );
}
