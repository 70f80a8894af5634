import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import axe from 'axe-core';

import { startPreview } from '../../scripts/preview/preview.mjs';
import { listScreenStates, openScreenState } from '../../scripts/preview/screenStates.mjs';

const LAYOUTS = [
  { width: 320, fontScale: 1, colorScheme: 'light' },
  { width: 320, fontScale: 2, colorScheme: 'dark' },
];

/** Runs in the page. Lists visible text that crosses the window's side or overflows its own box. */
function listOverflowingText() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  return [...document.querySelectorAll('#root [dir="auto"]')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const crossesEdge = right > window.innerWidth + 1 || (left < -1 && right > 0);
      const isClipped = element.scrollWidth > element.clientWidth + 1;
      return (
        element.tagName !== 'INPUT' &&
        (isClipped || (crossesEdge && !isInHorizontalScroller(element)))
      );
    })
    .map((element) => element.textContent.slice(0, 60));
}

async function listSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run('#root', {
      iframes: false,
      resultTypes: ['violations'],
      // This rule is about scrolling with a desktop keyboard.
      rules: { 'scrollable-region-focusable': { enabled: false } },
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

const preview = await startPreview();
const states = await listScreenStates();

describe('screen states', { concurrency: 3 }, () => {
  after(() => preview.close());

  for (const state of states) {
    for (const { fontScale, ...pageOptions } of LAYOUTS) {
      test(`${state.name} is sound at font scale ${fontScale}`, async () => {
        const page = await preview.createPage(pageOptions);
        await openScreenState(page, state, fontScale);

        const problems = [
          ...(state.isShiftedSideways ? [] : await page.evaluate(listOverflowingText)).map(
            (text) => `overflow: ${text}`,
          ),
          ...(await listSeriousViolations(page)),
          ...page.errors,
        ];
        await page.close();

        assert.deepEqual(problems, []);
      });
    }
  }
});
