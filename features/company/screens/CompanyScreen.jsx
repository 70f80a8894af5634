import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';

import { BelowTheFold } from '../../../components/BelowTheFold';
import { EmptyState } from '../../../components/EmptyState';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { ScrollContent } from '../../../components/ScrollContent';
import { listInvestorsHolding } from '../../../content/markets';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { symbolSchema } from '../../../utils/fieldSchemas';
import { CoverageSections } from '../../coverage/components/CoverageSections';
import { PriceStatusBanner } from '../../quotes/components/PriceStatusBanner';
import { usePriceRefresh } from '../../quotes/hooks/usePriceRefresh';
import { findHoldingBySymbol, normalizeSymbol } from '../../quotes/symbols';
import { sortNotes } from '../../research/notes';
import { CompanyHeading } from '../components/CompanyHeading';
import { HoldingSection } from '../components/HoldingSection';
import { InvestorsSection } from '../components/InvestorsSection';
import { NotesSection } from '../components/NotesSection';
import { SummaryTags } from '../components/SummaryTags';
import { WatchButton } from '../components/WatchButton';

function CompanyPage({ symbol }) {
  const holding = useRecords((records) => findHoldingBySymbol(records.holdings, symbol));
  const allNotes = useRecords((records) => records.researchNotes);
  const notes = useMemo(
    () => sortNotes(allNotes.filter((note) => note.symbol === symbol)),
    [allNotes, symbol],
  );
  const investors = listInvestorsHolding(symbol);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const holdingRef = useRef(null);
  const notesRef = useRef(null);
  const investorsRef = useRef(null);
  usePriceRefresh([symbol]);

  function scrollToSection(sectionName) {
    const sectionRefs = { holding: holdingRef, notes: notesRef, investors: investorsRef };
    sectionRefs[sectionName].current?.measureLayout(contentRef.current, (_, y) =>
      scrollViewRef.current.scrollTo({ y }),
    );
  }

  return (
    <DetailScreen actions={<WatchButton symbol={symbol} />}>
      <ScrollContent ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} className="gap-1">
          <PriceStatusBanner symbols={[symbol]} className="pb-2" />
          <CompanyHeading symbol={symbol} />
          <SummaryTags
            holding={holding}
            noteCount={notes.length}
            investorCount={investors.length}
            onSelect={scrollToSection}
          />
          <CoverageSections symbol={symbol} />
          <BelowTheFold>
            <View ref={holdingRef} collapsable={false}>
              <HoldingSection symbol={symbol} holding={holding} />
            </View>
            <View ref={notesRef} collapsable={false}>
              <NotesSection symbol={symbol} notes={notes} />
            </View>
            <View ref={investorsRef} collapsable={false}>
              <InvestorsSection investors={investors} />
            </View>
          </BelowTheFold>
        </View>
      </ScrollContent>
    </DetailScreen>
  );
}

/** Returns null unless `text` is a symbol. A stored form stays as it is, to match its records. */
function parseSymbol(text) {
  const candidates = [text, normalizeSymbol(text)];
  return candidates.find((candidate) => symbolSchema.isValidSync(candidate)) ?? null;
}

/** Params: `symbol`. A link can hold any text there, which is neither shown nor sent unless valid. */
export function CompanyScreen({ navigation, route: { params } }) {
  const symbol = parseSymbol(String(params.symbol));
  if (symbol) return <CompanyPage key={symbol} symbol={symbol} />;
  return (
    <DetailScreen>
      <ScrollContent>
        <EmptyState
          icon={SearchX}
          title={t('company.invalid.title')}
          message={t('company.invalid.message')}
          actionLabel={t('search.title')}
          actionIcon={Search}
          onAction={() => navigation.replace('Search')}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
