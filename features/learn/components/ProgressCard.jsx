import { View } from 'react-native';

import { ProminentText } from './ProminentText';
import { HeroCard } from '../../../components/HeroCard';
import { ScalePressable } from '../../../components/ScalePressable';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

/** Offers what to read next. `caption` introduces `title`, and `onPress` opens it. */
export function ProgressCard({ caption, title, readCount, chapterCount, onPress }) {
  return (
    <ScalePressable onPress={onPress}>
      <HeroCard className="gap-1">
        <Text variant="caption" weight="medium" tone="heroSecondary">
          {caption}
        </Text>
        <ProminentText variant="subtitle" tone="white">
          {title}
        </ProminentText>
        <View className="my-1.5 h-1.5 overflow-hidden rounded-full bg-heroDivider">
          <View
            className="h-1.5 rounded-full bg-heroAccent"
            style={{ width: `${(readCount / chapterCount) * 100}%` }}
          />
        </View>
        <Text variant="caption" tone="heroSecondary">
          {t('learn.progress', { readCount, chapterCount })}
        </Text>
      </HeroCard>
    </ScalePressable>
  );
}
