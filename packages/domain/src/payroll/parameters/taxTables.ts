import type { ErrorDescription, FieldErrors } from '../../errors';
import { Decimal, ONE_CENTAVO, serializeMoney, ZERO } from '../../money';
import { applyPercent } from '../engine/arithmetic';
import type { TaxBracket } from './taxBracket';

/** SAT's rounding leaves its own fixed fees a few centavos from the exact ones. */
const FIXED_FEE_TOLERANCE = '0.10';

/** As SAT publishes it. `upperLimit` is null in the last row, and implied if it is left out. */
export type PublishedBracket = TaxBracket & { upperLimit?: string | null };

export function addUpperLimits(brackets: TaxBracket[]): Required<PublishedBracket>[] {
  return brackets.map((bracket, index) => {
    const next = brackets[index + 1];
    const upperLimit = next ? serializeMoney(Decimal.sub(next.lowerLimit, ONE_CENTAVO)) : null;
    return { ...bracket, upperLimit };
  });
}

function findLowerLimitError(
  { lowerLimit }: PublishedBracket,
  previous: PublishedBracket | undefined,
): ErrorDescription | undefined {
  const previousEnd = previous ? previous.upperLimit : '0';
  if (!previousEnd) {
    if (!previous || new Decimal(lowerLimit).gt(previous.lowerLimit)) return undefined;
    return { code: 'INVALID_TAX_TABLE', detail: `must exceed the previous ${previous.lowerLimit}` };
  }

  const expected = serializeMoney(Decimal.add(previousEnd, ONE_CENTAVO));
  if (lowerLimit === expected) return undefined;
  const code = new Decimal(lowerLimit).gt(expected) ? 'TAX_TABLE_GAP' : 'TAX_TABLE_OVERLAP';
  return { code, detail: `must be ${expected}`, parameters: { expected, currency: 'MXN' } };
}

function findUpperLimitError(
  { lowerLimit, upperLimit }: PublishedBracket,
  isLast: boolean,
): ErrorDescription | undefined {
  if (upperLimit === undefined) return undefined;
  if (upperLimit === null) {
    return isLast ? undefined : { code: 'REQUIRED', detail: 'may be null only in the last row' };
  }
  if (isLast) return { code: 'TAX_TABLE_ENDS', detail: 'must be null in the last row' };
  if (new Decimal(upperLimit).gte(lowerLimit)) return undefined;
  return { code: 'BELOW_LOWER_LIMIT', detail: `must not be below lowerLimit ${lowerLimit}` };
}

/** Every amount from 0.01 on must be in exactly one row. */
export function findTaxTableErrors({ value }: { value: PublishedBracket[] }): FieldErrors {
  const errors: FieldErrors = {};
  for (const [index, bracket] of value.entries()) {
    const lowerLimitError = findLowerLimitError(bracket, value[index - 1]);
    const upperLimitError = findUpperLimitError(bracket, index === value.length - 1);
    if (lowerLimitError) errors[`value.${index}.lowerLimit`] = lowerLimitError;
    if (upperLimitError) errors[`value.${index}.upperLimit`] = upperLimitError;
  }
  return errors;
}

/**
 * By row index, the fixed fee that was expected in place of a likely typo. A row's fee is the tax of
 * all the rows before it. It passes if it follows from the previous fee or from the rates alone, so
 * that one typo marks one row.
 */
export function findUnexpectedFixedFees(brackets: TaxBracket[]): Map<number, string> {
  const expectedFees = new Map<number, string>();
  let cumulativeTax = ZERO;
  for (const [index, { lowerLimit, fixedFee }] of brackets.entries()) {
    const previous = brackets[index - 1] ?? { lowerLimit, fixedFee: '0', ratePercent: '0' };
    const width = Decimal.sub(lowerLimit, previous.lowerLimit);
    const previousRowTax = applyPercent(width, new Decimal(previous.ratePercent));
    const expectedFee = previousRowTax.plus(previous.fixedFee);
    cumulativeTax = cumulativeTax.plus(previousRowTax);

    const isExpected = [expectedFee, cumulativeTax].some((fee) =>
      fee.minus(fixedFee).abs().lte(FIXED_FEE_TOLERANCE),
    );
    if (!isExpected) expectedFees.set(index, serializeMoney(expectedFee));
  }
  return expectedFees;
}
