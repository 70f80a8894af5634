import { useFocusEffect } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';

import { IconButton } from '../../../components/IconButton';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { Text } from '../../../components/Text';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { findById } from '../../../utils/collections';
import { HabitGrid } from '../components/HabitGrid';
import { HabitStats } from '../components/HabitStats';
import { useHabitProgress } from '../hooks/useHabitProgress';

const GRID_DAY_COUNT = 31;
const MAX_TITLE_NAME_LENGTH = 60;

function HabitDetails({ habit }) {
  const { currentStreak, bestStreak, recentDoneDates, startDay, today, setDayDone } =
    useHabitProgress(habit, GRID_DAY_COUNT);
  return (
    <ScrollContent>
      <Text
        role="heading"
        variant={habit.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
        className="px-1 pt-2"
      >
        {habit.name}
      </Text>
      <HabitStats
        currentStreak={currentStreak}
        bestStreak={bestStreak}
        doneDayCount={recentDoneDates.size}
        dayCount={GRID_DAY_COUNT}
      />
      <HabitGrid
        startDay={startDay}
        today={today}
        doneDates={recentDoneDates}
        tone={habit.color}
        onChange={setDayDone}
      />
    </ScrollContent>
  );
}

/** Params: `habitId`. The screen closes when that habit is deleted. */
export function HabitDetailScreen({ navigation, route: { params } }) {
  const habit = useRecords(({ habits }) => findById(habits, params.habitId));
  const openScreen = useOpenScreen();
  const isDeleted = habit === undefined;

  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  return (
    <DetailScreen
      actions={
        <IconButton
          icon={Pencil}
          label={t('habits.form.editTitle')}
          onPress={() => openScreen('HabitForm', params)}
        />
      }
    >
      {habit && <HabitDetails habit={habit} />}
    </DetailScreen>
  );
}
