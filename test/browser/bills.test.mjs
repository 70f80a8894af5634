import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { clickButton, dragBy, fillField } from '../../scripts/preview/actions.mjs';
import { startPreview } from '../../scripts/preview/preview.mjs';

const preview = await startPreview();
after(() => preview.close());

test('a swipe reveals Delete, which removes the bill from the total', async () => {
  const page = await preview.createPage();
  await page.goto('/money/bills?scenario=sample');

  await dragBy(page, page.getByTestId('bill-b1'), { x: -120 });
  await clickButton(page, 'Delete');

  assert.equal(await page.getByTestId('bills-total').textContent(), '$2,007.99');
});

test('a bill saved in four taps from the dashboard survives a reload', async () => {
  const page = await preview.createPage();
  await page.goto('/');

  await clickButton(page, 'Quick add');
  await clickButton(page, 'Bill');
  await fillField(page, 'Name', 'Rent');
  await page.getByRole('textbox', { name: 'Amount' }).click();
  await page.keyboard.type('1,200.50');
  await clickButton(page, 'Save bill');
  await page.getByText('Bill saved').waitFor();
  await page.goto('/');

  assert.equal(await page.getByTestId('dashboard-bill-total').textContent(), '$1,200.50');
});
