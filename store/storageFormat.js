import { createRange } from '../utils/collections';

const KEY_PREFIX = 'evenkeel:';
const CHUNK_KEY_PATTERN = /^evenkeel:(\d+):/;

// At most 900 KB of UTF-8. Android cannot read back a value above about 2 MB.
const CHUNK_LENGTH = 300_000;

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

/** Never splits a surrogate pair, because a lone surrogate does not survive conversion to UTF-8. */
export function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const splitsSurrogatePair = text.codePointAt(start + CHUNK_LENGTH - 1) > 0xffff;
    const end = start + CHUNK_LENGTH - (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
