const path = '/search';

const createSearchAction = (query) => (page) => page.getByRole('searchbox').fill(query);

export default [
  { name: 'search-start', path },
  { name: 'search-results', path, prepare: createSearchAction('co') },
  { name: 'search-long-text', path, scenario: 'long-text', prepare: createSearchAction('boiler') },
  { name: 'search-no-results', path, prepare: createSearchAction('zzzz') },
];
