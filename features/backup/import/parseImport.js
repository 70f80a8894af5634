import { assertReferences, assertUniqueness } from './assertIntegrity';
import { ARRAY_RULES, OBJECT_SCHEMAS } from './collectionRules';
import { completeCollections } from './completeCollections';
import { ImportError } from './ImportError';
import { readEnvelope } from './readEnvelope';
import { readRecord } from './readRecord';
import { createInitialRecords } from '../../../store/initialRecords';

const RECORDS_PER_PROGRESS_REPORT = 1000;

function getRecordArray(data, collectionName) {
  const { [collectionName]: records = [] } = data;
  if (!Array.isArray(records)) throw new ImportError('notArray', { collectionName });
  return records;
}

function readObjects(data, initialRecords) {
  const collections = {};
  for (const [collectionName, schema] of Object.entries(OBJECT_SCHEMAS)) {
    const { [collectionName]: record = initialRecords[collectionName] } = data;
    collections[collectionName] = readRecord({ collectionName, record }, schema);
  }
  return collections;
}

async function readArrays(data, onProgress) {
  const names = Object.keys(ARRAY_RULES);
  const totalCount = names.reduce((sum, name) => sum + getRecordArray(data, name).length, 0);
  const collections = {};
  let readCount = 0;
  for (const collectionName of names) {
    const { schema } = ARRAY_RULES[collectionName];
    collections[collectionName] = [];
    for (const [index, record] of getRecordArray(data, collectionName).entries()) {
      collections[collectionName].push(readRecord({ collectionName, index, record }, schema));
      readCount += 1;
      if (readCount % RECORDS_PER_PROGRESS_REPORT === 0) await onProgress(readCount / totalCount);
    }
  }
  return collections;
}

/**
 * Validates a whole export. Resolves to `{ collections, exportedAt }`, or rejects with an
 * ImportError for the first problem.
 *
 * @param onProgress receives a fraction from 0 to 1 and is awaited, so that it can yield to the UI
 */
export async function parseImport(text, onProgress = () => {}) {
  const { data, exportedAt } = readEnvelope(text);
  const initialRecords = createInitialRecords();
  const fileCollections = {
    ...readObjects(data, initialRecords),
    ...(await readArrays(data, onProgress)),
  };
  assertUniqueness(fileCollections);
  const collections = completeCollections(fileCollections, initialRecords);
  assertReferences(collections);
  return { collections, exportedAt };
}
