export function HabitsCard() {
  return null;
}
