import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo } from 'react';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useFormatter } from '../../../context/FormatterContext';
import { useShowToast } from '../../../context/ToastContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useDispatch } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { formatShortDay } from '../../../utils/dayFormat';
import { deleteBill, markBillPaid, restoreBill, setBillActive, setBillDueDate } from '../actions';
import { getFollowingDueDate, hasBillEnded, isBillRunning } from '../schedule';

/** What the user can do to a bill, with its feedback. The functions keep their identity. */
export function useBillCommands() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const playHaptic = useHaptics();
  const today = useToday();
  const { formatAmount } = useFormatter();

  return useMemo(() => {
    function removeBill(bill) {
      dispatch(deleteBill, bill.id);
      showToast(t('bills.toasts.deleted'), { onUndo: () => dispatch(restoreBill, bill) });
    }

    function payBill(bill) {
      const nextDue = getFollowingDueDate(bill);
      const message = hasBillEnded({ ...bill, nextDue })
        ? t('bills.toasts.paidLast')
        : t('bills.toasts.paid', { day: formatShortDay(nextDue, today) });
      dispatch(markBillPaid, bill.id);
      playHaptic('success');
      showToast(message, { onUndo: () => dispatch(setBillDueDate, bill.id, bill.nextDue) });
    }

    function togglePause(bill) {
      dispatch(setBillActive, bill.id, !bill.active);
      showToast(t(bill.active ? 'bills.toasts.paused' : 'bills.toasts.resumed'));
    }

    function openBillMenu(bill) {
      const payOption = {
        label: t('bills.menu.markPaid'),
        description: t('bills.menu.markPaidDescription', {
          amount: formatAmount(bill.amount, { currency: bill.currency }),
          day: formatShortDay(bill.nextDue, today),
        }),
        icon: CircleCheck,
        tone: 'teal',
        onSelect: () => payBill(bill),
      };
      const pauseOption = {
        label: t(bill.active ? 'bills.menu.pause' : 'bills.menu.resume'),
        description: bill.active ? t('bills.menu.pauseDescription') : undefined,
        icon: bill.active ? Pause : Play,
        tone: 'amber',
        onSelect: () => togglePause(bill),
      };
      const options = [
        isBillRunning(bill) && payOption,
        {
          label: t('bills.menu.edit'),
          icon: Pencil,
          onSelect: () => openScreen('BillForm', { billId: bill.id }),
        },
        !hasBillEnded(bill) && pauseOption,
        {
          label: t('bills.form.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: () => removeBill(bill),
        },
      ];
      showSheet({ title: bill.name, options: options.filter(Boolean) });
    }

    return { openBillMenu, removeBill };
  }, [dispatch, formatAmount, openScreen, playHaptic, showSheet, showToast, today]);
}
