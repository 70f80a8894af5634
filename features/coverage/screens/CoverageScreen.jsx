import { useMemo } from 'react';

import { SectionScreen } from '../../../components/screen/SectionScreen';
import { SearchButton } from '../../../components/SearchButton';
import { SectionedList } from '../../../components/SectionedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { listCoverage } from '../../../content/coverage';
import { t } from '../../../i18n';
import { groupBy, sortBy } from '../../../utils/collections';
import { formatIndustry } from '../../research/industries';
import { CoverageRow } from '../components/CoverageRow';

const getSymbol = (entry) => entry.symbol;
const renderEntry = (entry) => <CoverageRow entry={entry} />;
const renderSectorHeader = ({ key }) => <SectionHeader title={formatIndustry(key)} />;

function groupBySector(entries) {
  const sortedEntries = sortBy(entries, (entry) => entry.name);
  const groups = groupBy(sortedEntries, (entry) => entry.industry);
  const sections = [...groups].map(([key, items]) => ({ key, items }));
  return sortBy(sections, (section) => section.key);
}

export function CoverageScreen() {
  const entries = listCoverage();
  const sections = useMemo(() => groupBySector(entries), [entries]);
  return (
    <SectionScreen actions={<SearchButton />}>
      <SectionedList
        sections={sections}
        getItemKey={getSymbol}
        renderItem={renderEntry}
        renderSectionHeader={renderSectorHeader}
        header={
          <Text tone="secondary" className="px-1">
            {t('coverage.introduction', { count: entries.length })}
          </Text>
        }
        footer={
          <Text variant="caption" tone="secondary" className="px-1 pt-4">
            {t('coverage.disclaimer')}
          </Text>
        }
      />
    </SectionScreen>
  );
}
