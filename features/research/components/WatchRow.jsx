import { memo } from 'react';

import { ListRow } from '../../../components/ListRow';
import { SwipeRow } from '../../../components/SwipeRow';
import { SymbolTile } from '../../../components/SymbolTile';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { PriceWithChange } from '../../quotes/components/PriceWithChange';
import { findCompany } from '../companies';
import { useWatchCommands } from '../hooks/useWatchCommands';
import { formatIndustry } from '../industries';

/** A tap opens the company, whose page also offers the menu of the long press. */
export const WatchRow = memo(function WatchRow({ watchItem }) {
  const openScreen = useOpenScreen();
  const { openWatchMenu, removeWatchItem } = useWatchCommands();
  const { symbol, industry } = watchItem;
  return (
    <SwipeRow recordId={`watch-${symbol}`} onDelete={() => removeWatchItem(watchItem)}>
      {(pressableProps) => (
        <ListRow
          testID={`watch-${symbol}`}
          leading={<SymbolTile symbol={symbol} />}
          title={symbol}
          subtitle={findCompany(symbol)?.name ?? formatIndustry(industry)}
          trailing={<PriceWithChange symbol={symbol} />}
          onPress={() => openScreen('Company', { symbol })}
          onLongPress={() => openWatchMenu(watchItem)}
          {...pressableProps}
        />
      )}
    </SwipeRow>
  );
});
