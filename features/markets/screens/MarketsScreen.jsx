import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { Segments } from '../../../components/Segments';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRouteView } from '../../../hooks/useRouteView';
import { t } from '../../../i18n';
import { Sp500View } from '../components/Sp500View';
import { SuperinvestorsView } from '../components/SuperinvestorsView';
import { TopAssetsView } from '../components/TopAssetsView';

const VIEWS = ['top30', 'sp500', 'superinvestors'];

export function MarketsScreen() {
  const openScreen = useOpenScreen();
  const [view, setView] = useRouteView(VIEWS);
  const labelGroup = useTheme().isNarrowScreen ? 'shortViews' : 'views';
  return (
    <SectionScreen
      actions={
        <IconButton icon={Search} label={t('search.title')} onPress={() => openScreen('Search')} />
      }
    >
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
