export function buildBill(overrides = {}) {
  const nextDue = overrides.nextDue ?? '2027-01-20';
  return {
    id: 'rent',
    sectionId: 'home',
    name: 'Rent',
    amount: 1200,
    currency: 'USD',
    frequency: 'monthly',
    nextDue,
    anchorDate: nextDue,
    startDate: nextDue,
    endDate: null,
    active: true,
    icon: null,
    alertDaysBefore: null,
    ...overrides,
  };
}
