import { QuickAddButton } from './QuickAddButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { SearchButton } from '../../../components/SearchButton';
import { useCurrentTime, useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';

function getPartOfDay(time) {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** Follows the clock, so that the cards in `children` do not re-render each minute. */
export function DashboardFrame({ children }) {
  const today = useToday();
  const time = useCurrentTime();
  return (
    <SectionScreen
      caption={formatDay(today, 'longWithWeekday')}
      title={t(`dashboard.greeting.${getPartOfDay(time)}`)}
      actions={
        <>
          <SearchButton />
          <QuickAddButton />
        </>
      }
    >
      {children}
    </SectionScreen>
  );
}
