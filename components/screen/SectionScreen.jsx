import { useNavigation, useRoute } from '@react-navigation/native';
import Menu from 'lucide-react-native/icons/menu';
import { memo } from 'react';
import { View } from 'react-native';

import { findTabOfSection } from '../../constants/tabs';
import { t } from '../../i18n';
import { IconButton } from '../IconButton';
import { TabStrip } from '../TabStrip';
import { SaveFailureBanner } from './SaveFailureBanner';
import { ScreenHeader } from './ScreenHeader';

const SectionStrip = memo(function SectionStrip({ sections, sectionName }) {
  const navigation = useNavigation();
  const options = sections.map(({ name }) => ({ value: name, label: t(`navigation.${name}`) }));
  return (
    <View className="pb-3">
      <TabStrip options={options} value={sectionName} onChange={navigation.navigate} />
    </View>
  );
});

/** The frame of a screen under the tab bar: header, section strip and the save-failure banner. */
export function SectionScreen({ title, caption, actions, children }) {
  const navigation = useNavigation();
  const sectionName = useRoute().name;
  const tab = findTabOfSection(sectionName);
  return (
    <View className="flex-1">
      <ScreenHeader
        leading={
          <IconButton
            icon={Menu}
            label={t('navigation.openMenu')}
            onPress={() => navigation.openDrawer()}
          />
        }
        title={title ?? t(`navigation.${tab.name}`)}
        caption={caption}
        actions={actions}
      />
      {tab.sections.length > 1 && (
        <SectionStrip sections={tab.sections} sectionName={sectionName} />
      )}
      <SaveFailureBanner />
      {children}
    </View>
  );
}
