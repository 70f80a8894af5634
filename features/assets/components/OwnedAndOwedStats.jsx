import { Amount } from '../../../components/Amount';
import { Stat } from '../../../components/Stat';
import { t } from '../../../i18n';
import { VALUE_FORMAT } from '../constants';

/** Two Stats for a StatRow. */
export function OwnedAndOwedStats({ netWorth: { owned, owed } }) {
  return (
    <>
      <Stat label={t('assets.owned')}>
        <Amount value={owned} format={VALUE_FORMAT} variant="heading" />
      </Stat>
      <Stat label={t('assets.owed')}>
        <Amount
          value={owed}
          format={VALUE_FORMAT}
          variant="heading"
          tone={owed.gt(0) ? 'negative' : 'text'}
        />
      </Stat>
    </>
  );
}
