// MIGRATIONS[n] converts the collections of schema version n + 1 to version n + 2, for both storage
// and import. A released migration is never edited.
const MIGRATIONS = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function migrateCollections(collections, schemaVersion) {
  return MIGRATIONS.slice(schemaVersion - 1).reduce((data, migrate) => migrate(data), collections);
}
