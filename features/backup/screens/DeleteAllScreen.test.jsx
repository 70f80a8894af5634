import { screen } from '@testing-library/react-native';

import { SECURE_STORAGE_KEYS } from '../../../constants/secureStorageKeys';
import { confirmDeleteAll } from '../../../test/backupActions';
import { buildExportText } from '../../../test/builders/backup';
import { buildBill } from '../../../test/builders/bills';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const openDeleteAll = () =>
  renderApp({ path: '/more/delete-all', records: { bills: [buildBill()] } });

test.each(['', 'delete', 'DELET'])('deletes nothing after typing "%s"', async (text) => {
  const { readStoredRecords } = await openDeleteAll();

  await fillField('Type DELETE to confirm', text);
  await pressButton('Delete everything');

  expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
  expect((await readStoredRecords()).bills).toHaveLength(1);
});

test('removes every secure value', async () => {
  const { services } = await openDeleteAll();
  for (const key of Object.values(SECURE_STORAGE_KEYS)) services.secureStorage.values.set(key, 'x');

  await confirmDeleteAll();

  expect(services.secureStorage.values.size).toBe(0);
});

test('removes the restore points and the shared file, and writes no new one', async () => {
  const { files } = (await openDeleteAll()).services;
  await advanceTime(5000);
  await files.writeCachedFile('daily-1.json', buildExportText());
  await files.shareFile('evenkeel.json', buildExportText());

  await confirmDeleteAll();
  await advanceTime(60_000);

  expect(files.cachedFiles.size).toBe(0);
  expect(files.sharedFile).toBeNull();
});

test('explains a failure, and succeeds on the next attempt', async () => {
  const { services, readStoredRecords } = await openDeleteAll();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('I/O error'));
  await confirmDeleteAll();
  expect(screen.getByText('Not everything could be deleted')).toBeOnTheScreen();

  await pressButton('Delete everything');

  expect((await readStoredRecords()).bills).toEqual([]);
});
