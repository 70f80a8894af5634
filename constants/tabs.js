import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Building from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Telescope from 'lucide-react-native/icons/telescope';
import Wallet from 'lucide-react-native/icons/wallet';

/** The bottom tabs and their sections, in display order. A section's `name` is its route name. */
export const TABS = [
  { name: 'Dashboard', icon: LayoutGrid, sections: [{ name: 'Dashboard', icon: LayoutGrid }] },
  {
    name: 'Money',
    icon: Wallet,
    sections: [
      { name: 'Bills', icon: Receipt },
      { name: 'Assets', icon: Landmark },
      { name: 'AssetMap', icon: LayoutDashboard },
      { name: 'Goals', icon: Target },
      { name: 'Projection', icon: Telescope },
    ],
  },
  {
    name: 'Investments',
    icon: ChartLine,
    sections: [
      { name: 'Portfolio', icon: ChartLine },
      { name: 'Research', icon: NotebookPen },
      { name: 'Coverage', icon: Building },
      { name: 'Markets', icon: Globe },
      { name: 'Learn', icon: BookOpen },
    ],
  },
  {
    name: 'Life',
    icon: Sprout,
    sections: [
      { name: 'Tasks', icon: ListChecks },
      { name: 'Habits', icon: Flame },
      { name: 'Reminders', icon: Bell },
      { name: 'Gym', icon: Dumbbell },
      { name: 'Timetable', icon: CalendarDays },
    ],
  },
  { name: 'More', icon: Ellipsis, sections: [{ name: 'More', icon: Ellipsis }] },
];

export function findTabOfSection(sectionName) {
  return TABS.find((tab) => tab.sections.some((section) => section.name === sectionName));
}
