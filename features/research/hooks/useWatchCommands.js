import Shapes from 'lucide-react-native/icons/shapes';
import StarOff from 'lucide-react-native/icons/star-off';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useAppStore, useServices } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { deleteWatchItem, saveWatchItem } from '../actions';
import { formatIndustry, suggestIndustry } from '../industries';

/** What the user can do to the watchlist, with its feedback. */
export function useWatchCommands() {
  const { records, dispatch } = useAppStore();
  const { clock } = useServices();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const playHaptic = useHaptics();

  function watchSymbol(symbol, industry = suggestIndustry(records.getState(), symbol)) {
    dispatch(saveWatchItem, { symbol, industry, addedAt: clock.getNow().toISOString() });
    playHaptic('success');
    showToast(t('research.watchlist.added', { symbol }));
  }

  function removeWatchItem(watchItem) {
    dispatch(deleteWatchItem, watchItem.symbol);
    showToast(t('research.watchlist.removed', { symbol: watchItem.symbol }), {
      onUndo: () => dispatch(saveWatchItem, watchItem),
    });
  }

  function openWatchMenu(watchItem) {
    showSheet({
      title: watchItem.symbol,
      options: [
        {
          label: t('research.watchlist.changeIndustry'),
          description: formatIndustry(watchItem.industry),
          icon: Shapes,
          onSelect: () => openScreen('WatchItemForm', { symbol: watchItem.symbol }),
        },
        {
          label: t('research.watchlist.remove'),
          icon: StarOff,
          isDestructive: true,
          onSelect: () => removeWatchItem(watchItem),
        },
      ],
    });
  }

  return { watchSymbol, removeWatchItem, openWatchMenu };
}
