import { clickButton } from './actions.mjs';

/** On the Import screen, chooses `file`: a path, or Playwright's `{ name, mimeType, buffer }`. */
export async function chooseImportFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByTestId('import-file-button').click();
  await (await chooserPromise).setFiles(file);
}

/** On the Export screen, downloads the export. Returns its path, valid while `page` is open. */
export async function downloadExport(page) {
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Save or share a file');
  return (await downloadPromise).path();
}
