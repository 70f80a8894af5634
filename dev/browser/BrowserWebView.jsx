export function BrowserWebView({ html, title }) {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox=""
      style={{ position: 'relative', flex: 1, border: 0 }}
    />
  );
}
