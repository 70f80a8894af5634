import { DetailScreen } from '../../../components/screen/DetailScreen';
import { useServices } from '../../../context/AppContext';
import { useTheme } from '../../../context/ThemeContext';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { useOpenLink } from '../../../hooks/useOpenLink';

function createPageHtml({ title, bodyHtml, colors, bottomPadding }) {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  html { font: 16px sans-serif; font: -apple-system-body; }
  body { margin: 0; padding: 0 20px ${bottomPadding}px; color: ${colors.text};
    font-family: system-ui, sans-serif; line-height: 1.5; overflow-wrap: anywhere; }
  h2 { margin: 1.5em 0 0.3em; font-size: 1.1em; }
  p, ul { margin: 0.6em 0; }
  ul { padding-left: 1.2em; }
  small { color: ${colors.secondary}; }
  a { color: ${colors.primary}; }
</style>
<body>${bodyHtml}</body>
</html>`;
}

export function LegalDocument({ title, bodyHtml }) {
  const { WebView } = useServices();
  const { colors } = useTheme();
  const bottomPadding = useBottomClearance();
  const openLink = useOpenLink();

  return (
    <DetailScreen title={title}>
      <WebView
        title={title}
        html={createPageHtml({ title, bodyHtml, colors, bottomPadding })}
        onOpenLink={openLink}
      />
    </DetailScreen>
  );
}
