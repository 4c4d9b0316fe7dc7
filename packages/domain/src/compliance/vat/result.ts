import { Decimal, serializeMoney } from '../../money';
import { roundToPesos } from '../amounts';
import { addMonths, type Month } from '../months';
import type { VatFigures, VatResult } from './schemas';

/** What one month's payments contribute to its own result and to later ones. */
export interface VatBalance {
  month: Month;
  netVat: string;
  deferredCredit: string;
}

export interface VatHistory {
  /** A month without payments needs none. */
  balances: VatBalance[];
  statedCredits: { month: Month; amount: string }[];
}

export function calculateBalance(month: Month, figures: VatFigures): VatBalance {
  const netVat = Decimal.add(figures.standardCollected, figures.borderCollected)
    .minus(figures.withheldByCustomers)
    .minus(figures.currentCredit);
  return { month, netVat: serializeMoney(netVat), deferredCredit: figures.deferredCredit };
}

function applyCredit(
  netVat: string,
  credits: Pick<VatResult, 'previousDeferredCredit' | 'carriedCredit' | 'statedCredit'>,
): VatResult {
  const tax = Decimal.sub(netVat, credits.previousDeferredCredit);
  const priorCredit = new Decimal(credits.statedCredit ?? credits.carriedCredit);
  const payableAmount = Decimal.max(0, tax.minus(priorCredit));
  return {
    ...credits,
    appliedCredit: serializeMoney(tax.clampedTo(0, priorCredit)),
    payableAmount: serializeMoney(payableAmount),
    roundedPayableAmount: serializeMoney(roundToPesos(payableAmount)),
    remainingCredit: serializeMoney(Decimal.max(0, priorCredit.minus(tax))),
  };
}

/** Carries the credit forward from the first month of `history` (LIVA 6). */
export function calculateVatResult(targetMonth: Month, history: VatHistory): VatResult {
  const balances = new Map(history.balances.map((balance) => [balance.month, balance]));
  const statedCredits = new Map(history.statedCredits.map(({ month, amount }) => [month, amount]));
  const [firstMonth = targetMonth] = [
    ...balances.keys(),
    ...statedCredits.keys(),
    targetMonth,
  ].sort();

  let previous = { previousDeferredCredit: '0.00', carriedCredit: '0.00' };
  for (let month = firstMonth; ; month = addMonths(month, 1)) {
    const { netVat = '0.00', deferredCredit = '0.00' } = balances.get(month) ?? {};
    const statedCredit = statedCredits.get(month) ?? null;
    const result = applyCredit(netVat, { ...previous, statedCredit });
    if (month === targetMonth) return result;
    previous = { previousDeferredCredit: deferredCredit, carriedCredit: result.remainingCredit };
  }
}
