import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SymbolTile } from '../../../components/SymbolTile';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';

function WatchedMark() {
  return (
    <View role="img" aria-label={t('coverage.watched')}>
      <Icon icon={Star} tone="primary" size={18} />
    </View>
  );
}

export const CoverageRow = memo(function CoverageRow({ entry }) {
  const { symbol, name, summary } = entry;
  const openScreen = useOpenScreen();
  const { isLargeText } = useTheme();
  const isWatched = useRecords(({ watchItems }) =>
    watchItems.some((watchItem) => watchItem.symbol === symbol),
  );
  return (
    <ListRow
      testID={`coverage-${symbol}`}
      leading={!isLargeText && <SymbolTile symbol={symbol} />}
      title={name}
      subtitle={`${symbol} · ${summary}`}
      accessory={isWatched && <WatchedMark />}
      hasChevron
      onPress={() => openScreen('Company', { symbol })}
    />
  );
});
