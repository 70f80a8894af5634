export function AppLockProvider({ children }) {
  return children;
}
