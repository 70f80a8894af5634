import { BlurView } from 'expo-blur';
import { memo, useCallback, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { findTabOfSection, TABS } from '../../constants/tabs';
import { SHADOWS, TAB_BAR_HEIGHT } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useTabBarOffset } from '../../hooks/useBottomClearance';
import { useHaptics } from '../../hooks/useHaptics';
import { useTint } from '../../hooks/useTint';
import { t } from '../../i18n';

const TabButton = memo(function TabButton({ tab, isSelected, onPress }) {
  const tintStyle = useTint('primary');
  const tone = isSelected ? 'primary' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      className="min-w-11 grow items-center justify-center gap-1 rounded-full active:opacity-60"
      style={isSelected ? tintStyle : undefined}
      onPress={() => onPress(tab)}
    >
      <Icon icon={tab.icon} tone={tone} size={22} strokeWidth={isSelected ? 2.2 : 1.9} />
      <Text variant="axis" weight="semibold" tone={tone}>
        {t(`navigation.${tab.name}`)}
      </Text>
    </Pressable>
  );
});

/** The floating tab bar. A tab reopens the section that it showed last. */
export function TabBar({ state, navigation }) {
  const { colorScheme } = useTheme();
  const bottom = useTabBarOffset();
  const playHaptic = useHaptics();
  const lastSectionsRef = useRef({});
  const sectionName = state.routes[state.index].name;
  const selectedTab = findTabOfSection(sectionName);

  useEffect(() => {
    lastSectionsRef.current[selectedTab.name] = sectionName;
  }, [selectedTab, sectionName]);

  const openTab = useCallback(
    (tab) => {
      playHaptic('selection');
      navigation.navigate(lastSectionsRef.current[tab.name] ?? tab.sections[0].name);
    },
    [navigation, playHaptic],
  );

  return (
    <View
      className="absolute left-3 right-3 rounded-full"
      style={{ bottom, height: TAB_BAR_HEIGHT, boxShadow: SHADOWS.floating }}
    >
      <View className="flex-1 overflow-hidden rounded-full">
        <BlurView intensity={50} tint={colorScheme} style={StyleSheet.absoluteFill} />
        <View
          role="tablist"
          className="flex-1 flex-row rounded-full border border-cardBorder bg-tabBar p-1"
        >
          {TABS.map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={tab === selectedTab}
              onPress={openTab}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
