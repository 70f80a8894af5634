import { useSetting } from '../../hooks/useRecords';
import { t } from '../../i18n';
import { Text } from '../Text';
import { NumberField } from './NumberField';

/** The price of one unit of `currency` in the base currency. Its number kind is `precise`. */
export function ExchangeRateField({ currency, ...fieldProps }) {
  const baseCurrency = useSetting('baseCurrency');
  return (
    <NumberField
      label={t('common.exchangeRate.label')}
      hint={t('common.exchangeRate.hint', { currency })}
      leading={<Text weight="medium">{t('common.exchangeRate.prefix', { currency })}</Text>}
      unit={baseCurrency}
      {...fieldProps}
    />
  );
}
