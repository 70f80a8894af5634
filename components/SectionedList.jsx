import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { SCREEN_MARGIN } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';

const DRAW_DISTANCE = 120;
// FlashList otherwise scrolls to keep the first visible row fixed, which hides a row added above it.
const NO_SCROLL_ANCHORING = { disabled: true };

const getRecordId = (record) => record.id;
const getCellKey = (cell) => cell.key;
const getCellType = (cell) => cell.type;

function flattenSections(sections, getItemKey) {
  return sections.flatMap((section) => [
    { type: 'header', key: `header:${section.key}`, section },
    ...section.items.map((item, index) => ({
      type: section.itemType ?? 'item',
      key: `${section.key}:${getItemKey(item)}`,
      section,
      item,
      isFirst: index === 0,
      isLast: index === section.items.length - 1,
    })),
  ]);
}

/** One row's slice of a card. A virtualised list has no view around a section to draw it whole. */
export function CardSlice({ isFirst, isLast, children }) {
  const topClasses = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClasses = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View
      className={`overflow-hidden border-x border-cardBorder bg-card ${topClasses} ${bottomClasses}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

/**
 * A virtualised list that draws each section as a card of rows. Rows are recycled, so a row's local
 * state must follow its record.
 *
 * @param sections `[{ key, items, itemType? }]`, memoised; other fields reach the render functions
 * @param renderItem `(item, section) => element`
 * @param renderSectionHeader `(section) => element`; without it, sections are 12 points apart
 */
export function SectionedList({
  sections,
  renderItem,
  renderSectionHeader,
  getItemKey = getRecordId,
  header,
  footer,
  ...listProps
}) {
  const cells = useMemo(() => flattenSections(sections, getItemKey), [sections, getItemKey]);
  const paddingBottom = useBottomClearance();

  const renderCell = useCallback(
    ({ item: cell }) => {
      if (cell.type === 'header') {
        return renderSectionHeader?.(cell.section) ?? <View className="h-3" />;
      }
      return (
        <CardSlice isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderItem(cell.item, cell.section)}
        </CardSlice>
      );
    },
    [renderItem, renderSectionHeader],
  );

  return (
    <FlashList
      data={cells}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      getItemType={getCellType}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
