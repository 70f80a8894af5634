import Landmark from 'lucide-react-native/icons/landmark';
import { View } from 'react-native';

import { AddButton } from '../../../components/AddButton';
import { EmptyState } from '../../../components/EmptyState';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../context/FormatterContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { AssetList } from '../components/AssetList';
import { IncludePortfolioCard } from '../components/IncludePortfolioCard';
import { NetWorthChartCard } from '../components/NetWorthChartCard';
import { PartialNetWorthNotice } from '../components/PartialNetWorthNotice';
import { LIABILITY_GROUP_KEY, VALUE_FORMAT } from '../constants';
import { useIncludedPriceRefresh } from '../hooks/useIncludedPriceRefresh';
import { useNetWorth } from '../hooks/useNetWorth';

function GroupHeader({ group: { key, subtotal } }) {
  const { formatAmount } = useFormatter();
  const isLiability = key === LIABILITY_GROUP_KEY;
  return (
    <SectionHeader
      title={t(`assets.groups.${key}`)}
      detail={formatAmount(isLiability ? subtotal.neg() : subtotal, VALUE_FORMAT)}
      detailTone={isLiability ? 'negative' : 'secondary'}
    />
  );
}

const renderGroupHeader = (group) => <GroupHeader group={group} />;

function NoAssetsView({ netWorth, onAdd }) {
  const hasSnapshots = useRecords((records) => records.netWorthSnapshots.length > 0);
  return (
    <ScrollContent>
      {hasSnapshots && <NetWorthChartCard netWorth={netWorth} />}
      <IncludePortfolioCard />
      <EmptyState
        icon={Landmark}
        title={t('assets.empty.title')}
        message={t('assets.empty.message')}
        actionLabel={t('assets.empty.action')}
        onAction={onAdd}
      />
    </ScrollContent>
  );
}

export function AssetsScreen() {
  useIncludedPriceRefresh();
  const netWorth = useNetWorth();
  const openScreen = useOpenScreen();
  const openNewAssetForm = () => openScreen('AssetForm');

  return (
    <SectionScreen actions={<AddButton label={t('assets.add')} onPress={openNewAssetForm} />}>
      {netWorth.groups.length === 0 ? (
        <NoAssetsView netWorth={netWorth} onAdd={openNewAssetForm} />
      ) : (
        <AssetList
          groups={netWorth.groups}
          renderSectionHeader={renderGroupHeader}
          header={
            <View className="gap-3">
              <NetWorthChartCard netWorth={netWorth} />
              {netWorth.isPartial && <PartialNetWorthNotice />}
              <IncludePortfolioCard />
            </View>
          }
        />
      )}
    </SectionScreen>
  );
}
