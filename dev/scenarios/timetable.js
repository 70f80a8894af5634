export const timetableScenarios = {
  sample: () => ({}),
  large: () => ({}),
  'long-text': () => ({}),
};
