import { useRoute } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building-2';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useShowToast } from '../../../context/ToastContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { hasManualPrice } from '../../quotes/symbols';
import { deleteHolding, saveHolding } from '../actions';

/** Returns `{ openHoldingMenu, removeHolding }`, which take a holding and keep their identity. */
export function useHoldingCommands() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const isOnCompanyPage = useRoute().name === 'Company';

  return useMemo(() => {
    function removeHolding(holding) {
      dispatch(deleteHolding, holding.id);
      showToast(t('portfolio.toasts.deleted'), { onUndo: () => dispatch(saveHolding, holding) });
    }

    function openHoldingMenu(holding) {
      const openForm = (routeName) => () => openScreen(routeName, { holdingId: holding.id });
      const options = [
        !isOnCompanyPage && {
          label: t('portfolio.menu.company'),
          icon: Building,
          tone: 'blue',
          onSelect: () => openScreen('Company', { symbol: holding.symbol }),
        },
        {
          label: t('portfolio.menu.buy'),
          icon: CirclePlus,
          tone: 'teal',
          onSelect: openForm('BuyForm'),
        },
        {
          label: t('portfolio.menu.sell'),
          icon: CircleMinus,
          tone: 'amber',
          onSelect: openForm('SellForm'),
        },
        {
          label: t(hasManualPrice(holding) ? 'portfolio.menu.updatePrice' : 'portfolio.menu.price'),
          icon: Tag,
          tone: 'slate',
          onSelect: openForm('ManualPriceForm'),
        },
        { label: t('portfolio.menu.edit'), icon: Pencil, onSelect: openForm('HoldingForm') },
        {
          label: t('portfolio.form.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: () => removeHolding(holding),
        },
      ];
      showSheet({ title: holding.symbol, options: options.filter(Boolean) });
    }

    return { openHoldingMenu, removeHolding };
  }, [dispatch, isOnCompanyPage, openScreen, showSheet, showToast]);
}
