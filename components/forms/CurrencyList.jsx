import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { t } from '../../i18n';
import { sortBy } from '../../utils/collections';
import { CURRENCIES } from '../../utils/currencies';
import { normalizeForSearch } from '../../utils/text';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchInput } from '../SearchInput';
import { LIST_WINDOW_PROPS } from '../SectionedList';
import { Text } from '../Text';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY', 'CAD', 'AUD', 'CHF'];

function searchCurrencies(query, selectedCode) {
  const searchText = normalizeForSearch(query.trim());
  const matches = CURRENCIES.filter(({ code, name }) =>
    normalizeForSearch(`${code} ${name}`).includes(searchText),
  );
  const leadingCodes = [searchText.toUpperCase(), selectedCode, ...COMMON_CODES];
  return sortBy(matches, ({ code }) =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length,
  );
}

/** A searchable list of currencies that fills its parent. */
export function CurrencyList({ selectedCode, onSelect }) {
  const [query, setQuery] = useState('');
  const currencies = useMemo(() => searchCurrencies(query, selectedCode), [query, selectedCode]);
  return (
    <View className="flex-1">
      <View className="px-5 pb-2">
        <SearchInput label={t('common.currency.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={currencies}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...LIST_WINDOW_PROPS}
        ListEmptyComponent={
          <Text tone="secondary" className="p-5 text-center">
            {t('common.currency.noMatch')}
          </Text>
        }
        renderItem={({ item: { code, name } }) => (
          <ListRow
            className="mx-1 rounded-input"
            role="radio"
            aria-checked={code === selectedCode}
            title={code}
            subtitle={name}
            accessory={code === selectedCode && <Icon icon={Check} tone="primary" />}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </View>
  );
}
