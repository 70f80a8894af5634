import { getLocales } from 'expo-localization';

export const region = {
  getLocale: () => getLocales()[0].languageTag,
  getCurrency: () => getLocales()[0].currencyCode,
};
