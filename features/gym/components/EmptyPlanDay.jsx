import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Moon from 'lucide-react-native/icons/moon';

import { PromptCard } from '../../../components/PromptCard';
import { t } from '../../../i18n';
import { formatPlanDay } from '../labels';

export function EmptyPlanDay({ planDay, isPlanEmpty, onAdd }) {
  const day = formatPlanDay(planDay);
  return (
    <PromptCard
      icon={isPlanEmpty ? Dumbbell : Moon}
      tone={isPlanEmpty ? 'violet' : 'blue'}
      title={t(isPlanEmpty ? 'gym.empty.planTitle' : 'gym.empty.dayTitle')}
      message={isPlanEmpty ? t('gym.empty.planMessage') : t('gym.empty.dayMessage', { day })}
      addLabel={t('gym.empty.add', { day })}
      onAdd={onAdd}
    />
  );
}
