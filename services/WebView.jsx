import { WebView as NativeWebView } from 'react-native-webview';

/** Shows bundled `html` with JavaScript off. A link never loads here: it goes to `onOpenLink`. */
export function WebView({ html, title, onOpenLink }) {
  function handleLoadRequest({ url }) {
    if (url === 'about:blank') return true;
    onOpenLink(url);
    return false;
  }

  return (
    <NativeWebView
      aria-label={title}
      source={{ html }}
      // A URL outside the whitelist would open in the browser without reaching handleLoadRequest.
      originWhitelist={['*']}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={handleLoadRequest}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
