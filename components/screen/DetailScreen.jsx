import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { BackButton } from './BackButton';
import { Background } from './Background';
import { SaveFailureBanner } from './SaveFailureBanner';
import { ScreenHeader } from './ScreenHeader';

/** The frame of a pushed screen. `title` is short and fixed: put user text in the scrolling body. */
export function DetailScreen({ title, actions, children }) {
  const navigation = useNavigation();
  return (
    <View className="flex-1">
      <Background />
      <ScreenHeader
        leading={<BackButton onPress={() => navigation.goBack()} />}
        title={title}
        actions={actions}
      />
      <SaveFailureBanner />
      {children}
    </View>
  );
}
