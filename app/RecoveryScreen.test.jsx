import { screen } from '@testing-library/react-native';

import { SECURE_STORAGE_KEYS } from '../constants/secureStorageKeys';
import { createFakeSecureStorage } from '../dev/fakes/secureStorage';
import { MANIFEST_KEY } from '../store/storageFormat';
import { confirmDeleteAll, importFile } from '../test/backupActions';
import { buildExportText } from '../test/builders/backup';
import { buildBill } from '../test/builders/bills';
import { renderApp } from '../test/renderApp';
import { pressButton } from '../test/userActions';

const DAMAGED_MANIFEST = '{"schemaVer';
const EXPORT_TEXT = buildExportText({ bills: [buildBill({ amount: 900 })] });

const damageManifest = (values) => values.set(MANIFEST_KEY, DAMAGED_MANIFEST);
const clearStorage = (values) => values.clear();

async function openRecovery(corruptStorage = damageManifest) {
  const app = await renderApp({ records: { bills: [buildBill()] } });
  await app.services.files.writeCachedFile('daily-1798632000000.json', EXPORT_TEXT);
  corruptStorage(app.services.storage.values);
  await app.restartApp();
  return app;
}

async function restoreDailyCopy() {
  await pressButton(/^Restore points/);
  await pressButton(/Daily copy/);
  await pressButton('Restore this copy');
}

const getSharedRawValues = ({ files }) => JSON.parse(files.sharedFile.text).rawValues;

test('opens, and writes nothing, when storage is empty while a restore point exists', async () => {
  const { services } = await openRecovery(clearStorage);

  expect(screen.getByText(/came up empty/)).toBeOnTheScreen();
  expect(services.storage.values.size).toBe(0);
});

test('says so when a retry fails', async () => {
  await openRecovery(clearStorage);

  await pressButton('Try again');

  expect(screen.getByText(/That didn't work/)).toBeOnTheScreen();
});

test.each([
  ['damaged', damageManifest],
  ['empty', clearStorage],
])('restores a restore point over %s storage', async (_description, corruptStorage) => {
  await openRecovery(corruptStorage);

  await restoreDailyCopy();

  expect(screen.getByTestId('dashboard-bill-total')).toHaveTextContent('$900.00');
});

test('the raw data from before a restore can be shared later', async () => {
  const { services, restartApp } = await openRecovery();
  await restoreDailyCopy();
  await restartApp({ path: '/more/restore-points' });

  await pressButton(/Data that could not be opened/);

  expect(getSharedRawValues(services)[MANIFEST_KEY]).toBe(DAMAGED_MANIFEST);
});

test('imports a file', async () => {
  const { services } = await openRecovery();

  await pressButton(/^Import data/);
  await importFile(services, EXPORT_TEXT);

  expect(screen.getByTestId('dashboard-bill-total')).toHaveTextContent('$900.00');
});

test('exports every stored value as it is', async () => {
  const { services } = await openRecovery();

  await pressButton(/^Export the raw data/);

  expect(getSharedRawValues(services)).toEqual(Object.fromEntries(services.storage.values));
});

test('exports the other values when one cannot be read', async () => {
  const { services } = await openRecovery();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

  await pressButton(/^Export the raw data/);

  expect(getSharedRawValues(services)).toEqual({
    ...Object.fromEntries(services.storage.values),
    [MANIFEST_KEY]: null,
  });
});

test('delete-all ends at a first launch, also after a restart', async () => {
  const { restartApp } = await openRecovery();

  await pressButton('Delete all data');
  await confirmDeleteAll();
  await restartApp();

  expect(screen.getByRole('button', { name: 'Add income' })).toBeOnTheScreen();
});

test('Back returns from a panel to the options', async () => {
  await openRecovery();

  await pressButton(/^Import data/);
  await pressButton('Back');

  expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
});

describe('secure values', () => {
  const { quoteApiKey } = SECURE_STORAGE_KEYS;

  test('are removed on the first launch of a new install', async () => {
    const entries = Object.values(SECURE_STORAGE_KEYS).map((key) => [key, 'previous install']);
    const secureStorage = createFakeSecureStorage(new Map(entries));

    await renderApp({ services: { secureStorage } });

    expect(secureStorage.values.size).toBe(0);
  });

  test('stay on the second launch, even without a saved record', async () => {
    const { services, restartApp } = await renderApp();
    await services.secureStorage.setItem(quoteApiKey, 'key');

    await restartApp();

    expect(services.secureStorage.values.get(quoteApiKey)).toBe('key');
  });

  test('stay when storage is empty after corruption', async () => {
    const { services, restartApp } = await openRecovery(clearStorage);
    await services.secureStorage.setItem(quoteApiKey, 'key');

    await restartApp();

    expect(services.secureStorage.values.get(quoteApiKey)).toBe('key');
  });
});
