import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { useServices } from '../../../context/AppContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

export function PortfolioFooter({ hasLivePrices }) {
  const { sourceName } = useServices().quoteService;
  const openScreen = useOpenScreen();
  return (
    <View className="pt-2">
      <TextLink
        label={t('portfolio.history.open')}
        onPress={() => openScreen('PortfolioHistory')}
      />
      {hasLivePrices && Boolean(sourceName) && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t('portfolio.holdings.source', { source: sourceName })}
        </Text>
      )}
    </View>
  );
}
