import { z } from 'zod';
import { Decimal, roundMoney, type DecimalValue } from './money';
import { describeIssue } from './validation';

/** An ISO 4217 code. */
export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{3}$/.test(code),
    describeIssue('INVALID_CURRENCY', 'must be a three-letter currency code'),
  );

/** Always MXN for one unit of the other currency. */
export const exchangeRateSchema = z
  .string()
  .trim()
  .refine(
    (text) => /^\d{1,6}(\.\d{1,6})?$/.test(text) && Number(text) > 0,
    describeIssue(
      'INVALID_EXCHANGE_RATE',
      'must be a positive decimal string with at most 6 digits and 6 decimals',
    ),
  );

/** Converts to or from MXN, and rounds to the cent. */
export function convertAmount(
  amount: DecimalValue,
  targetCurrency: string,
  exchangeRate: DecimalValue,
): Decimal {
  const sourceAmount = new Decimal(amount);
  return roundMoney(
    targetCurrency === 'MXN'
      ? sourceAmount.times(exchangeRate)
      : sourceAmount.dividedBy(exchangeRate),
  );
}
