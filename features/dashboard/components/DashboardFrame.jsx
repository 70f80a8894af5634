import Search from 'lucide-react-native/icons/search';

import { QuickAddButton } from './QuickAddButton';
import { IconButton } from '../../../components/IconButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useCurrentTime, useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';

function getPartOfDay(time) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** Follows the clock, so that the cards in `children` do not re-render each minute. */
export function DashboardFrame({ children }) {
  const openScreen = useOpenScreen();
  const today = useToday();
  const time = useCurrentTime();
  return (
    <SectionScreen
      caption={formatDay(today, 'longWithWeekday')}
      title={t(`dashboard.greeting.${getPartOfDay(time)}`)}
      actions={
        <>
          <IconButton
            icon={Search}
            label={t('dashboard.search')}
            onPress={() => openScreen('Search')}
          />
          <QuickAddButton />
        </>
      }
    >
      {children}
    </SectionScreen>
  );
}
