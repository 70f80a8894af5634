import { createSearch } from './search';

const getTexts = ({ name, body }) => ({ names: [name], details: [body] });

function findNames(items, query) {
  return createSearch(getTexts)(items, query).map(({ name }) => name);
}

test.each([
  ['case', 'Rent', 'RENT'],
  ['an accent in the item', 'Café', 'cafe'],
  ['an accent in the query', 'Nestle', 'nestlé'],
  ['word order', 'Car insurance', 'insurance car'],
  ['surrounding spaces', 'Rent', '  rent '],
])('ignores %s', (_, name, query) => {
  expect(findNames([{ name }], query)).toEqual([name]);
});

test('requires every word of the query', () => {
  const items = [{ name: 'Car insurance' }, { name: 'Home insurance' }];

  expect(findNames(items, 'car insurance')).toEqual(['Car insurance']);
});

test('treats pattern characters as text', () => {
  expect(findNames([{ name: 'BRK.B' }, { name: 'BRKXB' }], 'k.b')).toEqual(['BRK.B']);
});

test('ranks an exact name, a prefix, a part of a name, then a detail', () => {
  const items = [
    { name: 'Garage', body: 'For the car' },
    { name: 'New car' },
    { name: 'Carpet' },
    { name: 'Car' },
  ];

  expect(findNames(items, 'car')).toEqual(['Car', 'Carpet', 'New car', 'Garage']);
});

test('returns every item for a blank query', () => {
  expect(findNames([{ name: 'Rent' }, { name: 'Gym' }], ' ')).toEqual(['Rent', 'Gym']);
});

test('reads the items on a blank query, ahead of the first keystroke', () => {
  const getTextsSpy = jest.fn(getTexts);

  createSearch(getTextsSpy)([{ name: 'Rent' }], '');

  expect(getTextsSpy).toHaveBeenCalledTimes(1);
});

test('reads each item once across queries', () => {
  const getTextsSpy = jest.fn(getTexts);
  const searchItems = createSearch(getTextsSpy);
  const items = [{ name: 'Rent' }];

  searchItems(items, 'r');
  searchItems([...items], 're');

  expect(getTextsSpy).toHaveBeenCalledTimes(1);
});
