import { EXPORT_APP_ID } from './constants';
import { SCHEMA_VERSION } from '../../store/migrations';
import { convertDateToDay } from '../../utils/days';

/** Returns the JSON text of docs/data.md, without the values that belong to the device. */
export function serializeExport(records, now) {
  const { priceCache, exportStatus, ...collections } = records;
  const reminders = collections.reminders.map(({ notificationId, ...reminder }) => reminder);
  return JSON.stringify({
    app: EXPORT_APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    data: { ...collections, reminders },
  });
}

/** `rawValues` maps storage keys to their unparsed values. Import does not accept the result. */
export function serializeRawExport(rawValues, now) {
  return JSON.stringify({ app: `${EXPORT_APP_ID}-raw`, exportedAt: now.toISOString(), rawValues });
}

export function createExportFileName(date) {
  return `${EXPORT_APP_ID}-${convertDateToDay(date)}.json`;
}

export function createRawExportFileName(date) {
  return `${EXPORT_APP_ID}-raw-${convertDateToDay(date)}.json`;
}
