import { screen } from '@testing-library/react-native';

import { buildReminder } from '../../../test/builders/reminders';
import { renderApp } from '../../../test/renderApp';
import { fillField, pickDate, pressButton, pressRadio } from '../../../test/userActions';

async function openNewForm() {
  const app = await renderApp({ path: '/life/reminders' });
  await pressButton('Add a reminder');
  return app;
}

test('stores the title, wall-clock time and repeat', async () => {
  const { readStoredRecords } = await openNewForm();
  await fillField('Title', 'Read the meters');
  await pickDate('Date', '2027-01-31');
  await pickDate('Time', '18:15');
  await pressRadio('Monthly');

  await pressButton('Save reminder');

  expect((await readStoredRecords()).reminders).toMatchObject([
    { title: 'Read the meters', at: '2027-01-31T18:15', repeat: 'monthly' },
  ]);
});

test('suggests the next full hour', async () => {
  await openNewForm();

  expect(screen.getByText('Next: Today, 10:00')).toBeOnTheScreen();
});

test('says when a one-time reminder is already past', async () => {
  await openNewForm();

  await pickDate('Time', '08:00');

  expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
});

test('rejects a blank title', async () => {
  await openNewForm();

  await pressButton('Save reminder');

  expect(screen.getByText('Say what to remind you of.')).toBeOnTheScreen();
});

test('editing the title keeps the anchor of a monthly series', async () => {
  const reminder = buildReminder({ at: '2026-12-31T09:00', repeat: 'monthly' });
  const { readStoredRecords } = await renderApp({
    path: '/life/reminders',
    now: '2027-02-10T09:41:00',
    records: { reminders: [reminder] },
  });
  await pressButton(/^Renew passport/);
  await fillField('Title', 'Read the meters');

  await pressButton('Save reminder');

  expect((await readStoredRecords()).reminders).toMatchObject([
    { title: 'Read the meters', at: '2026-12-31T09:00' },
  ]);
});
