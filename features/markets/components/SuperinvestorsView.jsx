import { useCallback, useState } from 'react';

import { InvestorCard } from './InvestorCard';
import { SourceFooter, SourceLine } from './SourceNotes';
import { CardList } from '../../../components/CardList';
import { listSuperinvestors } from '../../../content/markets';
import { t } from '../../../i18n';
import { useSymbolStatuses } from '../hooks/useSymbolStatuses';

// An expanded card fills the screen, so the first render needs few cards.
const INITIAL_CARD_COUNT = 3;
const HEADER_STYLE = { paddingBottom: 12 };

const getName = (investor) => investor.name;

export function SuperinvestorsView() {
  const investors = listSuperinvestors();
  const statuses = useSymbolStatuses();
  // Kept here, because the list unmounts a card that scrolls far enough away.
  const [expandedNames, setExpandedNames] = useState([investors[0].name]);

  const toggleInvestor = useCallback((name) => {
    setExpandedNames((names) =>
      names.includes(name) ? names.filter((otherName) => otherName !== name) : [...names, name],
    );
  }, []);

  return (
    <CardList
      data={investors}
      keyExtractor={getName}
      renderItem={({ item: investor }) => (
        <InvestorCard
          investor={investor}
          statuses={statuses}
          isExpanded={expandedNames.includes(investor.name)}
          onToggle={toggleInvestor}
        />
      )}
      initialNumToRender={INITIAL_CARD_COUNT}
      ListHeaderComponent={<SourceLine tableName="superinvestors" />}
      ListHeaderComponentStyle={HEADER_STYLE}
      ListFooterComponent={<SourceFooter caveat={t('markets.superinvestors.caveat')} />}
    />
  );
}
