import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../../../components/Chips';
import { TextField } from '../../../components/forms/TextField';
import { Icon } from '../../../components/Icon';
import { findSp500Company } from '../../../content/markets';
import { t } from '../../../i18n';
import { suggestCompanies } from '../suggestions';
import { normalizeSymbol } from '../symbols';

/**
 * A form field for a ticker symbol, with S&P 500 suggestions by symbol or name. It holds the text
 * as typed: validate it with `typedSymbolSchema` and store `normalizeSymbol(text)`. It requests
 * nothing. `onSelectCompany({ symbol, name, sector })` follows a tap on a suggestion. Other props
 * go to TextField.
 */
export function SymbolField({ name = 'symbol', onSelectCompany, ...fieldProps }) {
  const { setValue } = useFormContext();
  const text = useWatch({ name });
  const symbol = normalizeSymbol(text);
  const company = findSp500Company(symbol);
  const suggestions = useMemo(() => (company ? [] : suggestCompanies(text)), [company, text]);

  function selectCompany(selectedCompany) {
    setValue(name, selectedCompany.symbol, { shouldDirty: true, shouldValidate: true });
    onSelectCompany?.(selectedCompany);
  }

  return (
    <View className="gap-1">
      <TextField
        name={name}
        label={t('quotes.symbolField.label')}
        placeholder={t('quotes.symbolField.placeholder')}
        hint={company?.name}
        errorMessages={{ required: t('quotes.symbolField.required') }}
        leading={<Icon icon={Search} tone="secondary" size={18} />}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.symbol}
              role="button"
              label={`${suggestion.symbol} · ${suggestion.name}`}
              onPress={() => selectCompany(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
