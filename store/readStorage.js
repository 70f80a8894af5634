import { SCHEMA_VERSION } from './migrations';
import { isAppKey, listChunkKeys, listManifestChunkKeys, MANIFEST_KEY } from './storageFormat';

/** `reason` is `damaged`, `missing` or `newerVersion`. */
export class StoredDataError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = 'StoredDataError';
    this.reason = reason;
  }
}

const isObject = (value) => typeof value === 'object' && value !== null;

function parseStoredJson(text, name) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new StoredDataError('damaged', `Stored value "${name}" is not valid JSON`, { cause });
  }
  if (!isObject(value)) {
    throw new StoredDataError('damaged', `Stored value "${name}" is not an object or array`);
  }
  return value;
}

function parseManifest(text) {
  const { schemaVersion, collections } = parseStoredJson(text, MANIFEST_KEY);
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion ${schemaVersion} is above the supported ${SCHEMA_VERSION}`;
    throw new StoredDataError('newerVersion', message);
  }
  const isValidEntry = (entry) => Array.isArray(entry) && entry.every(Number.isInteger);
  const hasValidEntries = isObject(collections) && Object.values(collections).every(isValidEntry);
  if (!(schemaVersion >= 1) || !hasValidEntries) {
    throw new StoredDataError('damaged', 'The manifest has no valid schemaVersion or collections');
  }
  return { schemaVersion, manifestEntries: collections };
}

function parseCollection(name, manifestEntry, valuesByKey) {
  const chunks = listChunkKeys(name, manifestEntry).map((key) => valuesByKey.get(key));
  if (chunks.some((chunk) => typeof chunk !== 'string')) {
    throw new StoredDataError('damaged', `Collection "${name}" is missing a chunk`);
  }
  return parseStoredJson(chunks.join(''), name);
}

export async function isStorageEmpty(storage) {
  return !(await storage.getAllKeys()).some(isAppKey);
}

/** Returns each of the app's keys with its unparsed value, or with null when that read fails. */
export async function readRawValues(storage) {
  const rawValues = {};
  for (const key of (await storage.getAllKeys()).filter(isAppKey)) {
    rawValues[key] = await storage.getItem(key).catch(() => null);
  }
  return rawValues;
}

/** Reads the committed revision. Never writes or removes. */
export async function readStorage(storage) {
  const manifestText = await storage.getItem(MANIFEST_KEY);
  if (manifestText === null) {
    if (!(await isStorageEmpty(storage))) {
      throw new StoredDataError('damaged', 'Storage holds chunks but no manifest');
    }
    return { schemaVersion: SCHEMA_VERSION, manifestEntries: {}, collections: {} };
  }

  const { schemaVersion, manifestEntries } = parseManifest(manifestText);
  const chunkKeys = listManifestChunkKeys(manifestEntries);
  const valuesByKey = new Map(chunkKeys.length > 0 ? await storage.multiGet(chunkKeys) : []);
  const collections = {};
  for (const [name, entry] of Object.entries(manifestEntries)) {
    collections[name] = parseCollection(name, entry, valuesByKey);
  }
  return { schemaVersion, manifestEntries, collections };
}
