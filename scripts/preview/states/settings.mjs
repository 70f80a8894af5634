import { clickButton, clickRadio, fillField, scrollToEnd } from '../actions.mjs';

async function chooseEuro(page) {
  await clickButton(page, /^Currency/);
  await clickRadio(page, /^EUR/);
}

export default [
  { name: 'more-end', path: '/more', prepare: scrollToEnd },
  { name: 'more-about', path: '/more/about' },
  { name: 'more-currency-choice', path: '/more', prepare: chooseEuro },
  {
    name: 'more-currency-conversion',
    path: '/more',
    async prepare(page) {
      await chooseEuro(page);
      await clickButton(page, /^Convert at a rate/);
      await fillField(page, 'Exchange rate', '0.92');
    },
  },
  { name: 'more', path: '/more' },
  { name: 'more-appearance', path: '/more', prepare: (page) => clickButton(page, /^Appearance/) },
  { name: 'more-rates', path: '/more/exchange-rates', scenarios: ['empty', 'large', 'long-text'] },
  {
    name: 'more-rate-form',
    path: '/more/exchange-rates',
    scenario: 'large',
    prepare: (page) => clickButton(page, /^Euro/),
  },
];
