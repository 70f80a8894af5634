import { memo, useCallback, useMemo } from 'react';

import { SourceFooter, SourceLine } from './SourceNotes';
import { WeightRow } from './WeightRow';
import { IconTile } from '../../../components/IconTile';
import { SectionedList } from '../../../components/SectionedList';
import { Text } from '../../../components/Text';
import { hasTicker, listTopAssets } from '../../../content/markets';
import { useFormatter } from '../../../context/FormatterContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

const KIND_TONES = { company: 'violet', fund: 'teal', metal: 'amber', crypto: 'rose' };
const MARKET_CAP_FORMAT = { currency: 'USD', style: 'compact', isPublic: true };

const getRank = (asset) => asset.rank;

const TopAssetRow = memo(function TopAssetRow({ asset, maxMarketCap }) {
  const { formatAmount } = useFormatter();
  const openScreen = useOpenScreen();
  const tone = KIND_TONES[asset.kind];
  const category = asset.country ?? t(`markets.top30.kinds.${asset.kind}`);
  return (
    <WeightRow
      leading={
        <IconTile tone={tone}>
          <Text variant="cell" weight="bold" tone={tone}>
            {asset.rank}
          </Text>
        </IconTile>
      }
      title={asset.name}
      subtitle={hasTicker(asset) ? `${asset.symbol} · ${category}` : category}
      valueText={formatAmount(asset.marketCap, MARKET_CAP_FORMAT)}
      fraction={asset.marketCap / maxMarketCap}
      tone={tone}
      onPress={hasTicker(asset) ? () => openScreen('Company', { symbol: asset.symbol }) : undefined}
    />
  );
});

export function TopAssetsView() {
  const assets = listTopAssets();
  const sections = useMemo(() => [{ key: 'assets', items: assets }], [assets]);
  const renderAsset = useCallback(
    (asset) => <TopAssetRow asset={asset} maxMarketCap={assets[0].marketCap} />,
    [assets],
  );
  return (
    <SectionedList
      sections={sections}
      renderItem={renderAsset}
      getItemKey={getRank}
      header={<SourceLine tableName="top30" />}
      footer={<SourceFooter caveat={t('markets.top30.caveat')} />}
    />
  );
}
