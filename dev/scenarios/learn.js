// Literal IDs, because reading them from the content would load it at start-up.
const GUIDE_CHAPTER_IDS = [
  'part-of-a-business',
  'what-you-understand',
  'what-makes-a-moat',
  'what-a-business-is-worth',
  'margin-of-safety',
  'people-in-charge',
  'market-moods',
  'upside-down',
  'judgement',
  'compounding',
];

const createProgress = (readCount) => ({
  settings: { readArticleIds: GUIDE_CHAPTER_IDS.slice(0, readCount) },
});

export const learnScenarios = {
  sample: () => createProgress(2),
  large: () => createProgress(GUIDE_CHAPTER_IDS.length),
  'long-text': () => createProgress(3),
};
