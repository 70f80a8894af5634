export function buildNote(overrides = {}) {
  return {
    id: 'note',
    symbol: 'MSFT',
    industry: 'Information Technology',
    title: 'Why switching costs hold',
    body: 'Nobody retrains a whole company to save on licences.',
    updatedAt: '2027-01-10T12:00:00.000Z',
    ...overrides,
  };
}

export function buildWatchItem(overrides = {}) {
  return {
    symbol: 'AAPL',
    industry: 'Information Technology',
    addedAt: '2027-01-04T12:00:00.000Z',
    ...overrides,
  };
}
