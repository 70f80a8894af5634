export function ComingUpCard() {
  return null;
}
