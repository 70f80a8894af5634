export const ALL_SCENARIOS = ['empty', 'sample', 'long-text', 'large'];
