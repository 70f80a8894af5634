import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Receipt from 'lucide-react-native/icons/receipt';
import Wallet from 'lucide-react-native/icons/wallet';

/** The bottom tabs and their sections, in display order. A section's `name` is its route name. */
export const TABS = [
  { name: 'Dashboard', icon: LayoutGrid, sections: [{ name: 'Dashboard', icon: LayoutGrid }] },
  { name: 'Money', icon: Wallet, sections: [{ name: 'Bills', icon: Receipt }] },
  { name: 'More', icon: Ellipsis, sections: [{ name: 'More', icon: Ellipsis }] },
];

export function findTabOfSection(sectionName) {
  return TABS.find((tab) => tab.sections.some((section) => section.name === sectionName));
}
