export const learnScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
