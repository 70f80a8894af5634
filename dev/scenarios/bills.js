import { LONG_TEXT } from './longText';
import { BILL_FREQUENCIES } from '../../features/bills/constants';
import { createRange } from '../../utils/collections';
import { addDays, addMonths } from '../../utils/days';

const SECTIONS = [
  { id: 'home', name: 'Home', order: 0 },
  { id: 'car', name: 'Car', order: 1 },
  { id: 'personal', name: 'Personal', order: 2 },
];

const SAMPLE_BILLS = [
  // name, sectionId, amount, frequency, days until due
  ['Rent', 'home', 1450, 'monthly', 21],
  ['Electricity', 'home', 96, 'monthly', 3],
  ['Broadband', 'home', 45, 'monthly', 7],
  ['Water', 'home', 135, 'quarterly', 40],
  ['Home insurance', 'home', 420, 'yearly', 60],
  ['Car loan', 'car', 280, 'monthly', 17],
  ['Car insurance', 'car', 840, 'yearly', 145],
  ['Phone', 'personal', 32, 'monthly', 1],
  ['Gym membership', 'personal', 39, 'monthly', 14],
  ['Music streaming', 'personal', 11.99, 'monthly', 16],
];

function createBill(index, [name, sectionId, amount, frequency, dayCount], today, overrides) {
  const nextDue = addDays(today, dayCount);
  return {
    id: `b${index}`,
    sectionId,
    name,
    amount,
    currency: 'USD',
    frequency,
    nextDue,
    anchorDate: nextDue,
    startDate: addMonths(today, -12),
    endDate: null,
    active: true,
    icon: null,
    alertDaysBefore: null,
    ...overrides,
  };
}

export const billScenarios = {
  sample: ({ today }) => ({
    settings: { monthlyIncome: 4800 },
    billSections: SECTIONS,
    bills: SAMPLE_BILLS.map((row, index) => createBill(index, row, today)),
  }),

  large: ({ today, random, scale }) => ({
    settings: { monthlyIncome: 48_000 * scale, exchangeRates: { EUR: 1.085 } },
    billSections: SECTIONS,
    bills: createRange(300 * scale).map((index) => {
      const [name, sectionId] = random.pickItem(SAMPLE_BILLS);
      const amount = random.getAmount(2, 150);
      const frequency = random.pickItem(BILL_FREQUENCIES);
      const row = [`${name} ${index + 1}`, sectionId, amount, frequency, random.getInteger(0, 45)];
      return createBill(index, row, today, {
        currency: index % 10 === 0 ? 'EUR' : 'USD',
        active: index % 25 !== 0,
      });
    }),
  }),

  'long-text': ({ today }) => ({
    settings: { monthlyIncome: 4800 },
    billSections: [{ id: 'home', name: LONG_TEXT.slice(0, 140), order: 0 }, SECTIONS[2]],
    bills: [
      createBill(0, [LONG_TEXT, 'home', 1_239_367.89, 'monthly', 0], today),
      createBill(1, ['Language school', 'personal', 15_000, 'quarterly', 9], today, {
        currency: 'JPY',
      }),
      createBill(2, SAMPLE_BILLS[8], today, { active: false }),
    ],
  }),
};
