import { screen } from '@testing-library/react-native';

import { createScenarioRecords } from '../../dev/scenarios';
import { createInitialRecords } from '../../store/initialRecords';
import { chooseImportFile, confirmDeleteAll, exportFile, importFile } from '../backupActions';
import { buildExportText } from '../builders/backup';
import { buildBill } from '../builders/bills';
import { buildReminder } from '../builders/reminders';
import { buildTask } from '../builders/tasks';
import { advanceTime, renderApp } from '../renderApp';
import { fillField, pressButton, pressTab } from '../userActions';

const listPendingTitles = ({ notifications }) =>
  notifications.listPending().map(({ title }) => title);

test('acceptance check 12: delete all', async () => {
  const records = createScenarioRecords('sample', { today: '2027-01-11' });
  const { readStoredRecords } = await renderApp({ path: '/more', records });

  await pressButton('Delete all data');
  await confirmDeleteAll();

  expect(screen.getByRole('button', { name: 'Add income' })).toBeOnTheScreen();
  await pressTab('Money');
  expect(screen.getByTestId('bills-total')).toHaveTextContent('$0.00');
  await advanceTime(60_000);
  expect(await readStoredRecords()).toEqual(createInitialRecords('USD'));
});

test('an amount typed with a decimal comma imports unchanged under another locale', async () => {
  const germanPhone = await renderApp({ path: '/money/bills', locale: 'de-DE' });
  await pressButton('Add a bill');
  await fillField('Name', 'Strom');
  await fillField('Amount', '47,35');
  await pressButton('Save bill');
  await germanPhone.restartApp({ path: '/more/export' });
  const text = await exportFile(germanPhone.services);
  screen.unmount();
  const { services } = await renderApp({ path: '/more/import', locale: 'en-US' });

  await importFile(services, text);
  await pressButton('Go to the dashboard');

  expect(screen.getByTestId('dashboard-bill-total')).toHaveTextContent('$47.35');
});

describe('on a phone that has a reminder', () => {
  const records = { reminders: [buildReminder({ title: 'Old', at: '2027-02-01T09:00' })] };
  const text = buildExportText({
    reminders: [
      { id: 'dentist', title: 'Dentist', at: '2027-02-02T09:00', repeat: 'none' },
      { id: 'garage', title: 'Garage', at: '2027-02-03T09:00', repeat: 'none' },
    ],
  });

  test('exactly the imported reminders are pending after an import', async () => {
    const { services } = await renderApp({ path: '/more/import', records });
    await advanceTime(2000);

    await importFile(services, text);
    await advanceTime(2000);

    expect(listPendingTitles(services)).toEqual(['Dentist', 'Garage']);
  });

  test('no notification is pending after delete-all', async () => {
    const { services } = await renderApp({ path: '/more/delete-all', records });
    await advanceTime(2000);
    expect(listPendingTitles(services)).toEqual(['Old']);

    await confirmDeleteAll();
    await advanceTime(2000);

    expect(listPendingTitles(services)).toEqual([]);
  });
});

test('importing twice after delete-all neither skips nor duplicates a record', async () => {
  const tasks = [2, 0, 1].map((order) => buildTask({ id: `task-${order}`, order }));
  const bills = [buildBill(), buildBill({ id: 'water', name: 'Water', amount: 30 })];
  const app = await renderApp({ path: '/more/export', records: { tasks, bills } });
  const text = await exportFile(app.services);
  await app.restartApp({ path: '/more/delete-all' });
  await confirmDeleteAll();

  for (let importCount = 0; importCount < 2; importCount += 1) {
    await app.restartApp({ path: '/more/import' });
    await importFile(app.services, text);
  }
  await app.restartApp({ path: '/' });

  const { taskLists, billSections } = createInitialRecords('USD');
  expect(await app.readStoredRecords()).toMatchObject({ tasks, bills, taskLists, billSections });
  expect(screen.getByTestId('dashboard-bill-total')).toHaveTextContent('$1,230.00');
});

test.each([
  [
    "the last bill's amount in text",
    buildExportText({ bills: [buildBill({ id: 'water' }), buildBill({ amount: 'abc' })] }),
    'Bill 2, Rent: the amount is not a number',
  ],
  ['its end missing', buildExportText({ bills: [buildBill()] }).slice(0, -20), 'cut short'],
  ['an empty object', '{}', 'not an Evenkeel export'],
])('a file with %s is rejected and storage stays identical', async (_name, text, message) => {
  const { services } = await renderApp({ path: '/more/import', records: { bills: [buildBill()] } });
  const expectedValues = new Map(services.storage.values);

  await chooseImportFile(services, text);

  expect(screen.getByTestId('import-error')).toHaveTextContent(message, { exact: false });
  expect(services.storage.values).toEqual(expectedValues);
});
