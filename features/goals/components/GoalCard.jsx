import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Confetti } from './Confetti';
import { GoalHeader } from './GoalHeader';
import { GoalProgress } from './GoalProgress';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { isGoalReached } from '../progress';

const CONTRIBUTION = { routeName: 'GoalContributionForm', icon: Plus, key: 'contribution' };
const WITHDRAWAL = { routeName: 'GoalWithdrawalForm', icon: Minus, key: 'withdrawal' };

export const GoalCard = memo(function GoalCard({ goal, onOpenMenu }) {
  const openScreen = useOpenScreen();
  const { isLargeText } = useTheme();
  const isReached = isGoalReached(goal);
  const mainAction = isReached ? WITHDRAWAL : CONTRIBUTION;

  // A goal that was already reached when its card mounted is not celebrated again.
  const [hasBeenUnreached, setHasBeenUnreached] = useState(!isReached);
  if (!isReached && !hasBeenUnreached) setHasBeenUnreached(true);

  return (
    <Card testID={`goal-${goal.id}`} className="gap-3">
      <Pressable
        role="button"
        className="-my-1 py-1 active:opacity-60"
        onPress={() => openScreen('GoalForm', { goalId: goal.id })}
      >
        <GoalHeader goal={goal} />
      </Pressable>
      <GoalProgress goal={goal} />
      <View className={`gap-2 ${isLargeText ? 'items-end' : 'flex-row items-center'}`}>
        <Button
          variant="tinted"
          isCompact
          icon={isLargeText ? undefined : mainAction.icon}
          label={t(`goals.${mainAction.key}.title`)}
          aria-label={t(`goals.${mainAction.key}.open`, { name: goal.name })}
          className={isLargeText ? 'self-stretch' : 'flex-1'}
          onPress={() => openScreen(mainAction.routeName, { goalId: goal.id })}
        />
        <IconButton
          icon={Ellipsis}
          variant="fill"
          label={t('goals.card.options', { name: goal.name })}
          onPress={() => onOpenMenu(goal)}
        />
      </View>
      {isReached && hasBeenUnreached && <Confetti />}
    </Card>
  );
});
