import type { Concept } from '@workforce/domain/payroll/items/concepts';
import {
  imssBranches,
  type FactName,
  type Facts,
  type PartName,
} from '@workforce/domain/payroll/items/facts';

const FACT_NAME_PATTERN = /[a-z]+/gi;

const PERCENT_OF_BASE = 'base × percent';
const TABLE_TAX = 'fixedFee + (taxableIncome − lowerLimit) × percent';

/** Each word is a fact's name. A name that is left out has the formula `PERCENT_OF_BASE`. */
const formulasByName: Partial<Record<Concept | PartName, string[]>> = {
  wage: ['enteredDays × dailyWage', 'paidDays × dailyWage'],
  dailyAllowance: ['days × dailyAmount'],
  aguinaldo: ['owedAmount − paidAmount', 'dailyWage × aguinaldoDays × workedDays ÷ yearDays'],
  vacationPayout: ['paidDays × dailyWage'],
  seniorityPremium: ['paidDays × limitedWage', 'paidDays × dailyWage'],
  threeMonthsIndemnity: ['paidDays × integratedWage'],
  serviceIndemnity: ['paidDays × integratedWage'],
  isr: ['taxableIncome × percent'],
  week: ['dailyWage ÷ shiftHours × multiplier × hours', 'dailyWage × multiplier × days'],
  tax: [TABLE_TAX],
  taxWithPayment: [TABLE_TAX],
  taxOnWage: [TABLE_TAX],
  taxAtRate: ['taxableIncome × percent'],
  severanceTax: [TABLE_TAX, 'taxableIncome × monthlyWageTax ÷ monthlyWage'],
  shareByDays: ['halfOfFund × workedDays ÷ totalDays'],
  shareByWages: ['halfOfFund × yearWages ÷ totalWages'],
  ...Object.fromEntries(imssBranches.map((branch) => [branch, ['base × percent × days']])),
  creditPayment: [
    'monthlyFee × 2 × days ÷ bimesterDays',
    'umiFactor × umi × 2 × days ÷ bimesterDays',
    PERCENT_OF_BASE,
  ],
  excessOverCap: [],
};

/** The first of `name`'s formulas for which `facts` has every figure, such as `15 days × $400.00`. */
export function formatArithmetic(
  name: Concept | PartName,
  facts: Facts,
  formatFact: (name: FactName, value: string | string[]) => string,
): string | undefined {
  const formula = (formulasByName[name] ?? [PERCENT_OF_BASE]).find((text) =>
    text.match(FACT_NAME_PATTERN)?.every((factName) => facts[factName as FactName] !== undefined),
  );
  return formula?.replace(FACT_NAME_PATTERN, (factName) =>
    formatFact(factName as FactName, facts[factName as FactName] ?? ''),
  );
}
