import { act, fireEvent, screen } from '@testing-library/react-native';

import { chooseImportFile, importFile } from '../../../test/backupActions';
import { buildExportText } from '../../../test/builders/backup';
import { buildBill } from '../../../test/builders/bills';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';
import { MAX_IMPORT_BYTE_COUNT } from '../constants';

const NEW_BILLS = [buildBill({ id: 'gas', amount: 40 }), buildBill({ id: 'water', amount: 30 })];
const EXPORT_TEXT = buildExportText({ bills: NEW_BILLS });

const openImport = () => renderApp({ path: '/more/import', records: { bills: [buildBill()] } });

function expectError(message) {
  expect(screen.getByTestId('import-error')).toHaveTextContent(message, { exact: false });
}

test('compares the counts and shows the date of the file', async () => {
  const { services } = await openImport();

  await chooseImportFile(services, EXPORT_TEXT);

  expect(screen.getByText('Exported 30 December 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('On this phone: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('In the file: 2')).toBeOnTheScreen();
});

test('closing the preview changes nothing', async () => {
  const { services, readStoredRecords } = await openImport();

  await chooseImportFile(services, EXPORT_TEXT);
  await pressButton('Close');

  expect((await readStoredRecords()).bills).toEqual([buildBill()]);
});

test('reports how many records were imported', async () => {
  const { services } = await openImport();

  await importFile(services, EXPORT_TEXT);

  expect(screen.getByTestId('import-success')).toHaveTextContent(/2 records are ready/);
});

test('imports copied text', async () => {
  const { services, readStoredRecords } = await openImport();
  await services.clipboard.writeText(EXPORT_TEXT);

  await pressButton('Paste copied text');
  await pressButton('Replace with this text');

  expect((await readStoredRecords()).bills).toEqual(NEW_BILLS);
});

test('shows progress while a file is checked', async () => {
  const { services } = await openImport();
  services.files.fileToPick = { name: 'evenkeel.json', text: EXPORT_TEXT };

  await act(async () => fireEvent.press(screen.getByTestId('import-file-button')));

  expect(screen.getByRole('progressbar', { name: 'Checking every record…' })).toBeOnTheScreen();
});

test('a double tap opens one picker', async () => {
  const { services } = await openImport();
  const pickFile = jest.spyOn(services.files, 'pickFile');

  fireEvent.press(screen.getByTestId('import-file-button'));
  fireEvent.press(screen.getByTestId('import-file-button'));
  await advanceTime();

  expect(pickFile).toHaveBeenCalledTimes(1);
});

test('cancelling the picker is not an error', async () => {
  await openImport();

  await pressButton('Choose a file');

  expect(screen.queryByTestId('import-error')).not.toBeOnTheScreen();
});

test('rejects a file above the size limit', async () => {
  const { services } = await openImport();
  services.files.fileToPick = { name: 'film.mp4', byteCount: MAX_IMPORT_BYTE_COUNT + 1 };

  await pressButton('Choose a file');

  expectError('larger than the 64 MB');
});

test('explains an empty clipboard', async () => {
  await openImport();

  await pressButton('Paste copied text');

  expectError('There is no text to paste');
});

test('explains a file that cannot be read', async () => {
  const { services } = await openImport();
  jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('I/O error'));

  await pressButton('Choose a file');

  expectError('That could not be read');
});

test('keeps the previous records when the new ones cannot be saved', async () => {
  const { services, readStoredRecords } = await openImport();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk is full'));

  await importFile(services, EXPORT_TEXT);

  expectError('The new data could not be saved');
  expect((await readStoredRecords()).bills).toEqual([buildBill()]);
});
