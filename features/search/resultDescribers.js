import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flame from 'lucide-react-native/icons/flame';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Target from 'lucide-react-native/icons/target';

import { t } from '../../i18n';
import { findById } from '../../utils/collections';
import { formatDay, formatShortDay, formatWeekday } from '../../utils/dayFormat';
import { joinDay } from '../../utils/days';
import { getBillIcon } from '../bills/icons';
import { REFERENCE_LEAP_YEAR } from '../reminders/constants';
import { findReminderDayOnOrAfter, splitLocalDateTime } from '../reminders/occurrences';
import { findCompany } from '../research/companies';
import { formatIndustry } from '../research/industries';
import { createExcerpt, getNoteTitle } from '../research/notes';
import { getLastResetDay, isTaskDone } from '../tasks/completion';

const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

function describeTask(task, list, today) {
  return joinParts(list.name, isTaskDone(task, getLastResetDay(list, today)) && t('search.done'));
}

function describeReminder(reminder, today) {
  const { day, time } = splitLocalDateTime(reminder.at);
  return joinParts(formatShortDay(findReminderDayOnOrAfter(reminder, today) ?? day, today), time);
}

/**
 * For each kind of result, `(item, { formatter, query, taskLists, today }) => description`: the row's
 * content, and the `routeName` and `params` that open the item. A row without `icon` shows the symbol.
 */
export const RESULT_DESCRIBERS = {
  bills: (bill) => ({
    icon: getBillIcon(bill),
    tone: 'violet',
    title: bill.name,
    subtitle: t(`bills.frequencies.${bill.frequency}`),
    amount: bill.amount,
    currency: bill.currency,
    routeName: 'BillForm',
    params: { billId: bill.id },
  }),
  assets: (asset) => ({
    icon: Landmark,
    tone: asset.isLiability ? 'rose' : 'blue',
    title: asset.name,
    subtitle: t(`assets.groups.${asset.isLiability ? 'liabilities' : asset.category}`),
    amount: asset.isLiability ? -asset.value : asset.value,
    routeName: 'AssetForm',
    params: { assetId: asset.id },
  }),
  goals: (goal, { formatter: { formatAmount } }) => ({
    icon: Target,
    tone: 'teal',
    title: goal.name,
    subtitle: t('search.goalProgress', {
      saved: formatAmount(goal.saved, { style: 'trimmed' }),
      target: formatAmount(goal.target, { style: 'trimmed' }),
    }),
    routeName: 'GoalForm',
    params: { goalId: goal.id },
  }),
  holdings: ({ symbol, shares }, { formatter: { formatNumber } }) => ({
    title: symbol,
    subtitle: joinParts(
      findCompany(symbol)?.name,
      t('company.tags.owned', { shares: formatNumber(shares, { isPrivate: true }) }),
    ),
    routeName: 'Company',
    params: { symbol },
  }),
  notes: (note, { query }) => ({
    icon: NotebookPen,
    tone: 'violet',
    title: getNoteTitle(note),
    subtitle: joinParts(note.symbol, createExcerpt(note.body, query)),
    routeName: 'NoteEditor',
    params: { noteId: note.id },
  }),
  tasks: (task, { taskLists, today }) => ({
    icon: ListChecks,
    tone: 'teal',
    title: task.text,
    subtitle: describeTask(task, findById(taskLists, task.listId), today),
    routeName: 'TaskForm',
    params: { taskId: task.id },
  }),
  habits: (habit) => ({
    icon: Flame,
    tone: habit.color,
    title: habit.name,
    routeName: 'HabitDetail',
    params: { habitId: habit.id },
  }),
  reminders: (reminder, { today }) => ({
    icon: Bell,
    tone: 'blue',
    title: reminder.title,
    subtitle: describeReminder(reminder, today),
    routeName: 'ReminderForm',
    params: { reminderId: reminder.id },
  }),
  birthdays: (birthday) => ({
    icon: Cake,
    tone: 'rose',
    title: birthday.name,
    subtitle: formatDay(joinDay(REFERENCE_LEAP_YEAR, birthday.month, birthday.day), 'short'),
    routeName: 'BirthdayForm',
    params: { birthdayId: birthday.id },
  }),
  timetableBlocks: (block) => ({
    icon: CalendarDays,
    tone: 'amber',
    title: block.title,
    subtitle: joinParts(formatWeekday(block.day, 'weekday'), `${block.start}–${block.end}`),
    routeName: 'TimetableBlockForm',
    params: { blockId: block.id },
  }),
  companies: ({ symbol, name, sector }) => ({
    title: name ?? symbol,
    subtitle: joinParts(name && symbol, sector && formatIndustry(sector)),
    routeName: 'Company',
    params: { symbol },
  }),
  articles: (article) => ({
    icon: BookOpen,
    tone: 'slate',
    title: article.title,
    subtitle: joinParts(t(`search.articleSections.${article.section}`), article.author),
    // A book has no page of its own.
    ...(article.section === 'books'
      ? { routeName: 'Learn', params: { view: 'books' } }
      : { routeName: 'Article', params: { articleId: article.id } }),
  }),
};
