import { render, screen } from '@testing-library/react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

function renderWebView(onOpenLink) {
  render(<WebView html="<p>Terms</p>" title="Terms" onOpenLink={onOpenLink} />);
  return screen.UNSAFE_getByType(NativeWebView).props;
}

test('disables JavaScript', () => {
  expect(renderWebView().javaScriptEnabled).toBe(false);
});

test('loads the bundled page', () => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test('passes a link to onOpenLink instead of loading it', () => {
  const onOpenLink = jest.fn();

  const shouldLoad = renderWebView(onOpenLink).onShouldStartLoadWithRequest({
    url: 'https://a.test',
  });

  expect(shouldLoad).toBe(false);
  expect(onOpenLink).toHaveBeenCalledWith('https://a.test');
});
