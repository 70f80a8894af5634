import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { createLinking } from './linking';
import { MainNavigator } from './MainNavigator';
import { SheetHost } from '../../components/overlays/SheetHost';
import { Toast } from '../../components/overlays/Toast';
import { useTheme } from '../../context/ThemeContext';
import { AppLockGate } from '../../features/app-lock/components/AppLockGate';
import { NotificationTapListener } from '../../features/notifications/components/NotificationTapListener';
import { t } from '../../i18n';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };
const OPTIONS_BY_ROUTE_TYPE = { detail: {}, form: { presentation: 'modal' } };
const DOCUMENT_TITLE = { formatter: () => t('common.appName') };

function renderScreenLayout({ children }) {
  return (
    <AppLockGate>
      <SheetHost>
        {children}
        <Toast />
      </SheetHost>
    </AppLockGate>
  );
}

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, primary, text, surface } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, primary, text, card: surface },
    };
  }, [colors, colorScheme]);
}

export function RootNavigator({ routes }) {
  const theme = useNavigationTheme();
  const { sectionRoutes, stackRoutes, linking } = useMemo(() => {
    const sections = routes.filter((route) => route.type === 'section');
    const others = routes.filter((route) => route.type !== 'section');
    return {
      sectionRoutes: sections,
      stackRoutes: others,
      linking: createLinking(sections, others),
    };
  }, [routes]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Main">
          {() => (
            <>
              <MainNavigator routes={sectionRoutes} />
              <NotificationTapListener />
            </>
          )}
        </Stack.Screen>
        {stackRoutes.map(({ name, type, getComponent }) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={OPTIONS_BY_ROUTE_TYPE[type]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
