import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { findTabOfSection } from '../constants/tabs';

/** Returns `openScreen(routeName, params)`, which reaches any route from any screen. */
export function useOpenScreen() {
  const navigation = useNavigation();
  return useCallback(
    (routeName, params) => {
      if (findTabOfSection(routeName)) {
        const target = { screen: 'Sections', params: { screen: routeName, params } };
        navigation.navigate('Main', target, { pop: true });
      } else {
        navigation.navigate(routeName, params);
      }
    },
    [navigation],
  );
}
