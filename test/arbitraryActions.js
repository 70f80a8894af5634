import * as fc from 'fast-check';

import {
  arbitraryAmount as amount,
  arbitraryCurrency as currency,
  arbitraryDay as day,
  arbitraryId as id,
  arbitraryInstant as instant,
  arbitraryLocalDateTime as localDateTime,
  arbitraryPositiveAmount as positiveAmount,
  arbitraryPreciseValue as preciseValue,
  arbitrarySymbol as symbol,
  arbitraryText as text,
  createObjectArbitrary as object,
  createRangeArbitrary as range,
} from './arbitraries';
import { INDUSTRIES } from '../constants/industries';
import { ACCENT_TONES } from '../constants/theme';
import * as assets from '../features/assets/actions';
import { ASSET_CATEGORIES } from '../features/assets/constants';
import * as bills from '../features/bills/actions';
import { BILL_FREQUENCIES, BILL_ICON_NAMES } from '../features/bills/constants';
import * as goals from '../features/goals/actions';
import * as gym from '../features/gym/actions';
import * as habits from '../features/habits/actions';
import { setArticleRead } from '../features/learn/actions';
import * as portfolio from '../features/portfolio/actions';
import * as reminders from '../features/reminders/actions';
import { REMINDER_REPEATS } from '../features/reminders/constants';
import * as research from '../features/research/actions';
import * as baseCurrency from '../features/settings/baseCurrency';
import * as tasks from '../features/tasks/actions';
import * as timetable from '../features/timetable/actions';
import {
  APPEARANCES,
  INCOME_FREQUENCIES,
  setExchangeRate,
  updateSettings,
} from '../store/settings';
import { findById } from '../utils/collections';

const oneOf = (values) => fc.constantFrom(...values);
const optional = fc.option;
const flag = fc.boolean();
const color = oneOf(ACCENT_TONES);
const industry = oneOf(INDUSTRIES);

/** Returns an arbitrary `[action, ...args]`. */
const call = (action, ...args) => fc.tuple(fc.constant(action), ...args);

/** Wraps an action on one record so that it runs only while that record exists, as in the UI. */
const requireRecord =
  (collectionName, action) =>
  (records, recordId, ...args) =>
    findById(records[collectionName], recordId) ? action(records, recordId, ...args) : {};

const bill = object({
  id,
  sectionId: oneOf(['home', 'personal', null]),
  newSectionName: text,
  name: text,
  amount,
  currency,
  exchangeRate: optional(preciseValue),
  frequency: oneOf(BILL_FREQUENCIES),
  nextDue: day,
  endDate: optional(day),
  alertDaysBefore: oneOf([null, 0, 7]),
  icon: optional(oneOf(BILL_ICON_NAMES)),
});
const asset = object({
  id,
  name: text,
  category: oneOf(ASSET_CATEGORIES),
  value: amount,
  isLiability: flag,
  updatedAt: instant,
});
const goal = object({
  id,
  name: text,
  size: oneOf(['small', 'big']),
  target: positiveAmount,
  saved: amount,
  deadline: optional(day),
});
const holding = object({
  id,
  symbol,
  shares: preciseValue,
  avgCost: preciseValue,
  currency,
  manualPrice: optional(preciseValue),
  quoteUnit: oneOf(['major', 'minor']),
});
const noteDraft = object({
  id,
  continuationId: fc.constant('continuation'),
  symbol: optional(symbol),
  industry,
  title: fc.string(),
  body: text,
});
const task = object({ listId: oneOf(['daily', 'weekly', 'general']), text });
const reminder = object({ id, title: text, at: localDateTime, repeat: oneOf(REMINDER_REPEATS) });
const birthday = object({
  id,
  name: text,
  day: range(1, 28),
  month: range(1, 12),
  year: optional(range(1900, 2027)),
});
const exercise = object({
  weekIndex: range(0, 3),
  dayIndex: range(0, 6),
  exercise: text,
  sets: range(1, 100),
  reps: range(1, 1000),
  weight: optional(range(0, 40_000).map((quarters) => quarters / 4)),
  weightUnit: oneOf(['kg', 'lb']),
});
const block = object({
  id,
  day: range(0, 6),
  start: oneOf(['00:00', '09:30']),
  end: oneOf(['09:31', '24:00']),
  title: text,
  color,
});
const settings = object({
  appearance: oneOf(APPEARANCES),
  hapticsOn: flag,
  areAmountsHidden: flag,
  isPortfolioIncluded: flag,
  projectionYears: range(1, 40),
  projectionGrowthPct: range(-10, 30).map((halves) => halves / 2),
  projectionMonthlySaving: optional(amount),
  stepGoal: range(1, 700_000),
});
const income = object({ amount: range(0, 1e9), frequency: oneOf(INCOME_FREQUENCIES) });

const convertIfAllowed = (...args) =>
  baseCurrency.canConvertBaseCurrency(...args) ? baseCurrency.convertBaseCurrency(...args) : {};

const addTaskWithNewId = (records, values) =>
  tasks.addTask(records, { ...values, id: `task-${records.tasks.length}` });

const onFirstTask = (action) => (records, value) =>
  records.tasks.length > 0 ? action(records, records.tasks[0].id, value) : {};

/** An arbitrary `[action, ...args]` over the actions of every feature. */
export const arbitraryAction = fc.oneof(
  call(updateSettings, settings),
  call(setExchangeRate, currency, optional(preciseValue)),
  call(convertIfAllowed, currency, fc.oneof(preciseValue, oneOf([0.0065, 0.92, 1.085]))),
  call(baseCurrency.relabelBaseCurrency, currency),
  call(bills.saveIncome, income),
  call(bills.saveBillForm, bill, object({ newSectionId: id, today: day })),
  call(requireRecord('bills', bills.markBillPaid), id),
  call(bills.setBillActive, id, flag),
  call(bills.rollBillsForward, day),
  call(bills.deleteBill, id),
  call(bills.deleteSection, id, fc.constant('home')),
  call(assets.saveAsset, asset),
  call(assets.deleteAsset, id),
  call(assets.recordNetWorth, day),
  call(assets.saveNetWorthSnapshot, object({ date: day, value: amount })),
  call(goals.saveGoal, goal, day),
  call(goals.addToGoal, id, amount, day),
  call(goals.deleteGoal, id),
  call(portfolio.saveHoldingForm, holding, optional(preciseValue)),
  call(requireRecord('holdings', portfolio.sellShares), id, preciseValue),
  call(portfolio.setManualPrice, id, optional(preciseValue)),
  call(portfolio.recordPortfolioSnapshot, day),
  call(research.saveNoteDraft, noteDraft, instant),
  call(setArticleRead, id, flag),
  call(research.saveWatchItem, object({ symbol, industry, addedAt: instant })),
  call(research.deleteWatchItem, symbol),
  call(addTaskWithNewId, task),
  call(onFirstTask(tasks.setTaskDoneAt), optional(localDateTime)),
  call(onFirstTask(tasks.reorderTask), range(0, 2)),
  call(tasks.saveTaskList, object({ id, name: text })),
  call(requireRecord('taskLists', tasks.deleteTaskList), id),
  call(habits.saveHabit, object({ id, name: text, color }), day),
  call(habits.setHabitDayDone, object({ habitId: id, day, isDone: flag }), day),
  call(reminders.saveReminder, reminder),
  call(reminders.saveBirthday, birthday),
  call(gym.saveStepDay, object({ date: day, steps: range(0, 100_000) })),
  call(gym.saveExerciseForm, exercise, fc.constant(null)),
  call(gym.setWeightUnit, oneOf(['kg', 'lb'])),
  call(gym.copyWeek, range(0, 3), fc.subarray([0, 1, 2, 3])),
  call(timetable.saveTimetableBlocks, fc.array(block, { maxLength: 2 })),
);
