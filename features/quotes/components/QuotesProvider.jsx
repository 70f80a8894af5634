export function QuotesProvider({ children }) {
  return children;
}
