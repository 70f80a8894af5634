import Ban from 'lucide-react-native/icons/ban';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';

import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SearchInput } from '../../../components/SearchInput';
import { LIST_WINDOW_PROPS } from '../../../components/SectionedList';
import { SymbolTile } from '../../../components/SymbolTile';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { symbolSchema } from '../../../utils/fieldSchemas';
import { normalizeSymbol } from '../../quotes/symbols';
import { findCompany, listCompanies, searchCompanies } from '../companies';

const getSymbol = (company) => company.symbol;

/** The user's own symbols, then every other bundled company. */
function useCompanyChoices() {
  const holdings = useRecords((records) => records.holdings);
  const watchItems = useRecords((records) => records.watchItems);
  const notes = useRecords((records) => records.researchNotes);
  return useMemo(() => {
    const symbols = [...holdings, ...watchItems, ...notes, ...listCompanies()].map(getSymbol);
    return [...new Set(symbols)].filter(Boolean).map((symbol) => findCompany(symbol) ?? { symbol });
  }, [holdings, watchItems, notes]);
}

/** Any well-formed symbol can be chosen, since a note needs no price. `onSelect(null)` clears it. */
export function CompanyPicker({ selectedSymbol, onSelect }) {
  const [query, setQuery] = useState('');
  const matches = searchCompanies(useCompanyChoices(), query);
  const typedSymbol = normalizeSymbol(query);
  const isNewSymbol =
    symbolSchema.isValidSync(typedSymbol) && !matches.some(({ symbol }) => symbol === typedSymbol);
  const typedChoice = { symbol: typedSymbol, name: t('research.picker.useSymbol') };

  return (
    <View className="flex-1">
      <View className="px-5 pb-2">
        <SearchInput label={t('research.picker.search')} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={isNewSymbol ? [...matches, typedChoice] : matches}
        keyExtractor={getSymbol}
        renderItem={({ item: { symbol, name } }) => (
          <ListRow
            className="mx-1 rounded-input"
            leading={<SymbolTile symbol={symbol} />}
            title={symbol}
            subtitle={name}
            onPress={() => onSelect(symbol)}
          />
        )}
        {...LIST_WINDOW_PROPS}
        ListHeaderComponent={
          selectedSymbol && query === '' ? (
            <ListRow
              className="mx-1 rounded-input"
              leading={<IconTile icon={Ban} tone="slate" />}
              title={t('research.notes.noCompany')}
              onPress={() => onSelect(null)}
            />
          ) : null
        }
        ListEmptyComponent={
          <Text tone="secondary" className="px-5 py-3">
            {t('research.picker.noMatch')}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}
