import { listOccurrences } from '../../utils/recurrence';

export function buildHabit(overrides = {}) {
  return {
    id: 'read',
    name: 'Read',
    createdAt: '2027-01-01',
    doneDates: [],
    color: 'violet',
    ...overrides,
  };
}

/** Every day from `startDay` to `endDay` inclusive. */
export function buildDoneDates(startDay, endDay) {
  return listOccurrences(startDay, 'daily', startDay, endDay);
}
