export function buildGoal(overrides = {}) {
  return {
    id: 'holiday',
    name: 'Holiday',
    size: 'small',
    target: 500,
    saved: 0,
    deadline: null,
    icon: null,
    reachedOn: null,
    ...overrides,
  };
}
