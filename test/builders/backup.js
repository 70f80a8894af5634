/** An export with only the given `data`, as JSON text. */
export function buildExportText(data = {}, overrides = {}) {
  const exportedAt = '2026-12-30T12:00:00.000Z';
  return JSON.stringify({ app: 'evenkeel', schemaVersion: 1, exportedAt, data, ...overrides });
}
