import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAsset, buildLiability } from '../../../test/builders/assets';
import { buildHolding } from '../../../test/builders/portfolio';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { pressButton, pressSwitch, pressTab, swipeRowLeft } from '../../../test/userActions';

const SNAPSHOTS = [
  { date: '2025-06-01', value: 4000 },
  { date: '2026-07-11', value: 7500 },
  { date: '2026-12-01', value: 10_400 },
];

const renderAssets = (records, options) =>
  renderApp({ path: '/money/assets', records: { assets: [buildAsset()], ...records }, ...options });

describe('list', () => {
  test('shows a subtotal for each category', async () => {
    await renderAssets({
      assets: [
        buildAsset(),
        buildAsset({ id: 'wallet', value: 50.25 }),
        buildAsset({ id: 'car', category: 'vehicle', value: 3000 }),
      ],
    });

    expect(screen.getByText('$10,050.25')).toBeOnTheScreen();
  });

  test('shows a liability as a negative amount', async () => {
    await renderAssets({ assets: [buildLiability()] });

    expect(screen.getByTestId('asset-loan')).toHaveTextContent(/−\$2,000$/);
  });

  test('dates an update in the local time zone', async () => {
    setTimeZone('America/Los_Angeles');

    await renderAssets({ assets: [buildAsset({ updatedAt: '2027-01-11T04:00:00.000Z' })] });

    expect(screen.getByText('Updated yesterday')).toBeOnTheScreen();
  });

  test('offers the first asset after the last one is deleted', async () => {
    await renderAssets();

    await swipeRowLeft('savings');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Add your first asset' })).toBeOnTheScreen();
  });

  test('restores a deleted asset and its net worth on Undo', async () => {
    const { readStoredRecords } = await renderAssets();
    await pressButton(/^Savings/);
    await pressButton('Delete asset');

    await pressButton('Undo');

    expect(await readStoredRecords()).toMatchObject({
      assets: [buildAsset()],
      netWorthSnapshots: [{ date: '2027-01-11', value: 10_000 }],
    });
  });

  test('masks every amount while amounts are hidden', async () => {
    await renderAssets({ netWorthSnapshots: SNAPSHOTS, settings: { areAmountsHidden: true } });

    expect([...screen.queryAllByText(/\$/), ...screen.queryAllByLabelText(/\$/)]).toEqual([]);
  });
});

describe('chart', () => {
  const getCursorHandlers = () => getByGestureTestId('chart-cursor').handlers;

  test.each([
    ['1M', '−$400 in 1M'],
    ['6M', '+$2,500 in 6M'],
    ['1Y', '+$6,000 in 1Y'],
    ['All', '+$6,000 since 1 Jun 2025'],
  ])('shows the change over %s', async (range, expected) => {
    await renderAssets({ netWorthSnapshots: SNAPSHOTS });

    await pressTab(range);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('ends at the headline figure when the stored history does not', async () => {
    await renderAssets({ netWorthSnapshots: SNAPSHOTS });

    expect(screen.getByRole('img', { name: /to 11 Jan · \$10,000$/ })).toBeOnTheScreen();
  });

  test('shows the value nearest to the finger', async () => {
    await renderAssets({ netWorthSnapshots: SNAPSHOTS });

    act(() => getCursorHandlers().onBegin({ x: 0 }));
    act(() => getCursorHandlers().onUpdate({ x: 320 }));

    expect(screen.getByText('11 Jul 2026 · $7,500')).toBeOnTheScreen();
  });

  test('hides the value when the finger lifts', async () => {
    await renderAssets({ netWorthSnapshots: SNAPSHOTS });
    act(() => getCursorHandlers().onBegin({ x: 320 }));

    act(() => getCursorHandlers().onFinalize({ x: 320 }));

    expect(screen.queryByText('11 Jul 2026 · $7,500')).not.toBeOnTheScreen();
  });
});

describe('Include my portfolio', () => {
  const holdings = [buildHolding({ shares: 10, manualPrice: 150 })];

  test('is not offered without holdings', async () => {
    await renderAssets();

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  test('adds the portfolio to net worth', async () => {
    await renderAssets({ holdings });

    await pressSwitch(/^Include my portfolio/);

    expect(screen.getByTestId('assets-net-worth')).toHaveTextContent('$11,500');
  });

  test('adds a row that opens the portfolio', async () => {
    await renderAssets({ holdings, settings: { isPortfolioIncluded: true } });

    await pressButton(/^My portfolio/);

    expect(screen.getByRole('tab', { name: 'Portfolio' })).toBeSelected();
  });

  test('fetches the prices of an included portfolio', async () => {
    await renderAssets({
      holdings: [buildHolding({ symbol: 'AAPL', shares: 10 })],
      settings: { isPortfolioIncluded: true },
    });

    await advanceTime(2000);

    expect(screen.getByTestId('assets-net-worth')).toHaveTextContent('$11,895');
  });

  test('names an investment asset that could count twice', async () => {
    await renderAssets({ holdings, assets: [buildAsset({ name: 'ISA', category: 'investment' })] });

    expect(screen.getByText(/“ISA” holds the same shares/)).toBeOnTheScreen();
  });

  test('marks net worth as partial while a holding lacks a rate', async () => {
    await renderAssets({
      holdings: [buildHolding({ manualPrice: 150, currency: 'EUR' })],
      settings: { isPortfolioIncluded: true },
    });

    expect(screen.getByText('Some holdings are left out')).toBeOnTheScreen();
  });
});
