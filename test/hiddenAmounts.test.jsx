import { screen } from '@testing-library/react-native';

import { buildHolding } from './builders/portfolio';
import { renderApp } from './renderApp';
import { pressButton, revealListRows } from './userActions';
import { ROUTES } from '../app/navigation/routes';
import { createScenarioRecords } from '../dev/scenarios';
import { relabelBaseCurrency } from '../features/settings/baseCurrency';

// Gives every screen a link, so that a new one is covered without a change here.
jest.mock('../app/navigation/routes', () => ({
  ROUTES: jest
    .requireActual('../app/navigation/routes')
    .ROUTES.map((route) => ({ ...route, path: route.name })),
}));

// The user's money is in pounds, and market data in dollars.
const USER_AMOUNT = /£\s?\d/;
const NUMERIC_TEXT = /^[\d.,]+$/;

const ROUTE_QUERY = new URLSearchParams({
  billId: 'b0',
  assetId: 'a0',
  groupKey: 'cash',
  goalId: 'g0',
  holdingId: 'h0',
  habitId: 'h0',
  currency: 'EUR',
  date: '2027-01-11',
});
const ROUTES_WITH_OTHER_NUMBERS = ['ProjectionForm', 'ExerciseForm', 'StepDayForm', 'StepGoalForm'];

function createRecords(areAmountsHidden) {
  const sample = createScenarioRecords('sample', { today: '2027-01-11' });
  const holdings = sample.holdings.map((holding) => ({ ...holding, manualPrice: 120 }));
  const records = { ...sample, ...relabelBaseCurrency({ ...sample, holdings }, 'GBP') };
  return { ...records, settings: { ...records.settings, areAmountsHidden } };
}

async function openRoute(routeName, { query = '', records = createRecords(true) } = {}) {
  await renderApp({ path: `/${routeName}?${ROUTE_QUERY}&${query}`, records });
  await revealListRows();
}

/** Returns every string child and string prop, which includes accessibility labels. */
function listStrings(node = screen.toJSON()) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap((child) => listStrings(child));
  const props = Object.values(node.props).filter((value) => typeof value === 'string');
  return [...props, ...listStrings(node.children ?? [])];
}

const listVisibleAmounts = () => listStrings().filter((text) => USER_AMOUNT.test(text));

test.each([
  ...ROUTES.map(({ name }) => [name, '']),
  ['Bills', 'view=forecast'],
  ['Bills', 'view=calendar'],
  ['Company', 'symbol=MSFT'],
])('%s %s shows none of the user’s amounts', async (routeName, query) => {
  await openRoute(routeName, { query });

  expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  expect(listVisibleAmounts()).toEqual([]);
});

test.each(
  ROUTES.filter(({ name, type }) => type === 'form' && !ROUTES_WITH_OTHER_NUMBERS.includes(name)),
)('$name masks the amounts in its fields', async ({ name }) => {
  await openRoute(name);

  expect(screen.queryAllByDisplayValue(NUMERIC_TEXT)).toEqual([]);
});

test('masks the quantity, cost and value of a live holding, but not its price', async () => {
  const holdings = [buildHolding({ shares: 777, avgCost: 123.45 })];

  await openRoute('Portfolio', { records: { holdings, settings: { areAmountsHidden: true } } });

  const holdingRow = screen.getByTestId('holding-aapl');
  expect(holdingRow).toHaveTextContent(/\$189\.50/);
  expect(holdingRow).not.toHaveTextContent(/777|123\.45|147,241/);
});

test("the dashboard's eye hides the amounts that it showed", async () => {
  await openRoute('Dashboard', { records: createRecords(false) });
  expect(listVisibleAmounts()).toContain('£4,800.00');

  await pressButton('Hide amounts');

  expect(listVisibleAmounts()).toEqual([]);
});
