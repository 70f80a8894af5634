import { region } from './region';

jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: 'de-CH', currencyCode: 'CHF' },
    { languageTag: 'en-US', currencyCode: 'USD' },
  ],
}));

test('reads the first preferred locale', () => {
  expect([region.getLocale(), region.getCurrency()]).toEqual(['de-CH', 'CHF']);
});
