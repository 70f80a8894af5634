import Coins from 'lucide-react-native/icons/coins';

import { useOpenScreen } from '../hooks/useOpenScreen';
import { t } from '../i18n';
import { Banner } from './Banner';

/** Sits beside a total that leaves out amounts in `currencies`. Shows nothing when there are none. */
export function MissingRateNotice({ currencies }) {
  const openScreen = useOpenScreen();
  if (currencies.length === 0) return null;
  return (
    <Banner
      icon={Coins}
      title={t('common.missingRate.title', { currencies: currencies.join(', ') })}
      message={t('common.missingRate.message')}
      actionLabel={t('common.missingRate.action')}
      onAction={() => openScreen('ExchangeRateForm', { currency: currencies[0] })}
    />
  );
}
