import Activity from 'lucide-react-native/icons/activity';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unplug from 'lucide-react-native/icons/unplug';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { RowCard } from '../../../components/RowCard';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useServices } from '../../../context/AppContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { ApiKeyRow } from '../components/ApiKeyRow';
import { ConnectionTest } from '../components/ConnectionTest';

function SourceCard({ sourceName }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={Activity} tone="teal" />
        <View className="flex-1">
          <Text variant="caption" tone="secondary">
            {t('quotes.settings.source')}
          </Text>
          <Text variant="heading">{sourceName}</Text>
        </View>
      </View>
      <Text variant="caption" tone="secondary">
        {t('quotes.settings.sourceNote')}
      </Text>
    </Card>
  );
}

function PrivacySection() {
  return (
    <View>
      <SectionHeader title={t('quotes.settings.privacyTitle')} />
      <RowCard>
        <ListRow
          leading={<IconTile icon={Send} tone="blue" />}
          title={t('quotes.settings.sent')}
          subtitle={t('quotes.settings.sentNote')}
        />
        <ListRow
          leading={<IconTile icon={ShieldCheck} />}
          title={t('quotes.settings.kept')}
          subtitle={t('quotes.settings.keptNote')}
        />
      </RowCard>
    </View>
  );
}

export function LivePricesScreen() {
  const { isConfigured, sourceName } = useServices().quoteService;
  const openScreen = useOpenScreen();
  return (
    <DetailScreen title={t('quotes.settings.title')}>
      {isConfigured ? (
        <ScrollContent className="gap-3 pt-1">
          <SourceCard sourceName={sourceName} />
          <RowCard>
            <ApiKeyRow />
          </RowCard>
          <ConnectionTest />
          <PrivacySection />
        </ScrollContent>
      ) : (
        <ScrollContent>
          <EmptyState
            icon={Unplug}
            title={t('quotes.settings.notSetUpTitle')}
            message={t('quotes.settings.notSetUpMessage')}
            actionLabel={t('quotes.settings.openPortfolio')}
            actionIcon={ChartLine}
            onAction={() => openScreen('Portfolio')}
          />
        </ScrollContent>
      )}
    </DetailScreen>
  );
}
