import { sumValues } from '../money';
import type { AccountPayment } from './allocation';
import type { Allocation } from './allocationSchemas';
import { convertPayment } from './conversion';

const ROUNDING_TOLERANCE = '1.00';

/** What a payment complement reports for one invoice. */
export interface ReportedAllocation extends Allocation {
  exchangeRate: string | null;
}

/** Whether the whole of `payment` is what `allocations`, in `invoiceCurrency`, already report. */
export function isReportedPayment(
  { amount, currency, exchangeRate }: AccountPayment,
  invoiceCurrency: string,
  allocations: ReportedAllocation[],
): boolean {
  if (allocations.length === 0) return false;
  return convertPayment(amount, { from: currency, to: invoiceCurrency, exchangeRate })
    .minus(sumValues(allocations.map((allocation) => allocation.amount)))
    .abs()
    .lessThanOrEqualTo(ROUNDING_TOLERANCE);
}
