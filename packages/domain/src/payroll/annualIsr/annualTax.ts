import { Decimal, roundMoney, ZERO } from '../../money';
import { calculateTax, type TaxTable } from '../engine/isr';

export interface YearIncome {
  /** Without `severance`. */
  taxable: Decimal;
  severance: Decimal;
  /** The last ordinary one before the severance. */
  monthlyWage: Decimal;
}

export type AnnualTax = Record<
  'accumulatedSeverance' | 'taxableIncome' | 'tableTax' | 'separateSeverance' | 'severanceTax',
  Decimal
>;

/**
 * LISR art. 152. Under art. 95, one monthly wage of a severance joins the other income, and the rest
 * is taxed at the resulting effective rate.
 */
export function calculateAnnualTax(
  annualTable: TaxTable,
  { taxable, severance, monthlyWage }: YearIncome,
): AnnualTax {
  const accumulatedSeverance = Decimal.min(severance, monthlyWage);
  const separateSeverance = severance.minus(accumulatedSeverance);
  const taxableIncome = taxable.plus(accumulatedSeverance);
  const tableTax = calculateTax(annualTable, taxableIncome);
  const severanceTax = tableTax.isZero()
    ? ZERO
    : roundMoney(separateSeverance.times(tableTax).dividedBy(taxableIncome));
  return { accumulatedSeverance, taxableIncome, tableTax, separateSeverance, severanceTax };
}

/** LISR art. 97, and the decree of DOF 2024-05-01: the subsidy reduces the tax, at most to zero. */
export function calculateBalance(
  annualTax: Decimal,
  yearSubsidy: Decimal,
  withheldIsr: Decimal,
): { subsidy: Decimal; balance: Decimal } {
  const subsidy = Decimal.min(yearSubsidy, annualTax);
  return { subsidy, balance: annualTax.minus(subsidy).minus(withheldIsr) };
}
