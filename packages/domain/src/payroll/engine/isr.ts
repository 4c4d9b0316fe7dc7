import type { LocalDate } from '../../calendar';
import { Decimal, roundMoney, ZERO } from '../../money';
import type { PeriodLength } from '../frequency';
import type { ParameterEntry, TaxBracket } from '../parameters/schemas';
import { getLatestEntry } from '../parameters/validity';
import { applyPercent, calculateExcess } from './arithmetic';
import type { Subsidy } from './subsidy';

/** The highest bracket comes first. */
export type TaxTable = Record<keyof TaxBracket, Decimal>[];

export interface Withholding extends Subsidy {
  tax: Decimal;
  /** The part of `subsidy` that reduced the tax. The rest is neither paid nor carried forward. */
  subsidyApplied: Decimal;
  withheld: Decimal;
}

const ONE_CENTAVO = '0.01';

/** Multiplies upper limits and fixed fees by `factor`, as SAT does to derive its period tables. */
export function scaleTaxTable(brackets: TaxBracket[], factor: number): TaxTable {
  return brackets
    .map(({ lowerLimit, fixedFee, ratePercent }) => ({
      lowerLimit: new Decimal(lowerLimit).minus(ONE_CENTAVO).times(factor).plus(ONE_CENTAVO),
      fixedFee: new Decimal(fixedFee).times(factor),
      ratePercent: new Decimal(ratePercent),
    }))
    .reverse();
}

/** RLISR arts. 175 and 176: a month has its own table, and any other period scales the daily one. */
export function getTaxTable(
  entries: ParameterEntry[],
  paymentDate: LocalDate,
  { frequency, baseDays }: PeriodLength,
): TaxTable {
  return frequency === 'monthly'
    ? scaleTaxTable(getLatestEntry(entries, 'isrTableMonthly', paymentDate).value, 1)
    : scaleTaxTable(getLatestEntry(entries, 'isrTableDaily', paymentDate).value, baseDays);
}

/** LISR art. 96: the bracket's fixed fee, plus its rate on the excess over its lower limit. */
export function calculateTax(taxTable: TaxTable, taxableIncome: Decimal): Decimal {
  const bracket = taxTable.find(({ lowerLimit }) => lowerLimit.lte(taxableIncome));
  if (!bracket) return ZERO;
  const marginalTax = applyPercent(taxableIncome.minus(bracket.lowerLimit), bracket.ratePercent);
  return roundMoney(bracket.fixedFee.plus(marginalTax));
}

/** Decree of DOF 2024-05-01: the subsidy reduces the tax, at most to zero. */
export function applySubsidy(tax: Decimal, { subsidy, subsidyReversed }: Subsidy): Withholding {
  const remainingTax = calculateExcess(tax, subsidy);
  const withheld = remainingTax.plus(subsidyReversed);
  return { tax, subsidy, subsidyReversed, subsidyApplied: tax.minus(remainingTax), withheld };
}
