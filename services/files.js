import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const CACHE_DIRECTORY_NAME = 'restore-points';
const SHARE_DIRECTORY_NAME = 'exports';
// expo-document-picker copies the chosen file into this directory and never removes it.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const PARTIAL_FILE_NAME = 'write.partial';

const getCachedFile = (name) => new File(Paths.cache, CACHE_DIRECTORY_NAME, name);

function removeIfPresent(entry) {
  if (entry.exists) entry.delete();
}

function removeDirectory(name) {
  removeIfPresent(new Directory(Paths.cache, name));
}

function writeText(file, text) {
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
}

/** Every file is under the cache directory, which no cloud backup includes. */
export const files = {
  async listCachedFiles() {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  readCachedFile: async (name) => getCachedFile(name).text(),

  /** `write` is not atomic on iOS, so the file receives `name` only once it is complete. */
  async writeCachedFile(name, text) {
    const file = getCachedFile(PARTIAL_FILE_NAME);
    writeText(file, text);
    file.rename(name);
  },

  removeCachedFile: async (name) => removeIfPresent(getCachedFile(name)),

  /** Resolves alike on save and cancel. The file stays, since the receiver may still be reading. */
  async shareFile(name, text) {
    removeDirectory(SHARE_DIRECTORY_NAME);
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, name);
    writeText(file, text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** Returns `{ name, text }`, or null on cancel. `text` is null above `maxByteCount`. */
  async pickFile(maxByteCount) {
    try {
      // Android can report a JSON file as application/octet-stream, which a filter would disable.
      const { canceled, assets } = await getDocumentAsync({ type: '*/*' });
      if (canceled) return null;
      const file = new File(assets[0].uri);
      return { name: assets[0].name, text: file.size > maxByteCount ? null : await file.text() };
    } finally {
      removeDirectory(PICKER_DIRECTORY_NAME);
    }
  },

  async removeTemporaryFiles() {
    removeDirectory(SHARE_DIRECTORY_NAME);
    removeDirectory(PICKER_DIRECTORY_NAME);
  },
};
