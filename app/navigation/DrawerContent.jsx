import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { TABS } from '../../constants/tabs';
import { useTint } from '../../hooks/useTint';
import { t } from '../../i18n';

const DrawerItem = memo(function DrawerItem({ section, isSelected, onPress }) {
  const tintStyle = useTint('primary');
  return (
    <Pressable
      role="link"
      aria-current={isSelected ? 'page' : undefined}
      className="min-h-11 flex-row items-center gap-3 rounded-input px-3 py-1 active:opacity-60"
      style={isSelected ? tintStyle : undefined}
      onPress={() => onPress(section.name)}
    >
      <Icon icon={section.icon} tone="primary" />
      <Text
        weight={isSelected ? 'semibold' : 'medium'}
        tone={isSelected ? 'primary' : 'text'}
        className="flex-1"
      >
        {t(`navigation.${section.name}`)}
      </Text>
    </Pressable>
  );
});

const DrawerMenu = memo(function DrawerMenu({ sectionName, onSelect }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}>
      <View className="flex-row items-center gap-3 px-6 pb-1">
        <Logo />
        <View className="flex-1">
          <Text variant="subtitle">{t('common.appName')}</Text>
          <Text variant="caption" tone="secondary">
            {t('common.tagline')}
          </Text>
        </View>
      </View>
      {TABS.map((tab) => (
        <View key={tab.name} className="px-3 pt-3">
          {tab.sections.length > 1 && (
            <Text variant="axis" weight="semibold" tone="secondary" className="px-3 pb-1 uppercase">
              {t(`navigation.${tab.name}`)}
            </Text>
          )}
          {tab.sections.map((section) => (
            <DrawerItem
              key={section.name}
              section={section}
              isSelected={section.name === sectionName}
              onPress={onSelect}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
});

export function DrawerContent({ state, navigation }) {
  // Deferred, so that the closed drawer delays neither start-up nor a change of section.
  const focusedName = getFocusedRouteNameFromRoute(state.routes[0]) ?? TABS[0].sections[0].name;
  const sectionName = useDeferredValue(focusedName, null);

  const openSection = useCallback(
    (name) => {
      navigation.navigate('Sections', { screen: name });
      navigation.closeDrawer();
    },
    [navigation],
  );

  return sectionName && <DrawerMenu sectionName={sectionName} onSelect={openSection} />;
}
