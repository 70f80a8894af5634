import { Banner } from '../../../components/Banner';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

/** Sits beside a figure that leaves out holdings without a price or a rate. */
export function PartialNetWorthNotice() {
  const openScreen = useOpenScreen();
  return (
    <Banner
      title={t('assets.partial.title')}
      message={t('assets.partial.message')}
      actionLabel={t('assets.partial.action')}
      onAction={() => openScreen('Portfolio')}
    />
  );
}
