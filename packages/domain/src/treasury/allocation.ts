import { BusinessRuleError, ValidationError } from '../errors';
import type { InvoiceSummary } from '../invoices/schemas';
import { Decimal, serializeMoney, sumValues } from '../money';
import type { Allocation, Payment } from './allocationSchemas';
import { convertPayment } from './conversion';

export type LinkedInvoice = Pick<
  InvoiceSummary,
  'id' | 'counterpartyName' | 'currency' | 'dueDate' | 'openAmount' | 'reservedAmount'
>;

export interface AccountPayment extends Pick<Payment, 'amount' | 'allocations'> {
  /** The account's. */
  currency: string;
  exchangeRate?: string | null;
}

/** What is open on the invoice and not reserved by an approved disbursement. */
export function getPayableAmount({ openAmount, reservedAmount }: LinkedInvoice): string {
  return serializeMoney(Decimal.max(0, Decimal.sub(openAmount, reservedAmount)));
}

function assertAmountIsPayable(invoice: LinkedInvoice, amount: string): void {
  const { id, counterpartyName, currency } = invoice;
  const payableAmount = getPayableAmount(invoice);
  if (payableAmount === '0.00') {
    const detail = `invoice ${id} is a draft, cancelled, paid, or reserved by an approved disbursement`;
    throw new BusinessRuleError('INVOICE_NOT_PAYABLE', detail, { counterpartyName });
  }
  if (new Decimal(amount).greaterThan(payableAmount)) {
    throw new BusinessRuleError(
      'EXCEEDS_OPEN_AMOUNT',
      `amount ${amount} exceeds the ${payableAmount} that is open and unreserved on invoice ${id}`,
      { amount, payableAmount, currency, counterpartyName },
    );
  }
}

function assertAllocationsArePayable(allocations: Allocation[], invoices: LinkedInvoice[]): void {
  for (const invoice of invoices) {
    const [allocation, duplicate] = allocations.filter(({ invoiceId }) => invoiceId === invoice.id);
    if (!allocation || duplicate) {
      const detail = `must state exactly one amount for invoice ${invoice.id}`;
      throw new ValidationError({ allocations: { code: 'INVALID_VALUE', detail } });
    }
    assertAmountIsPayable(invoice, allocation.amount);
  }
}

/** Undefined without invoices. */
export function findSharedCurrency(invoices: LinkedInvoice[]): string | undefined {
  const [currency, otherCurrency] = new Set(invoices.map((invoice) => invoice.currency));
  if (otherCurrency) {
    const detail = `the invoices of one payment must share a currency, not ${currency} and ${otherCurrency}`;
    throw new BusinessRuleError('MIXED_CURRENCIES', detail);
  }
  return currency;
}

/** All that is payable on each invoice, the earliest due first. */
function listFullAllocations(invoices: LinkedInvoice[]): Allocation[] {
  return [...invoices]
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
    .map((invoice) => ({ invoiceId: invoice.id, amount: getPayableAmount(invoice) }));
}

/** Fills `allocations` in order until `availableAmount` is used up. */
function truncateAllocations(allocations: Allocation[], availableAmount: Decimal): Allocation[] {
  let remainingAmount = availableAmount;
  return allocations.flatMap(({ invoiceId, amount }) => {
    const allocatedAmount = Decimal.min(amount, remainingAmount);
    remainingAmount = remainingAmount.minus(allocatedAmount);
    return allocatedAmount.isZero() ? [] : { invoiceId, amount: serializeMoney(allocatedAmount) };
  });
}

/**
 * What `payment` pays of each invoice. Any excess pays none. With `allowsShortfall` and no stated
 * amounts, a payment that does not cover the invoices goes to the earliest due first.
 */
export function allocatePayment(
  payment: AccountPayment,
  invoices: LinkedInvoice[],
  { allowsShortfall }: { allowsShortfall: boolean },
): Allocation[] {
  const invoiceCurrency = findSharedCurrency(invoices);
  if (!invoiceCurrency) return [];

  const { amount, currency, exchangeRate } = payment;
  const statesAmounts = payment.allocations.length > 0;
  const allocations = statesAmounts ? payment.allocations : listFullAllocations(invoices);
  assertAllocationsArePayable(allocations, invoices);

  // Each conversion rounds, so the payment suffices if it does in either currency.
  const requestedAmount = sumValues(allocations.map((allocation) => allocation.amount));
  const cost = convertPayment(requestedAmount, {
    from: invoiceCurrency,
    to: currency,
    exchangeRate,
  });
  const paidAmount = convertPayment(amount, { from: currency, to: invoiceCurrency, exchangeRate });
  if (cost.lessThanOrEqualTo(amount) || requestedAmount.lessThanOrEqualTo(paidAmount)) {
    return allocations;
  }
  if (allowsShortfall && !statesAmounts) {
    return truncateAllocations(allocations, paidAmount);
  }

  const requiredAmount = serializeMoney(cost);
  throw new BusinessRuleError(
    'AMOUNT_BELOW_INVOICES',
    `amount ${amount} does not cover the ${requiredAmount} of its invoices; a partial payment states allocations`,
    { amount, requiredAmount, currency },
  );
}
