/** The cached files of services/files.js, over the Map `cachedFiles`. */
export function createFakeFileCache(cachedFiles = new Map()) {
  return {
    cachedFiles,
    listCachedFiles: async () => [...cachedFiles.keys()],
    readCachedFile: async (name) => {
      if (!cachedFiles.has(name)) throw new Error(`Cached file "${name}" does not exist`);
      return cachedFiles.get(name);
    },
    writeCachedFile: async (name, text) => {
      cachedFiles.set(name, text);
    },
    removeCachedFile: async (name) => {
      cachedFiles.delete(name);
    },
  };
}

/** The picker returns `fileToPick`, and null cancels it. `sharedFile` is the last file shared. */
export function createFakeFiles() {
  const fakeFiles = {
    ...createFakeFileCache(),
    fileToPick: null,
    sharedFile: null,
    async shareFile(name, text) {
      fakeFiles.sharedFile = { name, text };
    },
    async pickFile(maxByteCount) {
      if (fakeFiles.fileToPick === null) return null;
      const { name, text, byteCount = text.length } = fakeFiles.fileToPick;
      return { name, text: byteCount > maxByteCount ? null : text };
    },
    async removeTemporaryFiles() {
      fakeFiles.sharedFile = null;
    },
  };
  return fakeFiles;
}
