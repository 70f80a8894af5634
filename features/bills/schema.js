import { boolean, number, object, string } from 'yup';

import { ALERT_DAY_COUNTS, BILL_FREQUENCIES, BILL_ICON_NAMES, NEW_SECTION_ID } from './constants';
import { MAX_AMOUNT } from '../../constants/limits';
import { INCOME_FREQUENCIES } from '../../store/settings';
import {
  amountSchema,
  createTest,
  currencySchema,
  daySchema,
  exchangeRateSchema,
  idSchema,
  nameSchema,
  orderSchema,
} from '../../utils/fieldSchemas';
import { convertToMonthlyAmount } from '../../utils/money';

export const billSectionSchema = object({
  id: idSchema.defined(),
  name: nameSchema.defined(),
  order: orderSchema.defined(),
});

export const billSchema = object({
  id: idSchema.defined(),
  sectionId: idSchema.defined(),
  name: nameSchema.defined(),
  amount: amountSchema.defined(),
  frequency: string().oneOf(BILL_FREQUENCIES).defined(),
  nextDue: daySchema.defined(),
  active: boolean().defined(),
  // These three default to other values: the base currency, nextDue and anchorDate.
  currency: currencySchema,
  anchorDate: daySchema,
  startDate: daySchema,
  endDate: daySchema.nullable().default(null),
  alertDaysBefore: number().oneOf(ALERT_DAY_COUNTS).nullable().default(null),
  icon: string().oneOf(BILL_ICON_NAMES).nullable().default(null),
});

export const billSectionFormSchema = billSectionSchema.pick(['name']);

/** An end date before the due date ends `existingBill` now. With a newly entered date it is an error. */
export function createBillFormSchema(existingBill) {
  const isEndDateValid = (endDate, { parent }) =>
    endDate >= parent.nextDue || parent.nextDue === existingBill?.nextDue;

  return billSchema.pick(['name', 'amount', 'currency', 'frequency', 'nextDue', 'icon']).shape({
    alertDaysBefore: billSchema.fields.alertDaysBefore,
    sectionId: idSchema.nullable(),
    newSectionName: string().when('sectionId', { is: NEW_SECTION_ID, then: () => nameSchema }),
    exchangeRate: exchangeRateSchema.nullable(),
    endDate: billSchema.fields.endDate.test(createTest('endBeforeDue', isEndDateValid)),
  });
}

export const incomeFormSchema = object({
  amount: amountSchema
    .defined()
    .test(
      createTest('maxAmount', (amount, { parent }) =>
        convertToMonthlyAmount(amount, parent.frequency).lte(MAX_AMOUNT),
      ),
    ),
  frequency: string().oneOf(INCOME_FREQUENCIES).defined(),
});
