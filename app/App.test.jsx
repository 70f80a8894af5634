import { fireEvent, screen } from '@testing-library/react-native';

import { MANIFEST_KEY } from '../store/storageFormat';
import { buildBill } from '../test/builders/bills';
import { advanceTime, renderApp } from '../test/renderApp';
import { fillField, pressButton } from '../test/userActions';

async function saveIncomeToFullDisk() {
  const app = await renderApp();
  jest.spyOn(app.services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));
  await pressButton('Add income');
  await fillField('Income', '3000');
  await pressButton('Save income');
  return app;
}

test("starts in the region's currency", async () => {
  await renderApp({ path: '/money/bills', regionCurrency: 'GBP' });

  expect(screen.getByTestId('bills-total')).toHaveTextContent('£0.00');
});

test('opens a section from the drawer', async () => {
  await renderApp();

  await pressButton('Open menu');
  fireEvent.press(screen.getByText('Bills', { includeHiddenElements: true }));
  await advanceTime(1000);

  expect(screen.getByTestId('bills-total')).toBeOnTheScreen();
});

test('shows a banner when a save fails', async () => {
  await saveIncomeToFullDisk();

  expect(screen.getByText('Your latest changes are not saved')).toBeOnTheScreen();
});

test('stores the edit and removes the banner when a retry succeeds', async () => {
  const { readStoredRecords } = await saveIncomeToFullDisk();

  await pressButton('Try again');

  expect((await readStoredRecords()).settings.monthlyIncome).toBe(3000);
  expect(screen.queryByText('Your latest changes are not saved')).not.toBeOnTheScreen();
});

test('opens the recovery screen on a corrupt value without overwriting it', async () => {
  const { services, restartApp } = await renderApp({ records: { bills: [buildBill()] } });
  services.storage.values.set(MANIFEST_KEY, '{"schemaVer');
  const expectedValues = new Map(services.storage.values);

  await restartApp();

  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
  expect(services.storage.values).toEqual(expectedValues);
});

test('leaves the recovery screen when a second read succeeds', async () => {
  const { services, restartApp } = await renderApp({ records: { bills: [buildBill()] } });
  jest.spyOn(services.storage, 'multiGet').mockRejectedValueOnce(new Error('I/O error'));
  await restartApp();

  await pressButton('Try again');

  expect(screen.getByTestId('dashboard-bill-total')).toHaveTextContent('$1,200.00');
});

test('shows the error screen when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({ records: { bills: [buildBill({ amount: 'not a number' })] } });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();
});
