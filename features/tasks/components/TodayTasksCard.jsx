export function TodayTasksCard() {
  return null;
}
