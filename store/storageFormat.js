import { createRange } from '../utils/collections';

const KEY_PREFIX = 'evenkeel:';
const CHUNK_KEY_PATTERN = /^evenkeel:(\d+):/;

// At most 900 KB of UTF-8. Android cannot read back a value above about 2 MB.
export const CHUNK_LENGTH = 300_000;

/** Holds `{ schemaVersion, collections: { [name]: [revision, chunkCount] } }`. */
export const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

export function isAppKey(key) {
  return key.startsWith(KEY_PREFIX);
}

export function listChunkKeys(collectionName, [revision, chunkCount]) {
  return createRange(chunkCount).map(
    (index) => `${KEY_PREFIX}${revision}:${collectionName}:${index}`,
  );
}

export function listManifestChunkKeys(manifestEntries) {
  return Object.entries(manifestEntries).flatMap(([name, entry]) => listChunkKeys(name, entry));
}

export function findHighestRevision(keys) {
  return Math.max(0, ...keys.map((key) => Number(CHUNK_KEY_PATTERN.exec(key)?.[1] ?? 0)));
}
