export const backupSubscriptions = [];
