export const taskScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
