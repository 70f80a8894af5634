import Receipt from 'lucide-react-native/icons/receipt';

import { AddButton } from '../../../components/AddButton';
import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

const QUICK_ADD_FORMS = [{ routeName: 'BillForm', icon: Receipt, tone: 'violet' }];

export function QuickAddButton() {
  const showSheet = useShowSheet();
  const openScreen = useOpenScreen();

  function openQuickAdd() {
    showSheet({
      title: t('dashboard.quickAdd.title'),
      options: QUICK_ADD_FORMS.map(({ routeName, icon, tone }) => ({
        label: t(`dashboard.quickAdd.${routeName}`),
        icon,
        tone,
        onSelect: () => openScreen(routeName),
      })),
    });
  }

  return <AddButton label={t('dashboard.quickAdd.title')} onPress={openQuickAdd} />;
}
