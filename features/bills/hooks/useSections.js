import { useMemo } from 'react';

import { ACCENT_TONES } from '../../../constants/theme';
import { useRecords } from '../../../hooks/useRecords';
import { sortBy } from '../../../utils/collections';

/** Returns the bill sections in display order. */
export function useSections() {
  const billSections = useRecords((records) => records.billSections);
  return useMemo(() => sortBy(billSections, (section) => section.order), [billSections]);
}

/** A section keeps its colour when others are added or deleted. */
export function getSectionTone(section) {
  return ACCENT_TONES[Math.abs(section.order) % ACCENT_TONES.length];
}
