import { sortBy } from '../../utils/collections';
import { getWeekdayIndex } from '../../utils/days';
import { listRemindersOnDay } from '../reminders/occurrences';
import { listBlocksOnWeekday } from '../timetable/blocks';

/**
 * Returns the day's timetable blocks and reminders in time order, as `[{ key, start, end, block }]`
 * and `[{ key, start, end, reminder }]`. A reminder ends when it starts.
 */
export function listAgendaEntries({ timetableBlocks, reminders }, day) {
  const blockEntries = listBlocksOnWeekday(timetableBlocks, getWeekdayIndex(day)).map((block) => ({
    key: `block:${block.id}`,
    start: block.start,
    end: block.end,
    block,
  }));
  const reminderEntries = listRemindersOnDay(reminders, day).map(({ reminder, time }) => ({
    key: `reminder:${reminder.id}`,
    start: time,
    end: time,
    reminder,
  }));
  return sortBy([...reminderEntries, ...blockEntries], (entry) => entry.start);
}

export function hasEntryEnded(entry, time) {
  return entry.end <= time;
}

/** Returns at most `maxCount` entries in order: those not ended at `time`, then the latest others. */
export function limitAgendaEntries(entries, time, maxCount) {
  const openEntries = entries.filter((entry) => !hasEntryEnded(entry, time));
  const endedEntries = entries.filter((entry) => hasEntryEnded(entry, time));
  const keptEntries = [...openEntries, ...endedEntries.reverse()].slice(0, maxCount);
  return entries.filter((entry) => keptEntries.includes(entry));
}
