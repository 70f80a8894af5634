import { availableParallelism } from 'node:os';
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
const widths = options.widths.split(',').map(Number);
const pendingCaptures = states.flatMap((state) => widths.map((width) => ({ state, width })));

async function capturePendingStates(preview) {
  while (pendingCaptures.length > 0) {
    const { state, width } = pendingCaptures.shift();
    await captureState(preview, state, width);
  }
}

const preview = await startPreview();
try {
  await Promise.all(
    Array.from({ length: availableParallelism() }, () => capturePendingStates(preview)),
  );
} finally {
  await preview.close();
}
