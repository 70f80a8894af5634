import { screen } from '@testing-library/react-native';

import { importFile } from '../../../test/backupActions';
import { buildExportText } from '../../../test/builders/backup';
import { buildBill } from '../../../test/builders/bills';
import { advanceTime, renderApp, setAppState } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const PATH = '/more/restore-points';

async function saveIncome() {
  const app = await renderApp();
  await pressButton('Add income');
  await fillField('Income', '3000');
  await pressButton('Save income');
  return app;
}

test('undoes a wrong import', async () => {
  const app = await renderApp({ path: '/more/import', records: { bills: [buildBill()] } });
  await importFile(app.services, buildExportText());
  await app.restartApp({ path: PATH });

  await pressButton(/Before an import or restore/);
  await pressButton('Restore this copy');
  await pressButton('Go to the dashboard');

  expect(screen.getByTestId('dashboard-bill-total')).toHaveTextContent('$1,200.00');
});

test.each([
  ['a pause of ten seconds', () => advanceTime(10_000)],
  ['leaving the app', () => setAppState('background')],
])('an edit becomes the daily restore point after %s', async (_description, triggerSave) => {
  const { restartApp } = await saveIncome();

  await triggerSave();
  await restartApp({ path: PATH });

  expect(screen.getByRole('button', { name: 'Daily copy' })).toHaveTextContent(/11 January 2027/);
});

test('writes no restore point during the tap that saves an edit', async () => {
  const { services } = await saveIncome();

  expect(services.files.cachedFiles.size).toBe(0);
});

test('saves no restore point on a day without an edit', async () => {
  const { restartApp } = await renderApp({ records: { bills: [buildBill()] } });

  await setAppState('background');
  await restartApp({ path: PATH });

  expect(screen.getByText('No restore points yet')).toBeOnTheScreen();
});

test('explains a restore point that the system has cleared', async () => {
  const { services, restartApp } = await saveIncome();
  await setAppState('background');
  await restartApp({ path: PATH });
  services.files.cachedFiles.clear();

  await pressButton(/Daily copy/);

  expect(screen.getByTestId('import-error')).toHaveTextContent(/could not be read/);
});

test('explains a failed listing', async () => {
  const { services, restartApp } = await renderApp();
  jest.spyOn(services.files, 'listCachedFiles').mockRejectedValue(new Error('I/O error'));

  await restartApp({ path: PATH });

  expect(screen.getByText('Restore points could not be listed')).toBeOnTheScreen();
});
