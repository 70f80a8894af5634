// Renders the PNG icons in assets/ from assets/logo.svg.
import { readFile } from 'node:fs/promises';

import { launchChromium } from './preview/chromium.mjs';

const HIDE_TILE = 'svg > rect { display: none }';

const ICONS = [
  // iOS applies its own corner mask and rejects transparency.
  { name: 'icon', size: 1024, css: 'svg > rect { rx: 0 }', isOpaque: true },
  // Android crops an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', size: 1024, css: `${HIDE_TILE} svg { scale: 0.66 }` },
  { name: 'notification-icon', size: 96, css: `${HIDE_TILE} svg { scale: 1.4 }` },
  { name: 'splash-icon', size: 512, css: '' },
  { name: 'logo', size: 144, css: '' },
];

const logoSvg = await readFile('assets/logo.svg', 'utf8');
const browser = await launchChromium();
for (const { name, size, css, isOpaque } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const layoutCss = 'body { margin: 0; overflow: hidden } svg { width: 100vw; height: 100vh }';
  await page.setContent(`<style>${layoutCss} ${css}</style>${logoSvg}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: !isOpaque });
}
await browser.close();
