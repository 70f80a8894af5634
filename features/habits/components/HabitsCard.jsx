import { View } from 'react-native';

import { HabitTile } from './HabitTile';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextLink } from '../../../components/TextLink';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';

const MAX_TILE_COUNT = 6;

export function HabitsCard() {
  const habits = useRecords((records) => records.habits);
  const today = useToday();
  const openScreen = useOpenScreen();
  if (habits.length === 0) return null;

  const doneCount = habits.filter(({ doneDates }) => doneDates.includes(today)).length;
  return (
    <View>
      <SectionHeader
        title={t('habits.card.title')}
        detail={t('habits.card.doneCount', { doneCount, totalCount: habits.length })}
        action={
          <TextLink
            label={t('common.seeAll')}
            aria-label={t('habits.card.seeAll')}
            className="ml-2"
            onPress={() => openScreen('Habits')}
          />
        }
      />
      <View className="flex-row flex-wrap gap-2">
        {habits.slice(0, MAX_TILE_COUNT).map((habit) => (
          <HabitTile key={habit.id} habit={habit} />
        ))}
      </View>
    </View>
  );
}
