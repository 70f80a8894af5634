export const quoteService = {};
