export function LivePricesRow() {
  return null;
}
