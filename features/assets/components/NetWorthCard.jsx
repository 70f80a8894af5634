export function NetWorthCard() {
  return null;
}
