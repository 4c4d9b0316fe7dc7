import { addAmounts } from '@workforce/domain/compliance/amounts';
import type { Month } from '@workforce/domain/compliance/months';
import {
  calculateCreditableRatio,
  calculateCustomerFigures,
  calculateSupplierFigures,
  serializeFigures,
  type FigureAmounts,
} from '@workforce/domain/compliance/vat/figures';
import type { CashSettlement } from '@workforce/domain/compliance/vat/payments';
import { calculateBalance, type VatBalance } from '@workforce/domain/compliance/vat/result';
import type { VatFigures } from '@workforce/domain/compliance/vat/schemas';
import type { Decimal } from '@workforce/domain/money';
import { streamCashSettlements, type LedgerContext } from './paymentRepository';

interface Sum {
  figures: FigureAmounts;
  leftOutCount: number;
}

interface MonthTotals {
  figures: VatFigures;
  balance: VatBalance;
  creditableRatio: Decimal;
  leftOutCount: number;
}

async function sumFigures(
  settlements: AsyncIterable<CashSettlement>,
  calculateFigures: (settlement: CashSettlement) => FigureAmounts,
): Promise<Sum> {
  const sum: Sum = { figures: {}, leftOutCount: 0 };
  for await (const settlement of settlements) {
    if (settlement.exchangeRate)
      sum.figures = addAmounts(sum.figures, calculateFigures(settlement));
    else sum.leftOutCount++;
  }
  return sum;
}

function sumCustomerFigures(context: LedgerContext, month: Month): Promise<Sum> {
  const settlements = streamCashSettlements(context, { month, direction: 'issued' });
  return sumFigures(settlements, calculateCustomerFigures);
}

export async function getCreditableRatio(context: LedgerContext, month: Month): Promise<Decimal> {
  return calculateCreditableRatio((await sumCustomerFigures(context, month)).figures);
}

export async function calculateMonthTotals(
  context: LedgerContext,
  month: Month,
): Promise<MonthTotals> {
  const customers = await sumCustomerFigures(context, month);
  const creditableRatio = calculateCreditableRatio(customers.figures);
  const suppliers = await sumFigures(
    streamCashSettlements(context, { month, direction: 'received' }),
    (settlement) => calculateSupplierFigures(settlement, creditableRatio),
  );

  const figures = serializeFigures({ ...customers.figures, ...suppliers.figures });
  return {
    figures,
    balance: calculateBalance(month, figures),
    creditableRatio,
    leftOutCount: customers.leftOutCount + suppliers.leftOutCount,
  };
}
