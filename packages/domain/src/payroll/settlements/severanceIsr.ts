import { Decimal, roundMoney, serializeMoney } from '../../money';
import { calculateTax, describeTax, type TaxTable } from '../engine/isr';
import type { Item } from '../engine/item';
import type { Facts } from '../items/facts';
import { serializeQuantity } from './settlementInput';

const EXEMPT_UMA_PER_YEAR = 90;

export interface SeveranceTax {
  amount: Decimal;
  facts: Facts;
}

/** LISR art. 93-XIII: 90 UMA for each year of service, which `items` use up in their order. */
export function applySeveranceExemption(
  items: Item[],
  uma: Decimal,
  exemptionYears: number,
): Item[] {
  let remainingLimit = uma.times(EXEMPT_UMA_PER_YEAR * exemptionYears);
  return items.map((item) => {
    const facts = {
      ...item.facts,
      exemptionYears: String(exemptionYears),
      exemptionLimit: serializeMoney(remainingLimit),
    };
    const exempt = Decimal.min(item.amount, remainingLimit);
    remainingLimit = remainingLimit.minus(exempt);
    return { ...item, taxable: item.amount.minus(exempt), facts };
  });
}

/**
 * LISR arts. 95 and 96: the effective rate of the last monthly wage. An amount below that wage goes
 * through the monthly table on its own. The subsidy applies to neither.
 */
export function calculateSeveranceTax(
  monthlyTaxTable: TaxTable,
  taxable: Decimal,
  monthlyWage: Decimal,
): SeveranceTax {
  if (taxable.lt(monthlyWage) || monthlyWage.isZero()) {
    const amount = calculateTax(monthlyTaxTable, taxable);
    return { amount, facts: describeTax(monthlyTaxTable, taxable) };
  }

  const wageTax = calculateTax(monthlyTaxTable, monthlyWage);
  return {
    amount: roundMoney(taxable.times(wageTax).dividedBy(monthlyWage)),
    facts: {
      taxableIncome: serializeMoney(taxable),
      monthlyWage: serializeMoney(monthlyWage),
      monthlyWageTax: serializeMoney(wageTax),
      percent: serializeQuantity(wageTax.times(100).dividedBy(monthlyWage)),
    },
  };
}
