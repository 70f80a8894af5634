import { useMemo } from 'react';

import { AddButton } from '../../../components/AddButton';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { AssetList } from '../components/AssetList';
import { VALUE_FORMAT } from '../constants';
import { GROUP_STYLES } from '../groupStyles';
import { useNetWorth } from '../hooks/useNetWorth';
import { formatOwnedShare } from '../ownedShare';

function SubtotalCard({ group, owned }) {
  const share = formatOwnedShare(group, owned, useFormatter().formatPercent);
  return (
    <Card className="mt-1">
      <Text variant="caption" tone="secondary">
        {t('assets.group.total', { count: group.items.length })}
      </Text>
      <Amount value={group.subtotal} format={VALUE_FORMAT} variant="figure" />
      {share && (
        <Text variant="caption" tone="secondary">
          {t('assets.map.share', { share })}
        </Text>
      )}
    </Card>
  );
}

/** Params: `groupKey`, a category or LIABILITY_GROUP_KEY. */
export function AssetGroupScreen({ route: { params } }) {
  const { groupKey } = params;
  const { groups, owned } = useNetWorth();
  const matchingGroups = useMemo(
    () => groups.filter(({ key }) => key === groupKey),
    [groups, groupKey],
  );
  const openScreen = useOpenScreen();
  const openNewAssetForm = () => openScreen('AssetForm', { groupKey });

  return (
    <DetailScreen
      title={t(`assets.groups.${groupKey}`)}
      actions={<AddButton label={t('assets.add')} onPress={openNewAssetForm} />}
    >
      {matchingGroups.length > 0 ? (
        <AssetList
          groups={matchingGroups}
          header={<SubtotalCard group={matchingGroups[0]} owned={owned} />}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={GROUP_STYLES[groupKey].icon}
            title={t('assets.group.emptyTitle')}
            message={t('assets.group.emptyMessage')}
            actionLabel={t('common.add')}
            onAction={openNewAssetForm}
          />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
