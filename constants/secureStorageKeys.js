/** Everything that the app keeps in secure storage. Delete-all removes each of these keys. */
export const SECURE_STORAGE_KEYS = { quoteApiKey: 'quoteApiKey', appLock: 'appLock' };
