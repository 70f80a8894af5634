import { useCallback } from 'react';

import { AssetRow } from './AssetRow';
import { PortfolioRow } from './PortfolioRow';
import { SectionedList } from '../../../components/SectionedList';
import { useAssetCommands } from '../hooks/useAssetCommands';

/** Lists the `groups` of `calculateNetWorth`. Other props go to SectionedList. */
export function AssetList({ groups, ...listProps }) {
  const { editAsset, removeAsset } = useAssetCommands();

  const renderItem = useCallback(
    (item, group) =>
      item.isPortfolio ? (
        <PortfolioRow value={item.value} isPartial={item.isPartial} />
      ) : (
        <AssetRow asset={item} groupKey={group.key} onPress={editAsset} onDelete={removeAsset} />
      ),
    [editAsset, removeAsset],
  );

  return <SectionedList sections={groups} renderItem={renderItem} {...listProps} />;
}
