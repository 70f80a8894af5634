import { screen } from '@testing-library/react-native';

import { createFakeQuoteService } from '../../../dev/fakes/quoteService';
import { createFakeSecureStorage } from '../../../dev/fakes/secureStorage';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton } from '../../../test/userActions';

const path = '/more/live-prices';

async function saveKey(apiKey) {
  await pressButton(/^Your key/);
  await fillField('Key', apiKey);
  await pressButton('Save key');
}

test('the row in More leads to the source of prices', async () => {
  await renderApp({ path: '/more' });

  await pressButton(/^Live prices/);

  expect(screen.getByText('Prices come from')).toBeOnTheScreen();
  expect(screen.getByText('demo data')).toBeOnTheScreen();
});

test('without a base URL it says that live prices are not set up', async () => {
  const quoteService = createFakeQuoteService({ failure: 'not-configured' });

  await renderApp({ path, services: { quoteService } });

  expect(screen.getByText("Live prices aren't set up")).toBeOnTheScreen();
});

test('the key goes to secure storage and into no record', async () => {
  const { services, readStoredRecords } = await renderApp({ path, records: {} });

  await saveKey(' test-key-123 ');
  await pressButton('Test connection');

  expect(await services.secureStorage.getItem('quoteApiKey')).toBe('test-key-123');
  expect(JSON.stringify(await readStoredRecords())).not.toContain('test-key-123');
});

test('a key that cannot be an HTTP header is refused', async () => {
  await renderApp({ path });

  await saveKey('my clé');

  expect(screen.getByText('A key has no spaces or accents. Copy it again.')).toBeOnTheScreen();
});

test('a failed write of the key is reported in the form', async () => {
  const setItem = () => Promise.reject(new Error('Keychain is unavailable'));
  await renderApp({ path, services: { secureStorage: { ...createFakeSecureStorage(), setItem } } });

  await saveKey('test-key-123');

  expect(screen.getByText("Your phone couldn't store that change. Try again.")).toBeOnTheScreen();
});

test('a saved key can be removed', async () => {
  const { services } = await renderApp({ path });
  await saveKey('test-key-123');

  await pressButton(/^Your key/);
  await pressButton('Remove key');

  expect(await services.secureStorage.getItem('quoteApiKey')).toBeNull();
});

test('the connection test reports success', async () => {
  await renderApp({ path });

  await pressButton('Test connection');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('the connection test does not answer from the cache', async () => {
  const { services } = await renderApp({ path });
  await pressButton('Test connection');

  services.quoteService.setFailure('unauthorized');
  await pressButton('Test connection');

  expect(screen.getByText(/needs a valid key/)).toBeOnTheScreen();
});

test('the key is in no export', async () => {
  const { services, restartApp } = await renderApp({ path, records: {} });
  await saveKey('test-key-123');
  await pressButton('Test connection');

  await restartApp({ path: '/more/export' });
  await pressButton(/^Copy as text/);

  const exportText = await services.clipboard.readText();
  expect(JSON.parse(exportText).app).toBe('evenkeel');
  expect(exportText).not.toContain('test-key-123');
});
