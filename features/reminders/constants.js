export const REMINDER_REPEATS = ['none', 'daily', 'weekly', 'monthly', 'yearly'];

/** Any day and month that can be a birthday exists in this year. */
export const REFERENCE_LEAP_YEAR = 2000;
