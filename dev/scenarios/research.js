export const researchScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
