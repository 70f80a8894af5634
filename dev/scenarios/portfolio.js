export const portfolioScenarios = {
  sample: () => ({}),
  large: () => ({}),
  'long-text': () => ({}),
};
