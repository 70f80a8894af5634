import { useCallback, useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { Divider } from './Divider';
import { SCREEN_MARGIN } from '../constants/theme';
import { useBottomClearance } from '../hooks/useBottomClearance';
import { useProgressiveItems } from '../hooks/useIsFirstRender';

/** Keeps about one screenful of rows mounted above and below the visible ones. */
export const LIST_WINDOW_PROPS = { initialNumToRender: 10, maxToRenderPerBatch: 6, windowSize: 3 };

/** The rows of a list's first paint. The rest of the screenful follows in a background render. */
export const FIRST_PAINT_ROW_COUNT = 4;

const getRecordId = (record) => record.id;
const getCellKey = (cell) => cell.key;

function flattenSections(sections, getItemKey) {
  return sections.flatMap((section) => [
    { isHeader: true, key: `header:${section.key}`, section },
    ...section.items.map((item, index) => ({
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
 * A virtualised list that draws each section as a card of rows.
 *
 * @param sections `[{ key, items }]`, memoised; other fields reach the render functions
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
  const renderedCells = useProgressiveItems(cells, FIRST_PAINT_ROW_COUNT);
  const paddingBottom = useBottomClearance();

  const renderCell = useCallback(
    ({ item: cell }) => {
      if (cell.isHeader) {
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
    <FlatList
      data={renderedCells}
      renderItem={renderCell}
      keyExtractor={getCellKey}
      {...LIST_WINDOW_PROPS}
      ListHeaderComponent={header}
      ListFooterComponent={renderedCells.length === cells.length ? footer : null}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
