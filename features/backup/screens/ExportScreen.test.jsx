import { screen } from '@testing-library/react-native';

import { exportFile } from '../../../test/backupActions';
import { buildBill } from '../../../test/builders/bills';
import { buildNote } from '../../../test/builders/research';
import { renderApp, setAppState } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const PROMPT_TITLE = 'Time for a fresh export';

const openExport = (records = { bills: [buildBill()] }) =>
  renderApp({ path: '/more/export', records });

test('shares a file named for the day', async () => {
  const { services } = await openExport();

  await pressButton('Save or share a file');

  expect(services.files.sharedFile.name).toBe('evenkeel-2027-01-11.json');
});

test('More shows the date of an export that the user confirmed', async () => {
  const { services, restartApp } = await openExport();
  await exportFile(services);

  await restartApp({ path: '/more', now: '2027-01-23T09:00' });

  expect(screen.getByText('Last exported 12 days ago')).toBeOnTheScreen();
});

test('records no date when the file was not saved', async () => {
  await openExport();

  await pressButton('Save or share a file');
  await pressButton('Not yet');

  expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
});

test('an export does not end the welcome card', async () => {
  const { services, readStoredRecords } = await renderApp({ path: '/more/export' });

  await exportFile(services);

  expect((await readStoredRecords()).settings.onboardingDone).toBe(false);
});

test('copies a small export', async () => {
  const { services } = await openExport();

  await pressButton('Copy as text');

  expect(JSON.parse(await services.clipboard.readText()).data.bills).toEqual([buildBill()]);
});

test('offers no copy above 200,000 characters', async () => {
  const researchNotes = ['a', 'b'].map((id) => buildNote({ id, body: 'x'.repeat(100_000) }));

  await openExport({ researchNotes });

  expect(screen.queryByRole('button', { name: 'Copy as text' })).not.toBeOnTheScreen();
});

test.each([
  ['files', 'shareFile', 'Save or share a file', 'The file could not be shared'],
  ['clipboard', 'writeText', 'Copy as text', 'Your data could not be copied'],
])('explains a failure of %s.%s', async (serviceName, method, buttonName, expected) => {
  const { services } = await openExport();
  jest.spyOn(services[serviceName], method).mockRejectedValue(new Error('Disk is full'));

  await pressButton(buttonName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('the dashboard prompt', () => {
  async function waitThirtyDaysAfterEdit() {
    const app = await renderApp();
    await pressButton('Add income');
    await fillField('Income', '3000');
    await pressButton('Save income');
    await setAppState('active', { now: '2027-02-10T09:00' });
    return app;
  }

  test('appears 30 days after an unexported change', async () => {
    await waitThirtyDaysAfterEdit();

    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const { restartApp } = await waitThirtyDaysAfterEdit();

    await pressButton('Not now');
    await restartApp();

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('goes after an export', async () => {
    const { services } = await waitThirtyDaysAfterEdit();

    await pressButton('Export now');
    await exportFile(services);
    await pressButton('Back');

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });

  test('ignores a due date that rolled forward by itself', async () => {
    await renderApp({ records: { bills: [buildBill({ nextDue: '2027-01-01' })] } });

    await setAppState('active', { now: '2027-04-01T09:00' });

    expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
  });
});
