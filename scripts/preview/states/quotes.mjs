import { clickButton } from '../actions.mjs';

const path = '/more/live-prices';
const testConnection = (page) => clickButton(page, 'Test connection');

export default [
  { name: 'quotes-connected', path, prepare: testConnection },
  { name: 'quotes-unauthorized', path: `${path}?quotes=unauthorized`, prepare: testConnection },
  { name: 'quotes-not-configured', path: `${path}?quotes=not-configured` },
  { name: 'quotes-key-form', path, prepare: (page) => clickButton(page, /^Your key/) },
];
