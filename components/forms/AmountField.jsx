import { useFormatter } from '../../context/FormatterContext';
import { Text } from '../Text';
import { NumberField } from './NumberField';

/** A NumberField for money in `currency`, which defaults to the base currency. */
export function AmountField({ currency, isLarge = true, ...fieldProps }) {
  const { getCurrencySymbol } = useFormatter();
  return (
    <NumberField
      isPrivate
      isLarge={isLarge}
      placeholder="0"
      leading={
        <Text variant={isLarge ? 'title' : 'body'} tone="secondary">
          {getCurrencySymbol(currency)}
        </Text>
      }
      {...fieldProps}
    />
  );
}
