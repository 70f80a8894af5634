import { screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { pressButton, pressElement, pressTab, revealListRows } from '../../../test/userActions';

const renderCoverage = () => renderApp({ path: '/investments/coverage' });

async function openSection(symbol, sectionName, records) {
  await renderApp({ path: `/company/${symbol}`, records });
  await pressTab(sectionName);
}

describe('list', () => {
  test('lists all 16 companies', async () => {
    await renderCoverage();

    await revealListRows();

    expect(screen.getAllByTestId(/^coverage-/)).toHaveLength(16);
  });

  test('groups the companies by sector', async () => {
    await renderCoverage();

    await revealListRows();

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Investments',
      'Communications',
      'Consumer discretionary',
      'Consumer staples',
      'Energy',
      'Financials',
      'Health care',
      'Industrials',
      'Technology',
    ]);
  });

  test('opens a write-up at its Business section', async () => {
    await renderCoverage();

    await pressElement(screen.getByTestId('coverage-AMZN'));

    expect(screen.getByText(/^Amazon looks like a shop/)).toBeOnTheScreen();
  });

  test('marks a company that was added to the watchlist from its write-up', async () => {
    await renderCoverage();

    await pressElement(screen.getByTestId('coverage-AMZN'));
    await pressButton('Add to watchlist');
    await pressButton('Back');

    expect(
      within(screen.getByTestId('coverage-AMZN')).getByLabelText('On your watchlist'),
    ).toBeOnTheScreen();
  });
});

describe('write-up', () => {
  test('shows what would erode the moat', async () => {
    await openSection('COST', 'Moat');

    expect(screen.getByText(/^The likeliest threat comes from inside/)).toBeOnTheScreen();
  });

  test('shows each risk under its own heading', async () => {
    await openSection('JNJ', 'Risks');

    expect(screen.getByRole('heading', { name: 'Talc lawsuits' })).toBeOnTheScreen();
  });

  test('shows losses in billions with a minus sign', async () => {
    await openSection('AMZN', 'Financials');

    expect(
      screen.getByLabelText('2022, Revenue 514.0, Net income −2.7, Free cash flow −16.9'),
    ).toBeOnTheScreen();
  });

  test('shows the notes on the figures', async () => {
    await openSection('JNJ', 'Financials');

    expect(screen.getByText(/^Revenue excludes Kenvue in all five years/)).toBeOnTheScreen();
  });

  test('leaves company figures visible while amounts are hidden', async () => {
    await openSection('AAPL', 'Financials', { settings: { areAmountsHidden: true } });

    expect(screen.getByText('478.8')).toBeOnTheScreen();
  });
});
