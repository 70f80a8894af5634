import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { useWindowDimensions, View } from 'react-native';

import { AddButton } from '../../../components/AddButton';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowCard } from '../../../components/RowCard';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useCardContentWidth } from '../../../hooks/useCardContentWidth';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { AssetTreemap } from '../components/AssetTreemap';
import { OwnedAndOwedStats } from '../components/OwnedAndOwedStats';
import { PartialNetWorthNotice } from '../components/PartialNetWorthNotice';
import { VALUE_FORMAT } from '../constants';
import { GROUP_STYLES } from '../groupStyles';
import { useAssetMap } from '../hooks/useAssetMap';
import { useNetWorth } from '../hooks/useNetWorth';

const MAP_HEIGHT_FRACTION = 0.46;

function GroupRows({ groups, onSelectGroup }) {
  return (
    <RowCard>
      {groups.map(({ key, name, share, subtotal }) => (
        <ListRow
          key={key}
          leading={<IconTile {...GROUP_STYLES[key]} />}
          title={name}
          subtitle={share && t('assets.map.share', { share })}
          trailing={<Amount value={subtotal} format={VALUE_FORMAT} isTabular />}
          hasChevron
          onPress={() => onSelectGroup(key)}
        />
      ))}
    </RowCard>
  );
}

function AssetMap({ netWorth }) {
  const width = useCardContentWidth();
  const height = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const { blocks, unlabelledGroups } = useAssetMap(netWorth, width, height);
  const openScreen = useOpenScreen();
  const openGroup = (groupKey) => openScreen('AssetGroup', { groupKey });

  return (
    <>
      <Card className="gap-3">
        <View>
          <Text role="heading" variant="heading">
            {t('assets.map.title')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t(blocks.length > 0 ? 'assets.map.hint' : 'assets.map.noValues')}
          </Text>
        </View>
        {blocks.length > 0 && (
          <AssetTreemap blocks={blocks} width={width} height={height} onSelectGroup={openGroup} />
        )}
      </Card>
      {unlabelledGroups.length > 0 && (
        <GroupRows groups={unlabelledGroups} onSelectGroup={openGroup} />
      )}
      <Card>
        <StatRow>
          <OwnedAndOwedStats netWorth={netWorth} />
          <Stat label={t('assets.netWorth')}>
            <Amount value={netWorth.total} format={VALUE_FORMAT} variant="heading" />
          </Stat>
        </StatRow>
      </Card>
    </>
  );
}

export function AssetMapScreen() {
  const netWorth = useNetWorth();
  const openScreen = useOpenScreen();
  const openNewAssetForm = () => openScreen('AssetForm');

  return (
    <SectionScreen actions={<AddButton label={t('assets.add')} onPress={openNewAssetForm} />}>
      <ScrollContent>
        {netWorth.isPartial && <PartialNetWorthNotice />}
        {netWorth.groups.length > 0 ? (
          <AssetMap netWorth={netWorth} />
        ) : (
          <EmptyState
            icon={LayoutDashboard}
            title={t('assets.map.emptyTitle')}
            message={t('assets.map.emptyMessage')}
            actionLabel={t('assets.empty.action')}
            onAction={openNewAssetForm}
          />
        )}
      </ScrollContent>
    </SectionScreen>
  );
}
