export function buildTimetableBlock(overrides = {}) {
  return {
    id: 'office',
    day: 0,
    start: '09:00',
    end: '12:00',
    title: 'Office',
    color: 'violet',
    ...overrides,
  };
}
