import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';

import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useAppStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';
import { removeById } from '../../../utils/collections';
import { deleteSection, restoreSection } from '../actions';
import { getSectionTone, useSections } from './useSections';

/** Returns the function that opens the menu of `section`. */
export function useSectionMenu(section) {
  const { records, dispatch } = useAppStore();
  const otherSections = removeById(useSections(), section.id);
  const openScreen = useOpenScreen();
  const showSheet = useShowSheet();
  const showToast = useShowToast();

  function removeSection(targetSection, billIds) {
    dispatch(deleteSection, section.id, targetSection.id);
    showToast(t('bills.sections.deleted'), {
      onUndo: () => dispatch(restoreSection, section, billIds),
    });
  }

  function confirmRemoval() {
    const sectionBills = records.getState().bills.filter((bill) => bill.sectionId === section.id);
    const billIds = sectionBills.map((bill) => bill.id);
    if (billIds.length === 0) {
      removeSection(otherSections[0], billIds);
      return;
    }
    showSheet({
      title: t('bills.sections.deleteTitle'),
      message: t('bills.sections.deleteMessage', { count: billIds.length }),
      options: otherSections.map((targetSection) => ({
        label: t('bills.sections.moveTo', { name: targetSection.name }),
        icon: FolderInput,
        tone: getSectionTone(targetSection),
        onSelect: () => removeSection(targetSection, billIds),
      })),
    });
  }

  return function openSectionMenu() {
    const isLastSection = otherSections.length === 0;
    const options = [
      {
        label: t('bills.sections.addBill'),
        icon: Plus,
        onSelect: () => openScreen('BillForm', { sectionId: section.id }),
      },
      {
        label: t('bills.sections.rename'),
        icon: Pencil,
        onSelect: () => openScreen('BillSectionForm', { sectionId: section.id }),
      },
      !isLastSection && {
        label: t('bills.sections.delete'),
        icon: Trash,
        isDestructive: true,
        onSelect: confirmRemoval,
      },
    ];
    showSheet({
      title: section.name,
      message: isLastSection ? t('bills.sections.lastStays') : undefined,
      options: options.filter(Boolean),
    });
  };
}
