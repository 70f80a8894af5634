export const reminderScenarios = { sample: () => ({}), large: () => ({}), 'long-text': () => ({}) };
