import { memo } from 'react';

import { ListRow } from '../../../components/ListRow';
import { SymbolTile } from '../../../components/SymbolTile';
import { Tag } from '../../../components/Tag';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';

export const CoverageRow = memo(function CoverageRow({ entry }) {
  const { symbol, name, summary } = entry;
  const openScreen = useOpenScreen();
  const isWatched = useRecords(({ watchItems }) =>
    watchItems.some((watchItem) => watchItem.symbol === symbol),
  );
  return (
    <ListRow
      testID={`coverage-${symbol}`}
      leading={<SymbolTile symbol={symbol} />}
      title={name}
      subtitle={`${symbol} · ${summary}`}
      trailing={isWatched && <Tag label={t('coverage.watching')} tone="violet" />}
      hasChevron
      onPress={() => openScreen('Company', { symbol })}
    />
  );
});
