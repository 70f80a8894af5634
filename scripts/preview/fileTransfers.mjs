import { readFile } from 'node:fs/promises';

import { clickButton } from './actions.mjs';

/** On the Import screen, chooses `file`: a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function chooseImportFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByTestId('import-file-button').click();
  await (await chooserPromise).setFiles(file);
}

/** On the Export screen, downloads the export and returns it in the form that a chooser takes. */
export async function downloadExport(page) {
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Save or share a file');
  const download = await downloadPromise;
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/json', buffer };
}
