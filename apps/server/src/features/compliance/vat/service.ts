import { roundToPesos } from '@workforce/domain/compliance/amounts';
import type { Month } from '@workforce/domain/compliance/months';
import { calculateVatResult, type VatBalance } from '@workforce/domain/compliance/vat/result';
import type { VatReturn } from '@workforce/domain/compliance/vat/schemas';
import { Decimal, serializeMoney } from '@workforce/domain/money';
import type { CompanyContext } from '../../../database/context';
import { listCachedBalances, listUncachedMonths } from './balanceRepository';
import { countUnpaidPueInvoices, listStatedCredits } from './repository';
import { calculateMonthTotals } from './totals';

async function listEarlierBalances(context: CompanyContext, month: Month): Promise<VatBalance[]> {
  const balances = await listCachedBalances(context, month);
  for (const uncachedMonth of await listUncachedMonths(context, month)) {
    balances.push((await calculateMonthTotals(context, uncachedMonth)).balance);
  }
  return balances;
}

/** Its queries must share one snapshot, so the transaction is `repeatable read`. */
export async function getVatReturn(context: CompanyContext, month: Month): Promise<VatReturn> {
  const totals = await calculateMonthTotals(context, month);
  const result = calculateVatResult(month, {
    balances: [...(await listEarlierBalances(context, month)), totals.balance],
    statedCredits: await listStatedCredits(context),
  });
  const withheldAmount = Decimal.max(0, totals.figures.withheldFromSuppliers);
  return {
    ...result,
    month,
    figures: totals.figures,
    creditablePercentage: totals.creditableRatio.times(100).toFixed(2),
    roundedWithheldAmount: serializeMoney(roundToPesos(withheldAmount)),
    leftOutCount: totals.leftOutCount,
    unpaidPueCounts: await countUnpaidPueInvoices(context, month),
  };
}
