import type { LocalDate } from '../../calendar';
import { Decimal, ONE_CENTAVO, roundMoney, serializeMoney, ZERO } from '../../money';
import type { PeriodLength } from '../frequency';
import type { Facts } from '../items/facts';
import type { ParameterEntry } from '../parameters/schemas';
import type { TaxBracket } from '../parameters/taxBracket';
import { getLatestEntry } from '../parameters/validity';
import { applyPercent } from './arithmetic';

type Bracket = Record<keyof TaxBracket, Decimal>;

/** The highest bracket comes first. */
export type TaxTable = Bracket[];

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

export function getMonthlyTaxTable(entries: ParameterEntry[], paymentDate: LocalDate): TaxTable {
  return scaleTaxTable(getLatestEntry(entries, 'isrTableMonthly', paymentDate).value, 1);
}

/** RLISR arts. 175 and 176: a month has its own table, and any other period scales the daily one. */
export function getTaxTable(
  entries: ParameterEntry[],
  paymentDate: LocalDate,
  { frequency, baseDays }: PeriodLength,
): TaxTable {
  return frequency === 'monthly'
    ? getMonthlyTaxTable(entries, paymentDate)
    : scaleTaxTable(getLatestEntry(entries, 'isrTableDaily', paymentDate).value, baseDays);
}

function findBracket(taxTable: TaxTable, taxableIncome: Decimal): Bracket | undefined {
  return taxTable.find(({ lowerLimit }) => lowerLimit.lte(taxableIncome));
}

/** LISR art. 96: the bracket's fixed fee, plus its rate on the excess over its lower limit. */
export function calculateExactTax(taxTable: TaxTable, taxableIncome: Decimal): Decimal {
  const bracket = findBracket(taxTable, taxableIncome);
  if (!bracket) return ZERO;
  const marginalTax = applyPercent(taxableIncome.minus(bracket.lowerLimit), bracket.ratePercent);
  return bracket.fixedFee.plus(marginalTax);
}

export function calculateTax(taxTable: TaxTable, taxableIncome: Decimal): Decimal {
  return roundMoney(calculateExactTax(taxTable, taxableIncome));
}

/** The income, and the row of the table that `calculateTax` applies to it. */
export function describeTax(taxTable: TaxTable, taxableIncome: Decimal): Facts {
  const bracket = findBracket(taxTable, taxableIncome);
  return {
    taxableIncome: serializeMoney(taxableIncome),
    ...(bracket && {
      lowerLimit: serializeMoney(bracket.lowerLimit),
      fixedFee: serializeMoney(bracket.fixedFee),
      percent: bracket.ratePercent.toFixed(),
    }),
  };
}
