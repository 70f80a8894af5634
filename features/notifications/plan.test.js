import * as fc from 'fast-check';

import { planNotifications } from './plan';
import { createFakeNotifications } from '../../dev/fakes/notifications';
import { buildBill } from '../../test/builders/bills';
import { buildBirthday, buildReminder } from '../../test/builders/reminders';
import { buildRecords } from '../../test/records';
import { createRange } from '../../utils/collections';
import { addDays } from '../../utils/days';
import { REMINDER_REPEATS } from '../reminders/constants';
import { listRemindersOnDay } from '../reminders/occurrences';

const NOW = '2027-01-11T09:41:00';

const createPlan = (collections, now = NOW) =>
  planNotifications(buildRecords(collections), new Date(now));

/** Returns the instants at which a phone fires the plan from `now` to `end`, with the app closed. */
async function listDeliveryInstants(collections, { now = NOW, end }) {
  jest.useFakeTimers({ now: new Date(now) });
  const notifications = createFakeNotifications();
  for (const request of createPlan(collections, now)) await notifications.schedule(request);
  return notifications.listDeliveries(end).map(({ instant }) => `${instant.slice(0, 16)}Z`);
}

afterEach(() => jest.useRealTimers());

describe('reminders', () => {
  test.each([
    ['daily', '2027-01-12T09:00', { type: 'daily', hour: 9, minute: 0 }],
    ['weekly', '2027-01-17T18:30', { type: 'weekly', weekdayIndex: 6, hour: 18, minute: 30 }],
    ['monthly', '2027-01-28T09:00', { type: 'monthly', dayOfMonth: 28, hour: 9, minute: 0 }],
    [
      'yearly',
      '2026-12-31T09:00',
      { type: 'yearly', month: 12, dayOfMonth: 31, hour: 9, minute: 0 },
    ],
  ])('repeat %s from %s uses one repeating trigger', (repeat, at, expectedTrigger) => {
    const plan = createPlan({ reminders: [buildReminder({ repeat, at })] });

    expect(plan.map(({ trigger }) => trigger)).toEqual([expectedTrigger]);
  });

  test('an overdue reminder has no notification', () => {
    expect(createPlan({ reminders: [buildReminder({ at: '2027-01-11T09:41' })] })).toEqual([]);
  });

  test('a reminder years ahead has a notification', () => {
    const plan = createPlan({ reminders: [buildReminder({ at: '2037-01-11T09:00' })] });

    expect(plan.map(({ id }) => id)).toEqual(['reminder:passport:2037-01-11:09:00']);
  });

  test('a series that starts later does not fire before its start', async () => {
    const reminders = [buildReminder({ repeat: 'daily', at: '2027-01-14T09:00' })];

    const instants = await listDeliveryInstants({ reminders }, { end: '2027-01-15T23:59' });

    expect(instants).toEqual(['2027-01-14T09:00Z', '2027-01-15T09:00Z']);
  });

  test('a monthly reminder on the 31st fires once in each month', async () => {
    const reminders = [buildReminder({ repeat: 'monthly', at: '2027-01-31T09:00' })];

    const instants = await listDeliveryInstants({ reminders }, { end: '2027-05-01T23:59' });

    expect(instants).toEqual([
      '2027-01-31T09:00Z',
      '2027-02-28T09:00Z',
      '2027-03-31T09:00Z',
      '2027-04-30T09:00Z',
    ]);
  });

  test('a daily reminder still fires on day 101 with the app closed', async () => {
    const reminders = [buildReminder({ repeat: 'daily', at: '2027-01-01T09:00' })];

    const instants = await listDeliveryInstants(
      { reminders },
      { now: '2027-01-01T08:00', end: '2027-04-11T23:59' },
    );

    expect(instants[100]).toBe('2027-04-11T09:00Z');
  });

  test.each([
    ['a repeating trigger', '2027-09-25T08:00'],
    ['dated triggers', '2027-09-20T08:00'],
  ])('keeps the wall-clock time across a short day with %s', async (_description, now) => {
    setTimeZone('Pacific/Auckland');
    const reminders = [buildReminder({ repeat: 'daily', at: '2027-09-25T09:00' })];

    const instants = await listDeliveryInstants({ reminders }, { now, end: '2027-09-27T23:59' });

    expect(instants).toEqual(['2027-09-24T21:00Z', '2027-09-25T20:00Z', '2027-09-26T20:00Z']);
  });

  test('skips a time that passed before the clocks went back', () => {
    setTimeZone('Europe/London');
    const reminders = [buildReminder({ at: '2027-10-31T01:30' })];

    expect(createPlan({ reminders }, '2027-10-31T01:10Z')).toEqual([]);
  });

  test('fires on exactly the days that the app lists, for any series', async () => {
    const dayArbitrary = fc.integer({ min: 0, max: 800 }).map((n) => addDays('2027-01-01', n));
    const repeatArbitrary = fc.constantFrom(...REMINDER_REPEATS);

    await fc.assert(
      fc.asyncProperty(dayArbitrary, dayArbitrary, repeatArbitrary, async (day, today, repeat) => {
        const reminders = [buildReminder({ repeat, at: `${day}T09:00` })];
        const days = createRange(60).map((index) => addDays(today, index));
        const listedDays = days.filter((each) => listRemindersOnDay(reminders, each).length > 0);

        const instants = await listDeliveryInstants(
          { reminders },
          { now: `${today}T08:00`, end: `${days.at(-1)}T23:59` },
        );

        expect(instants).toEqual(listedDays.map((each) => `${each}T09:00Z`));
      }),
      { numRuns: 300 },
    );
  });
});

describe('birthdays', () => {
  test.each([
    ['2027-01-11T08:00', '2027-12-31', '2027-02-28T09:00Z'],
    ['2027-03-01T08:00', '2028-12-31', '2028-02-29T09:00Z'],
  ])('from %s to %s, 29 February fires at %s', async (now, end, expectedInstant) => {
    const birthdays = [buildBirthday({ day: 29, month: 2 })];

    expect(await listDeliveryInstants({ birthdays }, { now, end })).toEqual([expectedInstant]);
  });

  test('any other birthday repeats yearly at 09:00', () => {
    expect(createPlan({ birthdays: [buildBirthday()] })).toMatchObject([
      {
        title: "Mum's birthday",
        trigger: { type: 'yearly', month: 1, dayOfMonth: 13, hour: 9, minute: 0 },
      },
    ]);
  });
});

describe('bill alerts', () => {
  test.each([
    [0, 'bill:rent:2027-01-20:09:00', 'Due today'],
    [1, 'bill:rent:2027-01-19:09:00', 'Due tomorrow'],
    [3, 'bill:rent:2027-01-17:09:00', 'Due in 3 days'],
    [7, 'bill:rent:2027-01-13:09:00', 'Due in 7 days'],
  ])('%i days before is %s and reads "%s", without the amount', (alertDaysBefore, id, body) => {
    const [request] = createPlan({ bills: [buildBill({ alertDaysBefore })] });

    expect(request).toMatchObject({ id, title: 'Rent', body });
  });

  test('starts with the following due date when the first alert has passed', () => {
    const [request] = createPlan({
      bills: [buildBill({ nextDue: '2027-01-12', alertDaysBefore: 3 })],
    });

    expect(request.id).toBe('bill:rent:2027-02-09:09:00');
  });

  test('stops at the end date', () => {
    const bills = [buildBill({ alertDaysBefore: 0, endDate: '2027-02-20' })];

    expect(createPlan({ bills })).toHaveLength(2);
  });

  test.each([
    ['without an alert', { alertDaysBefore: null }],
    ['that is paused', { alertDaysBefore: 1, active: false }],
    ['that has ended', { alertDaysBefore: 1, endDate: '2027-01-01' }],
  ])('a bill %s has no notification', (_description, overrides) => {
    expect(createPlan({ bills: [buildBill(overrides)] })).toEqual([]);
  });
});

describe('with more than 60 notifications', () => {
  const oneTimeReminders = createRange(100).map((index) =>
    buildReminder({ id: `r${index}`, at: `${addDays('2027-04-21', -index)}T12:00` }),
  );

  test('keeps the 60 soonest', () => {
    const ids = createPlan({ reminders: oneTimeReminders }).map(({ id }) => id);

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([
      60,
      'reminder:r99:2027-01-12:12:00',
      'reminder:r40:2027-03-12:12:00',
    ]);
  });

  test('keeps a weekly trigger before sooner one-time reminders', () => {
    const soonReminders = oneTimeReminders.map((each) => ({ ...each, at: '2027-01-11T12:00' }));
    const weeklyReminder = buildReminder({ repeat: 'weekly', at: '2027-01-17T09:00' });

    const [request] = createPlan({ reminders: [...soonReminders, weeklyReminder] });

    expect(request.id).toBe('reminder:passport:weekly:09:00');
  });
});
