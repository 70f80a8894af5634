export function createFakeQuoteService() {
  return {};
}
