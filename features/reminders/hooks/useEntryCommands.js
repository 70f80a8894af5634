import Bell from 'lucide-react-native/icons/bell';
import Cake from 'lucide-react-native/icons/cake';
import { useMemo } from 'react';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useShowToast } from '../../../context/ToastContext';
import { useHaptics } from '../../../hooks/useHaptics';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { deleteBirthday, deleteReminder, saveBirthday, saveReminder } from '../actions';

const KINDS = {
  reminder: {
    routeName: 'ReminderForm',
    idParam: 'reminderId',
    saveAction: saveReminder,
    deleteAction: deleteReminder,
  },
  birthday: {
    routeName: 'BirthdayForm',
    idParam: 'birthdayId',
    saveAction: saveBirthday,
    deleteAction: deleteBirthday,
  },
};

/** What the user can do to a reminder or birthday, with its feedback. The result is stable. */
export function useEntryCommands() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();
  const playHaptic = useHaptics();

  return useMemo(() => {
    /** Without `record`, the form creates one. */
    function openForm(kind, record) {
      const { routeName, idParam } = KINDS[kind];
      openScreen(routeName, record && { [idParam]: record.id });
    }

    function openAddMenu() {
      const createOption = (kind, icon, tone) => ({
        label: t(`reminders.${kind}.label`),
        description: t(`reminders.${kind}.description`),
        icon,
        tone,
        onSelect: () => openForm(kind),
      });
      showSheet({
        title: t('reminders.addTitle'),
        options: [createOption('reminder', Bell, 'blue'), createOption('birthday', Cake, 'rose')],
      });
    }

    function removeRecord(kind, record, message = t(`reminders.${kind}.deleted`)) {
      const { saveAction, deleteAction } = KINDS[kind];
      dispatch(deleteAction, record.id);
      showToast(message, { onUndo: () => dispatch(saveAction, record) });
    }

    function completeReminder(reminder) {
      playHaptic('success');
      removeRecord('reminder', reminder, t('reminders.reminder.completed'));
    }

    return { openForm, openAddMenu, removeRecord, completeReminder };
  }, [dispatch, openScreen, playHaptic, showSheet, showToast]);
}
