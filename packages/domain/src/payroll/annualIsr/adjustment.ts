import type { LocalDate } from '../../calendar';
import { Decimal, serializeMoney } from '../../money';
import { getYearRange } from '../aguinaldo/workedDays';
import { WAGE_DAYS_PER_MONTH } from '../dayCounts';
import { describeTax } from '../engine/isr';
import { calculateAnnualTax, calculateBalance } from './annualTax';
import type { AnnualIsr, AnnualIsrResult } from './schemas';
import { findSkipReason } from './skipReason';
import { getDecemberStart, type AnnualRules, type YearFigures } from './yearFigures';

export interface AdjustmentEntry {
  employeeId: string;
  concept: 'annualIsr' | 'isrCredit';
  startDate: LocalDate;
  endDate: LocalDate | null;
  amount: string;
  totalAmount: string;
}

function classifyBalance(balance: Decimal): AnnualIsrResult {
  if (balance.isZero()) return 'even';
  return balance.isPositive() ? 'due' : 'credit';
}

function describeBracket({ annualTable }: AnnualRules, income: Decimal): AnnualIsr['bracket'] {
  const { lowerLimit, fixedFee, percent } = describeTax(annualTable, income);
  if (lowerLimit === undefined) return null;
  return { lowerLimit: String(lowerLimit), fixedFee: String(fixedFee), percent: String(percent) };
}

/** Someone who is skipped after the adjustment was applied keeps only what payslips have paid of it. */
export function calculateAnnualIsr(rules: AnnualRules, figures: YearFigures): AnnualIsr {
  const { id, name, filesOwnReturn, firstUnpaidDate, appliedAmount, paidAmount } = figures;
  const tax = calculateAnnualTax(rules.annualTable, {
    taxable: Decimal.add(figures.openingTaxable, figures.lineTaxable),
    severance: new Decimal(figures.taxableSeverance),
    monthlyWage: Decimal.mul(figures.severanceDailyWage, WAGE_DAYS_PER_MONTH),
  });
  const annualTax = tax.tableTax.plus(tax.severanceTax);
  const { subsidy, balance } = calculateBalance(
    annualTax,
    new Decimal(figures.subsidy),
    new Decimal(figures.withheldIsr),
  );
  const skipReason = findSkipReason(rules, figures);
  return {
    id,
    name,
    result: skipReason ? 'skipped' : classifyBalance(balance),
    skipReason,
    filesOwnReturn,
    firstUnpaidDate,
    openingTaxable: serializeMoney(figures.openingTaxable),
    lineTaxable: serializeMoney(figures.lineTaxable),
    accumulatedSeverance: serializeMoney(tax.accumulatedSeverance),
    taxableIncome: serializeMoney(tax.taxableIncome),
    bracket: describeBracket(rules, tax.taxableIncome),
    tableTax: serializeMoney(tax.tableTax),
    separateSeverance: serializeMoney(tax.separateSeverance),
    severanceTax: serializeMoney(tax.severanceTax),
    annualTax: serializeMoney(annualTax),
    subsidy: serializeMoney(subsidy),
    withheldIsr: serializeMoney(figures.withheldIsr),
    balance: serializeMoney(balance),
    appliedAmount: serializeMoney(appliedAmount),
    paidAmount: serializeMoney(paidAmount),
    pendingAmount: serializeMoney(Decimal.sub(skipReason ? paidAmount : balance, appliedAmount)),
  };
}

export function isPending({ pendingAmount }: AnnualIsr): boolean {
  return Number(pendingAmount) !== 0;
}

/**
 * LISR art. 97: the entry for what payslips have not paid of the balance, in place of the unpaid rest
 * of earlier ones. A credit is offset from December through the following year.
 */
export function createAdjustmentEntry(
  year: number,
  { id: employeeId, skipReason, balance, paidAmount }: AnnualIsr,
  installmentCount: number,
): AdjustmentEntry | null {
  const remainder = Decimal.sub(balance, paidAmount);
  if (skipReason || remainder.isZero()) return null;

  const totalAmount = serializeMoney(remainder.abs());
  const fields = { employeeId, startDate: getDecemberStart(year), totalAmount };
  if (remainder.isNegative()) {
    const endDate = getYearRange(year + 1).end;
    return { ...fields, concept: 'isrCredit', endDate, amount: totalAmount };
  }
  const installment = remainder.dividedBy(installmentCount).toDecimalPlaces(2, Decimal.ROUND_UP);
  return { ...fields, concept: 'annualIsr', endDate: null, amount: serializeMoney(installment) };
}
