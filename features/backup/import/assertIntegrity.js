import { ARRAY_RULES } from './collectionRules';
import { createRecordError } from './ImportError';

const REFERENCES = [
  { collectionName: 'bills', field: 'sectionId', targetName: 'billSections' },
  { collectionName: 'tasks', field: 'listId', targetName: 'taskLists' },
];

function assertEachRecord(collections, collectionName, isValid, problem) {
  const records = collections[collectionName];
  const index = records.findIndex((record) => !isValid(record));
  if (index >= 0) {
    throw createRecordError({ collectionName, index, record: records[index] }, problem);
  }
}

function assertUniqueField(collections, collectionName, field, repeatableValue) {
  const seenValues = new Set();
  function isFirstOccurrence(record) {
    const isRepeated = seenValues.has(record[field]);
    seenValues.add(record[field]);
    return !isRepeated || record[field] === repeatableValue;
  }
  assertEachRecord(collections, collectionName, isFirstOccurrence, { path: field, type: 'unique' });
}

/** Call this before sorting, so that an error's index is the record's position in the file. */
export function assertUniqueness(collections) {
  for (const [collectionName, { uniqueFields }] of Object.entries(ARRAY_RULES)) {
    for (const field of uniqueFields) assertUniqueField(collections, collectionName, field);
  }
  assertUniqueField(collections, 'taskLists', 'kind', 'custom');
}

export function assertReferences(collections) {
  for (const { collectionName, field, targetName } of REFERENCES) {
    const targetIds = new Set(collections[targetName].map(({ id }) => id));
    const hasTarget = (record) => targetIds.has(record[field]);
    assertEachRecord(collections, collectionName, hasTarget, { path: field, type: 'reference' });
  }
}
