import { createFakeFileCache } from '../fakes/files';

function openFileChooser() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Shares through a download and picks through the file chooser. Restore points last until reload. */
export function createBrowserFiles() {
  const link = document.createElement('a');
  return {
    ...createFakeFileCache(),
    async shareFile(name, text) {
      URL.revokeObjectURL(link.href);
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = name;
      link.click();
    },
    async pickFile(maxByteCount) {
      const file = await openFileChooser();
      return file && { name: file.name, text: file.size > maxByteCount ? null : await file.text() };
    },
    removeTemporaryFiles: async () => URL.revokeObjectURL(link.href),
  };
}
