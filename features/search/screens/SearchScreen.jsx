import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { DetailScreen } from '../../../components/screen/DetailScreen';
import { SearchInput } from '../../../components/SearchInput';
import { t } from '../../../i18n';
import { ResultList } from '../components/ResultList';

function SearchPanel() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <View className="px-4 pb-1">
        <SearchInput label={t('search.label')} value={query} onChangeText={setQuery} autoFocus />
      </View>
      <ResultList query={deferredQuery} />
    </>
  );
}

export function SearchScreen() {
  return (
    <DetailScreen title={t('search.title')}>
      <SearchPanel />
    </DetailScreen>
  );
}
