export function buildTask(overrides = {}) {
  return {
    id: 'plants',
    listId: 'daily',
    text: 'Water the plants',
    done: Boolean(overrides.doneAt),
    order: 0,
    doneAt: null,
    ...overrides,
  };
}

export function buildTaskList(overrides = {}) {
  return { id: 'move', name: 'Moving house', kind: 'custom', order: 3, ...overrides };
}
