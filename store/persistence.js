import { migrateCollections, SCHEMA_VERSION } from './migrations';
import { readStorage } from './readStorage';
import {
  CHUNK_LENGTH,
  findHighestRevision,
  isAppKey,
  listChunkKeys,
  listManifestChunkKeys,
  MANIFEST_KEY,
} from './storageFormat';
import { splitIntoChunks } from '../utils/text';

/**
 * Loads and saves collections so that an interruption at any point leaves the previous revision or
 * the new one, whole. docs/architecture.md explains the procedure. Calls must not overlap.
 */
export function createPersistence(storage) {
  let committed = { manifestEntries: {}, collections: {} };
  let lastRevision = 0;

  function writeManifest(manifestEntries) {
    const manifest = { schemaVersion: SCHEMA_VERSION, collections: manifestEntries };
    return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  }

  async function removeKeysIgnoringFailure(keys) {
    try {
      if (keys.length > 0) await storage.multiRemove(keys);
    } catch {
      // No manifest names these keys, and the next successful save removes them.
    }
  }

  /** Writes the changed collections and returns the manifest entries of all of them. */
  async function writeChunks(collections, revision) {
    const manifestEntries = {};
    const keyValuePairs = [];
    for (const [name, collection] of Object.entries(collections)) {
      if (collection === committed.collections[name]) {
        manifestEntries[name] = committed.manifestEntries[name];
      } else {
        const chunks = splitIntoChunks(JSON.stringify(collection), CHUNK_LENGTH);
        manifestEntries[name] = [revision, chunks.length];
        const keys = listChunkKeys(name, manifestEntries[name]);
        keyValuePairs.push(...keys.map((key, index) => [key, chunks[index]]));
      }
    }
    try {
      if (keyValuePairs.length > 0) await storage.multiSet(keyValuePairs);
    } catch (error) {
      await removeKeysIgnoringFailure(keyValuePairs.map(([key]) => key));
      throw error;
    }
    return manifestEntries;
  }

  async function loadCollections() {
    const { schemaVersion, manifestEntries, collections } = await readStorage(storage);
    committed = { manifestEntries, collections };
    return migrateCollections(collections, schemaVersion);
  }

  async function saveCollections(collections) {
    const existingKeys = (await storage.getAllKeys()).filter(isAppKey);
    if (existingKeys.length === 0) await writeManifest({});

    // A failed commit may still reach the disk, so its revision number is never reused.
    lastRevision = Math.max(lastRevision, findHighestRevision(existingKeys)) + 1;
    const manifestEntries = await writeChunks(collections, lastRevision);
    await writeManifest(manifestEntries);
    committed = { manifestEntries, collections };

    const liveKeys = new Set([MANIFEST_KEY, ...listManifestChunkKeys(manifestEntries)]);
    await removeKeysIgnoringFailure(existingKeys.filter((key) => !liveKeys.has(key)));
  }

  return { loadCollections, saveCollections };
}
