import { createUrl, importLists } from './preview.mjs';

const ANIMATION_SETTLE_MS = 500;

/**
 * Every state that the screenshots and the layout test cover, as `{ name, path, scenario?,
 * prepare?(page) }`. An entry with `scenarios` stands for one state in each; `empty` is a first launch.
 */
export async function listScreenStates() {
  const entries = await importLists(new URL('./states/', import.meta.url));
  return entries.flatMap(({ scenarios, ...state }) =>
    scenarios
      ? scenarios.map((scenario) => ({ ...state, scenario, name: `${state.name}-${scenario}` }))
      : [state],
  );
}

export async function openScreenState(page, { path, scenario = 'sample', prepare }, fontScale) {
  await page.goto(
    createUrl(path, { scenario: scenario === 'empty' ? undefined : scenario, fontScale }),
  );
  await page.getByRole('heading').first().waitFor();
  await prepare?.(page);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}
