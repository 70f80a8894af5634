import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  /** Resolves to an empty string when there is no text, or iOS is denied permission to paste. */
  readText: () => getStringAsync(),
  writeText: (text) => setStringAsync(text),
};
