import { Decimal, moneySchema, serializeMoney, sumValues, ZERO } from '@workforce/domain/money';
import { convertTypedAmount } from '../conversion';

/** A saved payment, or one in a form, whose texts may be incomplete. */
export interface PaymentAmounts {
  amount: string;
  /** The account's. Undefined until one is chosen. */
  currency: string | undefined;
  exchangeRate: string | null;
  allocations: { amount: string; currency: string }[];
}

function sumAllocations({ allocations }: PaymentAmounts): string {
  return serializeMoney(
    sumValues(allocations.map(({ amount }) => moneySchema.safeParse(amount).data ?? 0)),
  );
}

/** In the account's currency. Undefined without invoices, or while a needed rate is missing. */
export function calculateAllocatedAmount(payment: PaymentAmounts): string | undefined {
  const from = payment.allocations[0]?.currency;
  const currencies = { from, to: payment.currency ?? from };
  return convertTypedAmount(sumAllocations(payment), payment.exchangeRate, currencies);
}

/** What `amount` has beyond its invoices. Negative if it falls short, and zero if that is unknown. */
export function calculateUnappliedAmount(payment: PaymentAmounts): Decimal {
  const amount = moneySchema.safeParse(payment.amount).data;
  const allocatedAmount = calculateAllocatedAmount(payment);
  if (!amount || !allocatedAmount) return ZERO;

  // Each conversion rounds, so the amounts agree if they do in either currency.
  const currencies = { from: payment.currency, to: payment.allocations[0]?.currency };
  const paidAmount = convertTypedAmount(amount, payment.exchangeRate, currencies);
  return paidAmount === sumAllocations(payment) ? ZERO : Decimal.sub(amount, allocatedAmount);
}
