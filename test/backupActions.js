import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressElement } from './userActions';

/** On the Import screen, chooses a file that holds `text`. */
export async function chooseImportFile(services, text) {
  services.files.fileToPick = { name: 'evenkeel-2026-12-30.json', text };
  await pressButton('Choose a file');
}

export async function importFile(services, text) {
  await chooseImportFile(services, text);
  await pressElement(screen.getByTestId('import-confirm-button'));
}

/** On the Export screen, shares the export, confirms that it was saved and returns its text. */
export async function exportFile(services) {
  await pressButton('Save or share a file');
  await pressButton("Yes, it's saved");
  return services.files.sharedFile.text;
}

export async function confirmDeleteAll() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}
