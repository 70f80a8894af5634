export const habitScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
