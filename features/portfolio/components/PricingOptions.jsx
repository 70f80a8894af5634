import { useFormContext } from 'react-hook-form';

import { MoreOptions } from '../../../components/forms/MoreOptions';
import { SwitchField } from '../../../components/forms/SwitchField';
import { useCurrencyPicker } from '../../../components/forms/useCurrencyPicker';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

/** The holding form's currency and quote unit. `pricing` is the result of `resolvePricing`. */
export function PricingOptions({ pricing: { isManual, currency, quoteUnit } }) {
  const { setValue } = useFormContext();
  const pickCurrency = useCurrencyPicker();
  const chooseCurrency = (code) => setValue('currency', code, { shouldDirty: true });

  return (
    <MoreOptions isInitiallyOpen={quoteUnit === 'minor'}>
      <ListRow
        className="-mx-4 -my-2 rounded-input"
        title={t('portfolio.form.currency')}
        subtitle={t('portfolio.form.currencyHint')}
        trailing={
          <Text weight="semibold" tone="primary">
            {currency}
          </Text>
        }
        hasChevron
        onPress={() => pickCurrency(currency, chooseCurrency)}
      />
      {!isManual && (
        <SwitchField
          name="isQuotedInMinorUnits"
          label={t('portfolio.form.minorUnits')}
          hint={t('portfolio.form.minorUnitsHint')}
        />
      )}
    </MoreOptions>
  );
}
