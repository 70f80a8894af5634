import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

test('reads the copied text', async () => {
  getStringAsync.mockResolvedValue('copied');

  expect(await clipboard.readText()).toBe('copied');
});

test('copies text', async () => {
  await clipboard.writeText('{}');

  expect(setStringAsync).toHaveBeenCalledWith('{}');
});
