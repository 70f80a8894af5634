export const assetScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
