import { ImportError } from './ImportError';
import { migrateCollections, SCHEMA_VERSION } from '../../../store/migrations';
import { instantSchema } from '../../../utils/fieldSchemas';
import { EXPORT_APP_ID, MAX_IMPORT_BYTE_COUNT } from '../constants';

const isPlainObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function parseJson(text) {
  // Each UTF-16 unit takes at least one byte.
  if (text.length > MAX_IMPORT_BYTE_COUNT) throw new ImportError('tooLarge');
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new ImportError('empty');
  try {
    return JSON.parse(json);
  } catch (cause) {
    const isExport = json.includes(`"${EXPORT_APP_ID}"`);
    throw new ImportError(isExport ? 'invalidJson' : 'wrongFile', { cause });
  }
}

/** The date is only displayed, so an invalid one gives null and not an error. */
function readExportDate({ exportedAt }) {
  const isValid =
    typeof exportedAt === 'string' && instantSchema.isValidSync(exportedAt, { strict: true });
  return isValid ? new Date(exportedAt) : null;
}

/** Returns `{ data, exportedAt }`, with `data` in the current schema version but not validated. */
export function readEnvelope(text) {
  const envelope = parseJson(text);
  if (envelope?.app !== EXPORT_APP_ID) throw new ImportError('wrongFile');

  const { schemaVersion, data } = envelope;
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) throw new ImportError('noVersion');
  if (schemaVersion > SCHEMA_VERSION) throw new ImportError('newerVersion');
  if (!isPlainObject(data)) throw new ImportError('noData');
  return { data: migrateCollections(data, schemaVersion), exportedAt: readExportDate(envelope) };
}
