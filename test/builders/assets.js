export function buildAsset(overrides = {}) {
  return {
    id: 'savings',
    name: 'Savings',
    category: 'cash',
    value: 10_000,
    isLiability: false,
    updatedAt: '2027-01-08T12:00:00.000Z',
    ...overrides,
  };
}

export function buildLiability(overrides = {}) {
  const defaults = { id: 'loan', name: 'Loan', category: 'other', value: 2000, isLiability: true };
  return buildAsset({ ...defaults, ...overrides });
}
