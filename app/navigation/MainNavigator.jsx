import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { memo } from 'react';
import { View } from 'react-native';

import { DrawerContent } from './DrawerContent';
import { TabBar } from './TabBar';
import { Background } from '../../components/screen/Background';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

const SECTION_OPTIONS = {
  headerShown: false,
  freezeOnBlur: true,
  sceneStyle: { backgroundColor: 'transparent' },
};

const DRAWER_STYLE = {
  width: 290,
  borderTopRightRadius: RADII.hero,
  borderBottomRightRadius: RADII.hero,
  overflow: 'hidden',
};

const renderTabBar = (props) => <TabBar state={props.state} navigation={props.navigation} />;
const renderDrawerContent = (props) => (
  <DrawerContent state={props.state} navigation={props.navigation} />
);

/** Every section is a route of one navigator. TabBar groups them into the five tabs. */
const SectionNavigator = memo(function SectionNavigator({ routes }) {
  return (
    <View className="flex-1">
      <Background />
      <Tab.Navigator screenOptions={SECTION_OPTIONS} tabBar={renderTabBar}>
        {routes.map(({ name, getComponent }) => (
          <Tab.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Tab.Navigator>
    </View>
  );
});

export const MainNavigator = memo(function MainNavigator({ routes }) {
  const { colors } = useTheme();
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: DRAWER_STYLE,
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen name="Sections">{() => <SectionNavigator routes={routes} />}</Drawer.Screen>
    </Drawer.Navigator>
  );
});
