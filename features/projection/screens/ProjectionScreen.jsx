import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Telescope from 'lucide-react-native/icons/telescope';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { SectionScreen } from '../../../components/screen/SectionScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { useNetWorth } from '../../assets/hooks/useNetWorth';
import { useBudget } from '../../bills/hooks/useBudget';
import { ProjectionView } from '../components/ProjectionView';
import { useAssumptions } from '../hooks/useAssumptions';

function NoDataState() {
  const openScreen = useOpenScreen();
  return (
    <ScrollContent>
      <EmptyState
        icon={Telescope}
        title={t('projection.empty.title')}
        message={t('projection.empty.message')}
        actionLabel={t('projection.prompts.addIncome')}
        onAction={() => openScreen('IncomeForm')}
      >
        <Button
          variant="plain"
          isCompact
          label={t('assets.add')}
          className="max-w-full"
          onPress={() => openScreen('AssetForm')}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export function ProjectionScreen() {
  const netWorth = useNetWorth();
  const budget = useBudget();
  const assumptions = useAssumptions(budget.leftOver);
  const openScreen = useOpenScreen();
  const hasData = netWorth.groups.length > 0 || budget.income > 0 || assumptions.monthlySaving > 0;

  return (
    <SectionScreen
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label={t('projection.form.open')}
          onPress={() => openScreen('ProjectionForm')}
        />
      }
    >
      {hasData ? (
        <ProjectionView netWorth={netWorth} budget={budget} assumptions={assumptions} />
      ) : (
        <NoDataState />
      )}
    </SectionScreen>
  );
}
