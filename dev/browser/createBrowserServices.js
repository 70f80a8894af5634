import { enableScreens } from 'react-native-screens';

import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserWebView } from './BrowserWebView';

/** Stand-ins for what a browser lacks. */
export function createBrowserServices(query) {
  // The default on phones. Without it, inactive sections show through the active one.
  enableScreens();

  const fontScale = Number(query.fontScale ?? 1);
  document.documentElement.style.fontSize = `${fontScale * 100}%`;

  return {
    display: { getFontScale: () => fontScale },
    haptics: { playFeedback: () => {} },
    DatePicker: BrowserDatePicker,
    WebView: BrowserWebView,
  };
}
