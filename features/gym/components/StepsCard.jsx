import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';

import { StepCell } from './StepCell';
import { StepWeekNavigator } from './StepWeekNavigator';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useRecords, useSetting } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { addDays, getWeekdayIndex } from '../../../utils/days';
import { DAYS_PER_WEEK } from '../constants';
import { summarizeStepWeek } from '../steps';

const RING_SIZE = 72;

function StepTotal({ week: { totalSteps, remainingSteps, percent }, stepGoal, onEditGoal }) {
  const { formatNumber, formatPercent } = useFormatter();
  const total = formatNumber(totalSteps);
  const goalStatus = t(remainingSteps > 0 ? 'gym.steps.remaining' : 'gym.steps.reached', {
    goal: formatNumber(stepGoal),
    remaining: formatNumber(remainingSteps),
  });
  return (
    <View className="flex-row items-center gap-3 pb-3">
      <Pressable
        role="button"
        aria-label={t('gym.steps.editGoal', { total, goalStatus })}
        className="flex-1 active:opacity-60"
        onPress={onEditGoal}
      >
        <Text variant="figure" testID="gym-step-total">
          {total}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption" tone="secondary" className="max-w-full">
            {goalStatus}
          </Text>
          <Icon icon={Pencil} tone="primary" size={14} />
        </View>
      </Pressable>
      <ProgressRing progress={totalSteps / stepGoal} size={RING_SIZE} tone="teal">
        <Text variant="cell" weight="semibold">
          {formatPercent(percent, { decimalCount: 0 })}
        </Text>
      </ProgressRing>
    </View>
  );
}

export const StepsCard = memo(function StepsCard() {
  const stepDays = useRecords((records) => records.stepDays);
  const stepGoal = useSetting('stepGoal');
  const today = useToday();
  const openScreen = useOpenScreen();
  const [weekOffset, setWeekOffset] = useState(0);

  const startDay = addDays(today, weekOffset * DAYS_PER_WEEK - getWeekdayIndex(today));
  const week = useMemo(
    () => summarizeStepWeek(stepDays, startDay, stepGoal),
    [stepDays, startDay, stepGoal],
  );
  const dailyGoal = stepGoal / DAYS_PER_WEEK;
  const fullHeightSteps = Math.max(dailyGoal, ...week.days.map(({ steps }) => steps ?? 0));

  return (
    <Card>
      <StepWeekNavigator
        startDay={startDay}
        endDay={week.days.at(-1).date}
        today={today}
        weekOffset={weekOffset}
        onChange={setWeekOffset}
      />
      <StepTotal week={week} stepGoal={stepGoal} onEditGoal={() => openScreen('StepGoalForm')} />
      <View className="-mx-0.5 flex-row">
        {week.days.map(({ date, steps }, dayIndex) => (
          <StepCell
            key={dayIndex}
            date={date}
            steps={steps}
            today={today}
            dailyGoal={dailyGoal}
            fullHeightSteps={fullHeightSteps}
            onPress={() => openScreen('StepDayForm', { date })}
          />
        ))}
      </View>
    </Card>
  );
});
