export const BILL_FREQUENCIES = ['weekly', 'biweekly', 'monthly', 'quarterly', 'yearly'];

export const BILL_ICON_NAMES = [
  'receipt',
  'house',
  'energy',
  'water',
  'internet',
  'phone',
  'car',
  'insurance',
  'entertainment',
  'fitness',
  'groceries',
  'card',
];

/** The form's `sectionId` while the user is naming a new section. No stored ID is null. */
export const NEW_SECTION_ID = null;

export const ALERT_DAY_COUNTS = [0, 1, 3, 7];
