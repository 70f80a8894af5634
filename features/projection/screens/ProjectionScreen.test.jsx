import { screen } from '@testing-library/react-native';

import { buildAsset } from '../../../test/builders/assets';
import { buildBill } from '../../../test/builders/bills';
import { buildGoal } from '../../../test/builders/goals';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressElement } from '../../../test/userActions';
import { createRange } from '../../../utils/collections';

const path = '/money/projection';
const GYM_BILL = buildBill({ id: 'gym', name: 'Gym', amount: 468, frequency: 'yearly' });

/** The default records leave 3,000 a month, so the default saving is 1,500. */
const renderOutlook = ({ settings, ...records } = {}) =>
  renderApp({
    path,
    records: {
      assets: [
        buildAsset({ id: 'pension', category: 'pension', value: 66_030 }),
        buildAsset({ value: 20_420 }),
      ],
      bills: [GYM_BILL],
      settings: { monthlyIncome: 3039, ...settings },
      ...records,
    },
  });

const getTotal = () => screen.getByTestId('projection-total');
const toggleGymBill = () => pressElement(screen.getByRole('checkbox', { name: /^Gym/ }));

async function saveAssumptions(textsByLabel) {
  await pressButton('Change assumptions');
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(label, text);
  await pressButton('Update outlook');
}

test('says what to add first when there is no data', async () => {
  await renderApp({ path });

  expect(screen.getByRole('button', { name: 'Add income' })).toBeOnTheScreen();
});

test('projects half of the left over for 10 years at 4% by default', async () => {
  await renderOutlook();

  expect(getTotal()).toHaveTextContent('$338,200');
});

test('saves nothing a month without an income', async () => {
  await renderOutlook({ settings: { monthlyIncome: 0 } });

  expect(getTotal()).toHaveTextContent('$118,200');
});

test('masks every amount while amounts are hidden', async () => {
  const goals = [buildGoal({ deadline: '2027-07-11' })];

  await renderOutlook({ goals, settings: { areAmountsHidden: true } });

  expect([...screen.queryAllByText(/\$/), ...screen.queryAllByLabelText(/\$/)]).toEqual([]);
});

test('shows how long cash covers the bills', async () => {
  await renderOutlook({ bills: [buildBill({ amount: 2000 })] });

  expect(screen.getByText('10.2 months')).toBeOnTheScreen();
});

test('shows by how much the left over falls short of the goals', async () => {
  await renderOutlook({ goals: [buildGoal({ target: 21_000, deadline: '2027-07-11' })] });

  expect(screen.getByText('$500 more than your $3,000 left over')).toBeOnTheScreen();
});

describe('assumptions', () => {
  test('are remembered after a restart', async () => {
    const { restartApp } = await renderOutlook();
    await saveAssumptions({
      'Monthly saving': '500',
      'Yearly growth after inflation': '2.5',
      'Years ahead': '20',
    });

    await restartApp();

    expect(getTotal()).toHaveTextContent('$283,600');
  });

  test('follow the left over again when the saving is cleared', async () => {
    await renderOutlook({ settings: { projectionMonthlySaving: 10 } });

    await saveAssumptions({ 'Monthly saving': '' });

    expect(screen.getByText('Saving $1,500 a month')).toBeOnTheScreen();
  });

  test.each([
    ['Years ahead', '41', 'Enter a number from 1 to 40.'],
    ['Years ahead', '', 'Fill this in.'],
    ['Yearly growth after inflation', '-5.1', 'Enter a number from -5 to 15.'],
    ['Monthly saving', '-1', "This can't be negative."],
  ])('reject %s "%s"', async (label, text, message) => {
    await renderOutlook();

    await saveAssumptions({ [label]: text });

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('What if you cancelled', () => {
  test("adds a ticked bill's monthly equivalent to the saving", async () => {
    await renderOutlook();

    await toggleGymBill();

    expect(getTotal()).toHaveTextContent('$343,900');
  });

  test('takes an unticked bill out again', async () => {
    await renderOutlook();
    await toggleGymBill();

    await toggleGymBill();

    expect(getTotal()).toHaveTextContent('$338,200');
  });

  test('changes no bill', async () => {
    const { readStoredRecords } = await renderOutlook();

    await toggleGymBill();

    expect((await readStoredRecords()).bills).toEqual([GYM_BILL]);
  });

  test('shows what each bill would add', async () => {
    await renderOutlook();

    expect(screen.getByText('Adds $5,721 in 10 years')).toBeOnTheScreen();
  });

  test('mounts only the first rows of a long list', async () => {
    await renderOutlook({ bills: createRange(300).map((id) => buildBill({ id: String(id) })) });

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(20);
  });
});
