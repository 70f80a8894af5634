import { boolean, mixed, object } from 'yup';

import { holdingSchema } from './schema';
import { MAX_AMOUNT } from '../../constants/limits';
import { createTest, exchangeRateSchema, preciseSchema } from '../../utils/fieldSchemas';
import { typedSymbolSchema } from '../quotes/schema';
import { findHoldingBySymbol, normalizeSymbol } from '../quotes/symbols';

const sharesSchema = holdingSchema.fields.shares;
const priceSchema = preciseSchema.defined();

/** `editedHolding` is undefined for a new holding, where a held symbol means a purchase. */
export function createHoldingFormSchema(holdings, editedHolding) {
  const otherHoldings = holdings.filter((holding) => holding.id !== editedHolding?.id);
  const findOtherHolding = (text) => findHoldingBySymbol(otherHoldings, normalizeSymbol(text));
  const isTotalWithinLimit = (shares, { parent }) =>
    shares + (findOtherHolding(parent.symbol)?.shares ?? 0) <= MAX_AMOUNT;

  return object({
    symbol: typedSymbolSchema.test(
      createTest('alreadyHeld', (text) => !editedHolding || !findOtherHolding(text)),
    ),
    shares: sharesSchema.test(createTest('maxAmount', isTotalWithinLimit)),
    avgCost: priceSchema,
    isManual: boolean(),
    manualPrice: mixed()
      .nullable()
      .when(['isManual', 'symbol'], {
        is: (isManual, symbol) => isManual && !findOtherHolding(symbol),
        then: () => priceSchema,
      }),
    exchangeRate: exchangeRateSchema.nullable(),
  });
}

export function createBuyFormSchema(holding) {
  return object({
    shares: sharesSchema.test(
      createTest('maxAmount', (shares) => shares + holding.shares <= MAX_AMOUNT),
    ),
    price: priceSchema,
  });
}

export function createSellFormSchema(holding) {
  return object({
    shares: sharesSchema.test(createTest('heldShares', (shares) => shares <= holding.shares)),
  });
}

export const manualPriceFormSchema = object({ price: priceSchema });
