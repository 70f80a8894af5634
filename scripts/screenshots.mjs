import { parseArgs } from 'node:util';

import { startPreview } from './preview/preview.mjs';
import { listScreenStates, openScreenState } from './preview/screenStates.mjs';

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    widths: { type: 'string', default: '320,390,430' },
    themes: { type: 'string', default: 'light,dark' },
    'font-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
    output: { type: 'string', default: 'screenshots' },
  },
});

async function captureState(preview, state, width) {
  const fontScale = options['font-scale'];
  const size = fontScale === '1' ? width : `${width}x${fontScale}`;
  const page = await preview.createPage({
    width,
    deviceScaleFactor: Number(options['pixel-ratio']),
  });
  await openScreenState(page, state, fontScale);
  for (const colorScheme of options.themes.split(',')) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
    await page.screenshot({ path: `${options.output}/${size}/${state.name}.${colorScheme}.png` });
  }
  console.log(`${size}/${state.name}`, ...page.errors);
  await page.close();
}

const states = (await listScreenStates()).filter(({ name }) => new RegExp(options.only).test(name));
const preview = await startPreview();
try {
  for (const state of states) {
    const widths = options.widths.split(',').map(Number);
    await Promise.all(widths.map((width) => captureState(preview, state, width)));
  }
} finally {
  await preview.close();
}
