import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { useTheme } from '../../../context/ThemeContext';
import { t } from '../../../i18n';
import { calculatePercentage } from '../../../utils/money';

function StatTile({ icon, tone, label, value }) {
  const { isLargeText } = useTheme();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      hasPadding={false}
      className={`px-3.5 py-3 ${isLargeText ? '' : 'flex-1'}`}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="subtitle" className="pt-1.5">
        {value}
      </Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Card>
  );
}

/** `doneDayCount` counts the done days among the last `dayCount`. */
export function HabitStats({ currentStreak, bestStreak, doneDayCount, dayCount }) {
  const { formatNumber, formatPercent } = useFormatter();
  const { isLargeText } = useTheme();
  return (
    <View className={`gap-2 ${isLargeText ? '' : 'flex-row'}`}>
      <StatTile
        icon={Flame}
        tone="amber"
        label={t('habits.detail.currentStreak')}
        value={formatNumber(currentStreak)}
      />
      <StatTile
        icon={Trophy}
        tone="violet"
        label={t('habits.detail.bestStreak')}
        value={formatNumber(bestStreak)}
      />
      <StatTile
        icon={CircleCheck}
        tone="positive"
        label={t('habits.detail.recentDays', { dayCount })}
        value={formatPercent(calculatePercentage(doneDayCount, dayCount), { decimalCount: 0 })}
      />
    </View>
  );
}
