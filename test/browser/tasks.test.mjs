import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { clickButton, dragBy, fillField } from '../../scripts/preview/actions.mjs';
import { startPreview } from '../../scripts/preview/preview.mjs';

const LONG_PRESS_MS = 700;
const DROP_ANIMATION_MS = 1000;

const preview = await startPreview();
after(() => preview.close());

async function openPage(url, pageOptions) {
  const page = await preview.createPage(pageOptions);
  await page.goto(url);
  return page;
}

const listTaskIds = (page) =>
  page.getByTestId(/^task-/).evaluateAll((rows) => rows.map((row) => row.dataset.testid.slice(5)));

async function dragTask(page, textPattern, distance) {
  const handle = page.getByRole('button', { name: textPattern });
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
  await page.mouse.up();
  await page.waitForTimeout(DROP_ANIMATION_MS);
}

/** Runs in the page. Whether each character of `element` lies inside the window and its row. */
function isTextShownInFull(element) {
  const range = document.createRange();
  range.selectNodeContents(element);
  const text = range.getBoundingClientRect();
  const row = element.closest('[role="button"], [role="checkbox"]').getBoundingClientRect();
  const isInsideRow =
    text.top >= row.top &&
    text.bottom <= row.bottom &&
    text.left >= row.left &&
    text.right <= row.right + 1;
  return isInsideRow && row.left >= 0 && row.right <= window.innerWidth;
}

test('a drag moves a tall task below two short ones', async () => {
  const page = await openPage('/life/tasks?scenario=sample');

  await dragTask(page, /^Options for Call the letting agent/, 115);

  assert.deepEqual(await listTaskIds(page), ['t1', 't2', 't0', 't3', 't4']);
});

test('a drag moves a short task above a tall one', async () => {
  const page = await openPage('/life/tasks?scenario=sample');

  await dragTask(page, /^Options for Water the plants/, -150);

  assert.deepEqual(await listTaskIds(page), ['t2', 't0', 't1', 't3', 't4']);
});

test('a swipe reveals Delete, which removes the task', async () => {
  const page = await openPage('/life/tasks?scenario=sample');

  await dragBy(page, page.getByRole('button', { name: 'Edit Water the plants' }), { x: -120 });
  await clickButton(page, 'Delete');

  assert.deepEqual(await listTaskIds(page), ['t0', 't1', 't3', 't4']);
});

test('the composer keeps focus, and the list scrolls to each new task', async () => {
  const page = await openPage('/life/tasks?scenario=sample');
  await clickButton(page, 'Add a task');

  for (let number = 1; number <= 12; number += 1) {
    await page.keyboard.type(`Job ${number}`);
    await page.keyboard.press('Enter');
  }

  const lastTask = page.getByRole('checkbox', { name: 'Job 12' });
  await lastTask.waitFor();
  await page.waitForTimeout(DROP_ANIMATION_MS);
  const taskBox = await lastTask.boundingBox();
  const composerBox = await page.getByRole('textbox', { name: 'New task' }).boundingBox();
  assert.ok(taskBox.y + taskBox.height <= composerBox.y);
});

test('the composer is above the tab bar in a list of 500 tasks', async () => {
  const page = await openPage('/life/tasks?scenario=large');

  await fillField(page, 'New task', 'Buy stamps');

  const composerBox = await page.getByRole('textbox', { name: 'New task' }).boundingBox();
  const tabBox = await page.getByRole('tab', { name: 'Life' }).boundingBox();
  assert.ok(composerBox.y + composerBox.height <= tabBox.y);
});

for (const [path, rowName] of [
  ['/life/tasks', { role: 'button', name: /^Edit Ask the letting agent/ }],
  ['/', { role: 'checkbox', name: /^Ask the letting agent/ }],
]) {
  test(`a 300-character task shows in full at 320 points on ${path}`, async () => {
    const page = await openPage(`${path}?scenario=long-text`, { width: 320 });

    const text = page
      .getByRole(rowName.role, rowName)
      .first()
      .getByText(/spring holiday$/);

    assert.equal((await text.textContent()).length, 300);
    assert.equal(await text.evaluate(isTextShownInFull), true);
  });
}
