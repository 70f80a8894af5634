export const gymScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
