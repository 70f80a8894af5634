import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startPreview } from '../../scripts/preview/preview.mjs';

const preview = await startPreview();
after(() => preview.close());

async function openTimetable() {
  const page = await preview.createPage({ timezoneId: 'UTC' });
  await page.clock.setFixedTime('2027-01-11T15:20:00Z');
  await page.goto('/life/timetable?scenario=sample');
  await page.getByTestId('timetable-now').waitFor();
  await page.waitForTimeout(500);
  return page;
}

test('the grid opens with the current time near its top', async () => {
  const page = await openTimetable();

  const headerBox = await page.getByRole('button', { name: 'Monday, today' }).boundingBox();
  const nowBox = await page.getByTestId('timetable-now').boundingBox();

  const distance = nowBox.y - (headerBox.y + headerBox.height);
  assert.ok(distance > 0 && distance < 120, `The current time is ${distance} points down`);
});

test('a tap on an empty slot opens the form at its day and hour', async () => {
  const page = await openTimetable();
  const columnBox = await page.getByTestId('slots-5').boundingBox();
  const hourBox = await page.getByText('18', { exact: true }).boundingBox();

  await page.mouse.click(columnBox.x + columnBox.width / 2, hourBox.y + 30);

  assert.equal(await page.getByRole('radio', { name: 'Sat' }).isChecked(), true);
  assert.equal(await page.getByRole('button', { name: /^Start, / }).textContent(), '18:00');
});

test('overlapping blocks sit side by side', async () => {
  const page = await openTimetable();

  const leftBox = await page.getByRole('button', { name: /^Spanish/ }).boundingBox();
  const rightBox = await page.getByRole('button', { name: /^Volunteer/ }).boundingBox();

  assert.ok(leftBox.x + leftBox.width <= rightBox.x);
});
