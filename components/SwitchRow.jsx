import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ListRow } from './ListRow';
import { SHADOWS } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import { useTransitionStyle } from '../hooks/useTransitionStyle';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  return (
    <View className={`w-[50px] rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-outline'}`}>
      <Animated.View
        style={{
          width: THUMB_SIZE,
          height: THUMB_SIZE,
          borderRadius: THUMB_SIZE / 2,
          backgroundColor: colors.white,
          boxShadow: SHADOWS.raised,
          transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
          ...useTransitionStyle('transform'),
        }}
      />
    </View>
  );
}

/** A ListRow that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      accessory={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
