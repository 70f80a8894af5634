import { View } from 'react-native';

import { SectionScreen } from '../../../components/screen/SectionScreen';
import { SearchButton } from '../../../components/SearchButton';
import { Segments } from '../../../components/Segments';
import { useTheme } from '../../../context/ThemeContext';
import { useRouteView } from '../../../hooks/useRouteView';
import { t } from '../../../i18n';
import { Sp500View } from '../components/Sp500View';
import { SuperinvestorsView } from '../components/SuperinvestorsView';
import { TopAssetsView } from '../components/TopAssetsView';

const VIEWS = ['top30', 'sp500', 'superinvestors'];

export function MarketsScreen() {
  const [view, setView] = useRouteView(VIEWS);
  const labelGroup = useTheme().isNarrowScreen ? 'shortViews' : 'views';
  return (
    <SectionScreen actions={<SearchButton />}>
      <View className="px-4 pb-3">
        <Segments
          label={t('markets.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`markets.${labelGroup}.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'top30' && <TopAssetsView />}
      {view === 'sp500' && <Sp500View />}
      {view === 'superinvestors' && <SuperinvestorsView />}
    </SectionScreen>
  );
}
