import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startPreview } from '../../scripts/preview/preview.mjs';

const preview = await startPreview();
after(() => preview.close());

test('dragging to the end of the chart shows the headline figure', async () => {
  const page = await preview.createPage();
  await page.goto('/money/assets?scenario=sample');
  const chart = page.getByRole('img', { name: /^Net worth chart/ });
  await chart.hover();
  const { x, y, width, height } = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + width - 1, y + height / 2, { steps: 12 });

  assert.match(await chart.getByText('·').textContent(), / · \$86,450$/);
});
