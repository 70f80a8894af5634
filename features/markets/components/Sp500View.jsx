import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';

import { SourceFooter, SourceLine } from './SourceNotes';
import { StatusTag } from './StatusTag';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { SearchInput } from '../../../components/SearchInput';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { SymbolTile } from '../../../components/SymbolTile';
import { INDUSTRIES } from '../../../constants/industries';
import { listSp500 } from '../../../content/markets';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { searchCompanies } from '../../research/companies';
import { ScrollingChips } from '../../research/components/ScrollingChips';
import { formatIndustry, OTHER_INDUSTRY } from '../../research/industries';
import { useSymbolStatuses } from '../hooks/useSymbolStatuses';

const SECTORS = INDUSTRIES.filter((industry) => industry !== OTHER_INDUSTRY);

const getSymbol = (company) => company.symbol;
const formatSector = (sector) => (sector ? formatIndustry(sector) : t('markets.sp500.allSectors'));

function renderSectionHeader({ sector, items }) {
  const detail = t('markets.sp500.count', { count: items.length });
  return <SectionHeader title={formatSector(sector)} detail={detail} />;
}

const SectorFilter = memo(function SectorFilter({ sector, onChange }) {
  return (
    <ScrollingChips
      label={t('markets.sp500.sector')}
      options={[null, ...SECTORS].map((value) => ({ value, label: formatSector(value) }))}
      value={sector}
      onChange={onChange}
    />
  );
});

const Sp500Row = memo(function Sp500Row({ company: { symbol, name, sector }, status }) {
  const openScreen = useOpenScreen();
  return (
    <ListRow
      testID={`sp500-${symbol}`}
      leading={<SymbolTile symbol={symbol} />}
      title={name}
      subtitle={`${symbol} · ${formatIndustry(sector)}`}
      trailing={status && <StatusTag status={status} />}
      onPress={() => openScreen('Company', { symbol })}
    />
  );
});

export function Sp500View() {
  const [query, setQuery] = useState('');
  const [sector, setSector] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const statuses = useSymbolStatuses();

  const sections = useMemo(() => {
    const companies = listSp500().filter((company) => !sector || company.sector === sector);
    const items = searchCompanies(companies, deferredQuery);
    return items.length > 0 ? [{ key: 'companies', sector, items }] : [];
  }, [deferredQuery, sector]);

  const renderCompany = useCallback(
    (company) => <Sp500Row company={company} status={statuses.get(company.symbol)} />,
    [statuses],
  );

  return (
    <SectionedList
      sections={sections}
      renderItem={renderCompany}
      renderSectionHeader={renderSectionHeader}
      getItemKey={getSymbol}
      header={
        <View className="gap-2.5">
          <SourceLine tableName="sp500" />
          <SearchInput label={t('markets.sp500.search')} value={query} onChangeText={setQuery} />
          <SectorFilter sector={sector} onChange={setSector} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t('markets.sp500.noResults.title')}
          message={t(`markets.sp500.noResults.${sector ? 'sectorMessage' : 'message'}`)}
          actionLabel={t('markets.sp500.noResults.action')}
          actionIcon={null}
          onAction={sector ? () => setSector(null) : undefined}
        />
      }
      footer={<SourceFooter />}
    />
  );
}
