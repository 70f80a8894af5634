import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDispatch, useRecords, useSetting } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { updateSettings } from '../../../store/settings';

/** Shows nothing until there are holdings. */
export function IncludePortfolioCard() {
  const hasHoldings = useRecords((records) => records.holdings.length > 0);
  const assets = useRecords((records) => records.assets);
  const isIncluded = useSetting('isPortfolioIncluded');
  const dispatch = useDispatch();
  if (!hasHoldings) return null;

  const investments = assets.filter(
    ({ category, isLiability }) => category === 'investment' && !isLiability,
  );
  const canCountTwice = investments.length > 0;
  return (
    <Card hasPadding={false}>
      <SwitchRow
        title={t('assets.portfolio.include')}
        subtitle={
          canCountTwice
            ? t('assets.portfolio.doubleCount', {
                count: investments.length,
                name: investments[0].name,
              })
            : t('assets.portfolio.hint')
        }
        subtitleTone={canCountTwice && isIncluded ? 'warning' : 'secondary'}
        isOn={isIncluded}
        onChange={(isPortfolioIncluded) => dispatch(updateSettings, { isPortfolioIncluded })}
      />
    </Card>
  );
}
