import { convertAmount } from '../currencies';
import { BusinessRuleError, ValidationError } from '../errors';
import { Decimal, type DecimalValue } from '../money';

interface Conversion {
  from: string;
  to: string;
  exchangeRate?: string | null;
}

/** An amount of a payment in another currency, at the rate that the payment states. */
export function convertPayment(
  amount: DecimalValue,
  { from, to, exchangeRate }: Conversion,
): Decimal {
  if (from === to) return new Decimal(amount);

  if (from !== 'MXN' && to !== 'MXN') {
    const detail = `${from} cannot be converted to ${to}: one of the currencies must be MXN`;
    throw new BusinessRuleError('UNSUPPORTED_CURRENCY_PAIR', detail, { from, to });
  }
  if (!exchangeRate) {
    const detail = `is required to convert ${from} to ${to}`;
    throw new ValidationError({ exchangeRate: { code: 'REQUIRED', detail } });
  }
  return convertAmount(amount, to, exchangeRate);
}
