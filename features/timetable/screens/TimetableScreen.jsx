import { useRoute } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { View } from 'react-native';

import { AddButton } from '../../../components/AddButton';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { Segments } from '../../../components/Segments';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useRouteView } from '../../../hooks/useRouteView';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { getWeekdayIndex } from '../../../utils/days';
import { DayView } from '../components/DayView';
import { WeekView } from '../components/WeekView';

const VIEWS = ['week', 'day'];

/** Returns `[weekdayIndex, selectWeekday]`. It goes back to today on a new day and on new params. */
function useSelectedWeekday(today) {
  const { params } = useRoute();
  const [selection, setSelection] = useState(null);
  const isCurrent = selection?.today === today && selection.params === params;
  return [
    isCurrent ? selection.weekdayIndex : getWeekdayIndex(today),
    (weekdayIndex) => setSelection({ weekdayIndex, today, params }),
  ];
}

/** Params: an optional `view`, `week` or `day`. */
export function TimetableScreen() {
  const blocks = useRecords((records) => records.timetableBlocks);
  const today = useToday();
  const openScreen = useOpenScreen();
  const [view, setView] = useRouteView(VIEWS);
  const [weekdayIndex, selectWeekday] = useSelectedWeekday(today);
  const todayIndex = getWeekdayIndex(today);

  const addBlock = (slot) => openScreen('TimetableBlockForm', slot);
  const editBlock = (block) => openScreen('TimetableBlockForm', { blockId: block.id });
  const addToShownDay = () => addBlock({ day: view === 'day' ? weekdayIndex : todayIndex });

  function openDay(index) {
    selectWeekday(index);
    setView('day');
  }

  return (
    <SectionScreen actions={<AddButton label={t('timetable.add')} onPress={addToShownDay} />}>
      <View className="gap-3 px-4 pb-3">
        <Segments
          label={t('timetable.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`timetable.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {view === 'week' && blocks.length === 0 && (
          <Card hasPadding={false}>
            <ListRow
              leading={<IconTile icon={CalendarDays} />}
              title={t('timetable.empty.title')}
              subtitle={t('timetable.empty.message')}
              hasChevron
              onPress={addToShownDay}
            />
          </Card>
        )}
      </View>
      {view === 'week' ? (
        <WeekView
          blocks={blocks}
          todayIndex={todayIndex}
          onAdd={addBlock}
          onEdit={editBlock}
          onOpenDay={openDay}
        />
      ) : (
        <DayView
          blocks={blocks}
          weekdayIndex={weekdayIndex}
          todayIndex={todayIndex}
          onAdd={addBlock}
          onEdit={editBlock}
          onSelectDay={selectWeekday}
        />
      )}
    </SectionScreen>
  );
}
