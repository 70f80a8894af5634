import { getMarketAttribution } from './markets';

/** `{ title, text, url? }` for each source of bundled content. */
export function listDataCredits() {
  return [
    {
      title: 'Market data',
      text: getMarketAttribution(),
      url: 'https://en.wikipedia.org/wiki/List_of_S%26P_500_companies',
    },
    {
      title: 'S&P 500 list licence',
      text: 'The adapted list is shared under Creative Commons Attribution-ShareAlike 4.0.',
      url: 'https://creativecommons.org/licenses/by-sa/4.0/',
    },
    {
      title: 'Company figures',
      text: "From each company's Form 10-K filings with the US Securities and Exchange Commission.",
      url: 'https://www.sec.gov/edgar/search/',
    },
    {
      title: 'Write-ups and chapters',
      text: 'Written by an AI model for Evenkeel. They are education, not advice, and no company, investor or author named in them has endorsed them.',
    },
  ];
}
