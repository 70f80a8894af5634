import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Pressable } from 'react-native';

import { t } from '../../i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useCurrencyPicker } from './useCurrencyPicker';
import { useField } from './useField';

/** The currency field that sits at the end of an AmountField. */
export function CurrencyButton({ name, onCurrencyChange }) {
  const { value, onChange } = useField(name);
  const pickCurrency = useCurrencyPicker();

  function changeCurrency(code) {
    onChange(code);
    if (code !== value) onCurrencyChange?.(code);
  }

  return (
    <Pressable
      role="button"
      aria-label={t('common.currency.selected', { code: value })}
      className="-mr-1.5 min-h-11 flex-row items-center gap-1 rounded-full bg-raised px-3 active:opacity-60"
      onPress={() => pickCurrency(value, changeCurrency)}
    >
      <Text variant="caption" weight="semibold">
        {value}
      </Text>
      <Icon icon={ChevronDown} size={14} />
    </Pressable>
  );
}
