import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../context/ThemeContext';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { isMarketLabel } from '../../quotes/symbols';
import { useWatchCommands } from '../../research/hooks/useWatchCommands';
import { findWatchItem } from '../../research/watchlist';

/** Adds `symbol` to the watchlist, or opens the menu of its watch item. */
export function WatchButton({ symbol }) {
  const watchItem = useRecords((records) => findWatchItem(records.watchItems, symbol));
  const { watchSymbol, openWatchMenu } = useWatchCommands();
  const { isLargeText } = useTheme();
  if (!watchItem && isMarketLabel(symbol)) return null;

  const buttonProps = watchItem
    ? { icon: Check, label: t('company.watching'), onPress: () => openWatchMenu(watchItem) }
    : { icon: Star, label: t('research.watchlist.add'), onPress: () => watchSymbol(symbol) };
  if (isLargeText) return <IconButton tone="primary" {...buttonProps} />;
  return <Button variant="tinted" isCompact {...buttonProps} />;
}
