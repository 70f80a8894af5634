import { View } from 'react-native';

import { AddButton } from '../../../components/AddButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { Segments } from '../../../components/Segments';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRouteView } from '../../../hooks/useRouteView';
import { t } from '../../../i18n';
import { BillListView } from '../components/BillListView';
import { CalendarView } from '../components/CalendarView';
import { ForecastView } from '../components/ForecastView';

const VIEWS = ['list', 'forecast', 'calendar'];

export function BillsScreen() {
  const openScreen = useOpenScreen();
  const [view, setView] = useRouteView(VIEWS);
  return (
    <SectionScreen
      actions={<AddButton label={t('bills.add')} onPress={() => openScreen('BillForm')} />}
    >
      <View className="px-4 pb-3">
        <Segments
          label={t('bills.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`bills.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'list' && <BillListView />}
      {view === 'forecast' && <ForecastView />}
      {view === 'calendar' && <CalendarView />}
    </SectionScreen>
  );
}
