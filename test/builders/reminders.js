export function buildReminder(overrides = {}) {
  return {
    id: 'passport',
    title: 'Renew passport',
    at: '2027-01-18T09:00',
    repeat: 'none',
    notificationId: null,
    ...overrides,
  };
}

export function buildBirthday(overrides = {}) {
  return { id: 'mum', name: 'Mum', day: 13, month: 1, year: null, ...overrides };
}
