import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Sun from 'lucide-react-native/icons/sun';

import { splitIntoChunks } from '../../utils/text';

const MAX_CHIP_LABEL_LENGTH = 28;

export const LIST_ICONS = {
  daily: Sun,
  weekly: CalendarRange,
  general: ListChecks,
  custom: ListTodo,
};

/** A list with a long name has a shortened chip, and shows the whole name above its tasks. */
export function hasLongName({ name }) {
  return name.length > MAX_CHIP_LABEL_LENGTH;
}

export function formatChipLabel(list) {
  if (!hasLongName(list)) return list.name;
  return `${splitIntoChunks(list.name, MAX_CHIP_LABEL_LENGTH)[0].trimEnd()}…`;
}
