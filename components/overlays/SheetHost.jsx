import { createContext, use, useCallback, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';

const SheetContext = createContext(null);

/**
 * Draws a bottom sheet above `children`. Each stack screen has its own host, because a native modal
 * covers every view outside it, and iOS cannot present a form while a Modal is still closing.
 */
export function SheetHost({ children }) {
  const [sheet, setSheet] = useState(null);
  const closeSheet = useCallback(() => setSheet(null), []);
  return (
    <SheetContext value={setSheet}>
      <View className="flex-1">
        <View aria-hidden={sheet !== null} collapsable={false} className="flex-1">
          {children}
        </View>
        {sheet && <BottomSheet sheet={sheet} onClose={closeSheet} />}
      </View>
    </SheetContext>
  );
}

/**
 * Returns `showSheet({ title, message, options, renderContent, isTall })`.
 *
 * An option is `{ label, description, icon, tone, isDestructive, isSelected, onSelect }`, and
 * choosing it closes the sheet. `renderContent(closeSheet)` returns custom content; with `isTall`
 * that content fills the sheet and does its own scrolling.
 */
export function useShowSheet() {
  return use(SheetContext);
}
