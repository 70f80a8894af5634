export const EXPORT_APP_ID = 'evenkeel';

export const MAX_IMPORT_MEGABYTES = 64;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;

// Android's clipboard throws on text of about 1 MB.
export const MAX_COPY_LENGTH = 200_000;

export const EXPORT_PROMPT_DAY_COUNT = 30;
