import Flame from 'lucide-react-native/icons/flame';
import { useShallow } from 'zustand/react/shallow';

import { AddButton } from '../../../components/AddButton';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { HabitRow } from '../components/HabitRow';

const selectHabitIds = ({ habits }) => habits.map(({ id }) => id);
const getHabitKey = (habitId) => habitId;
const renderHabit = ({ item: habitId }) => <HabitRow habitId={habitId} />;

export function HabitsScreen() {
  const habitIds = useRecords(useShallow(selectHabitIds));
  const openScreen = useOpenScreen();
  const openHabitForm = () => openScreen('HabitForm');
  return (
    <SectionScreen actions={<AddButton label={t('habits.add')} onPress={openHabitForm} />}>
      <CardList
        data={habitIds}
        keyExtractor={getHabitKey}
        renderItem={renderHabit}
        ListEmptyComponent={
          <EmptyState
            icon={Flame}
            title={t('habits.empty.title')}
            message={t('habits.empty.message')}
            actionLabel={t('habits.empty.action')}
            onAction={openHabitForm}
          />
        }
      />
    </SectionScreen>
  );
}
