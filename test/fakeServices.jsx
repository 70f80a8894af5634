import { Text, TextInput } from 'react-native';

import { createFakeAuthentication } from '../dev/fakes/authentication';
import { createFakeClipboard } from '../dev/fakes/clipboard';
import { createFakeFiles } from '../dev/fakes/files';
import { createMemoryStorage } from '../dev/fakes/memoryStorage';
import { createFakeNotifications } from '../dev/fakes/notifications';
import { createFakeQuoteService } from '../dev/fakes/quoteService';
import { createFakeSecureStorage } from '../dev/fakes/secureStorage';
import { clock } from '../services/clock';

function FakeDatePicker({ label, value, onChange, onClose }) {
  function handleChange(newValue) {
    onChange(newValue);
    onClose();
  }
  return <TextInput aria-label={`${label} picker`} value={value} onChangeText={handleChange} />;
}

function FakeWebView({ html }) {
  return <Text>{html}</Text>;
}

/** The clock is the real one: renderApp controls it with Jest's fake timers. */
export function createFakeServices({
  locale = 'en-US',
  regionCurrency = 'USD',
  fontScale = 1,
} = {}) {
  return {
    storage: createMemoryStorage(),
    clock,
    display: { getFontScale: () => fontScale },
    region: { getLocale: () => locale, getCurrency: () => regionCurrency },
    haptics: { playFeedback: jest.fn() },
    notifications: createFakeNotifications(),
    authentication: createFakeAuthentication(),
    files: createFakeFiles(),
    clipboard: createFakeClipboard(),
    quoteService: createFakeQuoteService(),
    secureStorage: createFakeSecureStorage(),
    DatePicker: FakeDatePicker,
    WebView: FakeWebView,
  };
}
