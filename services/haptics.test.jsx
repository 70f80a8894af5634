import * as Haptics from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(() => Promise.reject(new Error('No haptic hardware'))),
}));

test('plays success as a success notification', async () => {
  await haptics.playFeedback('success');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('resolves on a phone without haptic hardware', async () => {
  await expect(haptics.playFeedback('selection')).resolves.toBeUndefined();
});
