import Target from 'lucide-react-native/icons/target';
import { useCallback, useMemo } from 'react';

import { AddButton } from '../../../components/AddButton';
import { CardList } from '../../../components/CardList';
import { EmptyState } from '../../../components/EmptyState';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { GoalCard } from '../components/GoalCard';
import { useGoalCommands } from '../hooks/useGoalCommands';
import { sortGoals } from '../progress';

function GoalList({ onAdd }) {
  const goals = useRecords((records) => records.goals);
  const today = useToday();
  const sortedGoals = useMemo(() => sortGoals(goals, today), [goals, today]);
  const { openGoalMenu } = useGoalCommands();
  const renderGoal = useCallback(
    ({ item }) => <GoalCard goal={item} onOpenMenu={openGoalMenu} />,
    [openGoalMenu],
  );
  return (
    <CardList
      data={sortedGoals}
      renderItem={renderGoal}
      ListEmptyComponent={
        <EmptyState
          icon={Target}
          title={t('goals.empty.title')}
          message={t('goals.empty.message')}
          actionLabel={t('goals.empty.action')}
          onAction={onAdd}
        />
      }
    />
  );
}

export function GoalsScreen() {
  const openScreen = useOpenScreen();
  const openGoalForm = () => openScreen('GoalForm');
  return (
    <SectionScreen actions={<AddButton label={t('goals.add')} onPress={openGoalForm} />}>
      <GoalList onAdd={openGoalForm} />
    </SectionScreen>
  );
}
