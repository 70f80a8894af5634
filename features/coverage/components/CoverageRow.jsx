import { memo } from 'react';

import { ListRow } from '../../../components/ListRow';
import { SymbolTile } from '../../../components/SymbolTile';
import { useOpenScreen } from '../../../hooks/useOpenScreen';

export const CoverageRow = memo(function CoverageRow({ entry }) {
  const openScreen = useOpenScreen();
  const { symbol, name, summary } = entry;
  return (
    <ListRow
      testID={`coverage-${symbol}`}
      leading={<SymbolTile symbol={symbol} />}
      title={name}
      subtitle={`${symbol} · ${summary}`}
      hasChevron
      onPress={() => openScreen('Company', { symbol })}
    />
  );
});
