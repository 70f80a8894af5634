import { memo } from 'react';

import { Amount } from '../../../components/Amount';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SymbolTile } from '../../../components/SymbolTile';
import { useFormatter } from '../../../context/FormatterContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { RESULT_DESCRIBERS } from '../resultDescribers';

export const ResultRow = memo(function ResultRow({ kind, item, query }) {
  const openScreen = useOpenScreen();
  const formatter = useFormatter();
  const today = useToday();
  const taskLists = useRecords((records) => records.taskLists);
  const { icon, tone, title, subtitle, amount, currency, routeName, params } = RESULT_DESCRIBERS[
    kind
  ](item, { formatter, query, taskLists, today });
  return (
    <ListRow
      testID={`result-${kind}`}
      leading={icon ? <IconTile icon={icon} tone={tone} /> : <SymbolTile symbol={item.symbol} />}
      title={title}
      subtitle={subtitle}
      trailing={amount !== undefined && <Amount value={amount} format={{ currency }} isTabular />}
      onPress={() => openScreen(routeName, params)}
    />
  );
});
