export const notificationSubscriptions = [];
