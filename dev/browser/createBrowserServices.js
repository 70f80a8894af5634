import { enableScreens } from 'react-native-screens';

import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserFiles } from './browserFiles';
import { BrowserWebView } from './BrowserWebView';
import { createFakeAuthentication } from '../fakes/authentication';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakeSecureStorage } from '../fakes/secureStorage';

// A phone keeps the layout of a covered screen. The browser navigators use `display: none`, in which
// every row measures 0 and a virtualised list mounts all of them.
const COVERED_SCREEN_CSS = `#root div[style*='display: none'] {
  display: flex !important; pointer-events: none; content-visibility: hidden;
}`;

// A multiline TextInput grows with its text on a phone.
const MULTILINE_INPUT_CSS = 'textarea { field-sizing: content; }';

/** Stand-ins for what a browser lacks. */
export function createBrowserServices(query) {
  // The default on phones. Without it, inactive sections show through the active one.
  enableScreens();
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style>${COVERED_SCREEN_CSS}${MULTILINE_INPUT_CSS}</style>`,
  );

  const fontScale = Number(query.fontScale ?? 1);
  document.documentElement.style.fontSize = `${fontScale * 100}%`;

  return {
    display: { getFontScale: () => fontScale },
    haptics: { playFeedback: () => {} },
    notifications: createFakeNotifications({ isDenied: query.notifications === 'denied' }),
    authentication: createFakeAuthentication(),
    secureStorage: createFakeSecureStorage(),
    files: createBrowserFiles(),
    DatePicker: BrowserDatePicker,
    WebView: BrowserWebView,
  };
}
