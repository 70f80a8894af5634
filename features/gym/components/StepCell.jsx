import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { applyOpacity } from '../../../utils/colors';
import { formatDay } from '../../../utils/dayFormat';

const BELOW_GOAL_OPACITY = 0.45;
// Extends the bar's press target over the two labels below it.
const LABEL_HIT_SLOP = { bottom: 32, left: 2, right: 2 };

/** Rounds a count from 1,000 to the nearest hundred, so that its compact form fits the cell. */
function roundSteps(steps) {
  return steps >= 1000 ? Math.round(steps / 100) * 100 : steps;
}

/** `steps` is null for a day without an entry. A bar of `fullHeightSteps` fills the cell. */
export function StepCell({ date, steps, today, dailyGoal, fullHeightSteps, onPress }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const hasEntry = steps !== null;
  const isDisabled = date > today && !hasEntry;
  const stepsLabel = hasEntry ? t('gym.steps.count', { count: steps }) : t('gym.steps.noEntry');
  const barStyle = {
    height: `${(steps / fullHeightSteps) * 100}%`,
    backgroundColor:
      steps >= dailyGoal ? colors.teal : applyOpacity(colors.teal, BELOW_GOAL_OPACITY),
  };
  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={`${formatDay(date, 'longWithWeekday')}, ${stepsLabel}`}
        disabled={isDisabled}
        className={`mx-0.5 mb-1 h-16 overflow-hidden rounded-tile bg-fill active:opacity-60 ${hasEntry ? 'justify-end' : 'items-center justify-center'} ${isDisabled ? 'opacity-50' : ''}`}
        hitSlop={LABEL_HIT_SLOP}
        onPress={onPress}
      >
        {hasEntry && <View className="rounded-t-[10px]" style={barStyle} />}
        {!hasEntry && !isDisabled && <Icon icon={Plus} tone="teal" size={18} />}
      </Pressable>
      <View aria-hidden className="pointer-events-none items-center">
        <Text variant="axis" weight="semibold" tone={hasEntry ? 'text' : 'secondary'}>
          {formatNumber(roundSteps(steps), { isCompact: true })}
        </Text>
        <Text
          variant="axis"
          weight={date === today ? 'bold' : 'medium'}
          tone={date === today ? 'primary' : 'secondary'}
        >
          {formatDay(date, 'weekdayInitial')}
        </Text>
      </View>
    </View>
  );
}
