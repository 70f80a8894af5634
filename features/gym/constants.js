export const PLAN_WEEK_COUNT = 4;
export const DAYS_PER_WEEK = 7;
export const WEIGHT_UNITS = ['kg', 'lb'];
