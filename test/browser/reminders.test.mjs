import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { clickButton, dragBy } from '../../scripts/preview/actions.mjs';
import { startPreview } from '../../scripts/preview/preview.mjs';

const preview = await startPreview();
after(() => preview.close());

test('a swipe reveals Delete, which removes the birthday', async () => {
  const page = await preview.createPage();
  await page.goto('/life/reminders?scenario=sample');

  await dragBy(page, page.getByTestId('birthday-d0'), { x: -120 });
  await clickButton(page, 'Delete');

  assert.equal(await page.getByTestId('birthday-d0').count(), 0);
});

for (const path of ['/life/reminders', '/']) {
  test(`a 300-character reminder and its day count fit 320 points at ${path}`, async () => {
    const page = await preview.createPage({ width: 320 });
    await page.goto(`${path}?scenario=long-text`);
    const row = page.getByRole('button', { name: /spring holiday.*weekly\s*1 day$/ });

    const isClipped = await row.evaluate(
      (element) =>
        element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight ||
        element.getBoundingClientRect().right > 320,
    );

    assert.equal(isClipped, false);
  });
}
