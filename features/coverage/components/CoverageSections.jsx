import { useState } from 'react';
import { View } from 'react-native';

import { FinancialsSection } from './FinancialsSection';
import { ProseCard } from './ProseCard';
import { RiskList } from './RiskList';
import { TabStrip } from '../../../components/TabStrip';
import { Text } from '../../../components/Text';
import { findCoverage } from '../../../content/coverage';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/dayFormat';

const SECTIONS = ['business', 'moat', 'financials', 'risks'];

/** A company's write-up, or nothing if it has none. Place it inside a ScrollContent. */
export function CoverageSections({ symbol }) {
  const [section, setSection] = useState(SECTIONS[0]);
  const entry = findCoverage(symbol);
  if (!entry) return null;

  return (
    <View className="gap-3">
      {/* TabStrip brings its own screen margin. */}
      <View className="-mx-4">
        <TabStrip
          options={SECTIONS.map((value) => ({ value, label: t(`coverage.sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'business' && (
        <ProseCard title={t('coverage.headings.business')} text={entry.business} />
      )}
      {section === 'moat' && (
        <>
          <ProseCard title={t('coverage.headings.moat')} text={entry.moat} />
          <ProseCard title={t('coverage.headings.moatThreats')} text={entry.moatThreats} />
        </>
      )}
      {section === 'financials' && <FinancialsSection entry={entry} />}
      {section === 'risks' && <RiskList risks={entry.risks} />}
      <Text variant="caption" tone="secondary" className="px-1">
        {t('coverage.source', { day: formatDay(entry.filedOn, 'long') })} {t('coverage.disclaimer')}
      </Text>
    </View>
  );
}
