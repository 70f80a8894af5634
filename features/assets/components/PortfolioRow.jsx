import ChartPie from 'lucide-react-native/icons/chart-pie';

import { Amount } from '../../../components/Amount';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { VALUE_FORMAT } from '../constants';
import { GROUP_STYLES } from '../groupStyles';

/** The read-only row that "Include my portfolio" adds. */
export function PortfolioRow({ value, isPartial }) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      leading={<IconTile icon={ChartPie} tone={GROUP_STYLES.investment.tone} />}
      title={t('assets.portfolio.name')}
      subtitle={t(isPartial ? 'assets.partial.label' : 'assets.portfolio.source')}
      subtitleTone={isPartial ? 'warning' : 'secondary'}
      trailing={<Amount value={value} format={VALUE_FORMAT} isTabular />}
      hasChevron
      onPress={() => openScreen('Portfolio')}
    />
  );
}
