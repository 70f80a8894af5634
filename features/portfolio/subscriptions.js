export const portfolioSubscriptions = [];
