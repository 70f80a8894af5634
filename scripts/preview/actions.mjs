/** A finger rests on the screen for about this long before it lifts. */
export const TAP = { delay: 100 };

const createClickAction = (role) => (page, name) =>
  page.getByRole(role, { name, exact: true }).first().click(TAP);

export const clickButton = createClickAction('button');
export const clickTab = createClickAction('tab');
export const clickRadio = createClickAction('radio');

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Drags from the centre of `locator` with real pointer events. */
export async function dragBy(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await page.mouse.up();
}

export async function scrollToEnd(page) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  // A virtualised list grows as it measures its rows, so one scroll can stop short.
  for (let attempt = 0; attempt < 3; attempt += 1) {
    await page.mouse.wheel(0, 100_000);
    await page.waitForTimeout(200);
  }
}
