/** `reason` is a key of `backup.errors`. `details` are values for that message, and a `cause`. */
export class ImportError extends Error {
  constructor(reason, { cause, ...details } = {}) {
    super(`Import failed with reason "${reason}"`, { cause });
    this.name = 'ImportError';
    this.reason = reason;
    this.details = details;
  }
}

/**
 * @param location `{ collectionName, index, record }`; settings and the workout plan have no index
 * @param problem `{ path, type, params }` as in a yup ValidationError: `type` names the failed test
 */
export function createRecordError(location, { path, type, params }) {
  return new ImportError('invalidRecord', { ...location, path, type, params });
}
