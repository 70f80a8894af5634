import Bell from 'lucide-react-native/icons/bell';
import Cake from 'lucide-react-native/icons/cake';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt';
import Target from 'lucide-react-native/icons/target';

import { AddButton } from '../../../components/AddButton';
import { useShowSheet } from '../../../components/overlays/SheetHost';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { t } from '../../../i18n';

const QUICK_ADD_FORMS = [
  { routeName: 'BillForm', icon: Receipt, tone: 'violet' },
  { routeName: 'AssetForm', icon: Landmark, tone: 'teal' },
  { routeName: 'GoalForm', icon: Target, tone: 'rose' },
  { routeName: 'HoldingForm', icon: ChartLine, tone: 'blue' },
  { routeName: 'NoteEditor', icon: NotebookPen, tone: 'violet' },
  { routeName: 'TaskForm', icon: ListChecks, tone: 'blue' },
  { routeName: 'HabitForm', icon: Flame, tone: 'amber' },
  { routeName: 'ReminderForm', icon: Bell, tone: 'blue' },
  { routeName: 'BirthdayForm', icon: Cake, tone: 'rose' },
];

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
