import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';

import { PromptCard } from '../../../components/PromptCard';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

/** Offers whichever of the projection's two inputs is absent. */
export function MissingDataPrompts({ hasIncome, hasAssets }) {
  const openScreen = useOpenScreen();
  return (
    <>
      {!hasIncome && (
        <PromptCard
          icon={Wallet}
          title={t('projection.prompts.income')}
          message={t('projection.prompts.incomeMessage')}
          addLabel={t('projection.prompts.addIncome')}
          onAdd={() => openScreen('IncomeForm')}
        />
      )}
      {!hasAssets && (
        <PromptCard
          icon={Landmark}
          tone="teal"
          title={t('projection.prompts.assets')}
          message={t('projection.prompts.assetsMessage')}
          addLabel={t('assets.add')}
          onAdd={() => openScreen('AssetForm')}
        />
      )}
    </>
  );
}
