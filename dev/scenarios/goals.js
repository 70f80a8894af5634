export const goalScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
