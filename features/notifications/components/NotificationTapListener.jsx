export function NotificationTapListener() {
  return null;
}
