import { ValidationError } from '../../errors';
import { Decimal, serializeMoney } from '../../money';
import { FIRST_SUPPORTED_DATE, legalEntries, statutoryBenefits } from './legalEntries';
import {
  getParameterUnit,
  isScalarEntry,
  minimumWageNames,
  type NewParameterEntry,
  type NewScalarEntry,
  type ParameterEntry,
  type ScalarParameterName,
} from './schemas';
import { getLatestEntry } from './validity';

const MAX_CHANGE_FACTOR = 2;

type BenefitName = keyof typeof statutoryBenefits;

const maximumBenefits: Record<BenefitName, number> = {
  aguinaldoDays: 120,
  vacationPremiumPercent: 200,
  sundayPremiumPercent: 200,
};

const wageNames: ScalarParameterName[] = Object.values(minimumWageNames);

interface ValueRange {
  /** The error code of a value outside it. */
  code: string;
  minimum: string | number;
  maximum: string | number;
}

function isBenefitName(name: string): name is BenefitName {
  return name in statutoryBenefits;
}

function getAllowedRange(
  { name, validFrom }: NewScalarEntry,
  entries: ParameterEntry[],
): ValueRange {
  if (isBenefitName(name)) {
    const limits = { minimum: statutoryBenefits[name], maximum: maximumBenefits[name] };
    return { code: 'BENEFIT_OUT_OF_RANGE', ...limits };
  }

  const date = validFrom < FIRST_SUPPORTED_DATE ? FIRST_SUPPORTED_DATE : validFrom;
  const { value } = getLatestEntry(entries, name, date);
  const minimum = Decimal.div(value, MAX_CHANGE_FACTOR);
  const maximum = Decimal.mul(value, MAX_CHANGE_FACTOR);
  if (getParameterUnit(name) === 'percent') {
    return { code: 'IMPLAUSIBLE_RATE', minimum: minimum.toFixed(), maximum: maximum.toFixed() };
  }
  return {
    code: 'IMPLAUSIBLE_VALUE',
    minimum: wageNames.includes(name)
      ? getLatestEntry(legalEntries, name, date).value
      : serializeMoney(minimum),
    maximum: serializeMoney(maximum),
  };
}

/**
 * Rejects a minimum wage or a benefit below the law's, a monthly figure for a daily one, a fraction
 * for a percentage, and a lost digit.
 */
export function assertPlausibleEntry(entry: NewParameterEntry, entries: ParameterEntry[]): void {
  if (!isScalarEntry(entry) || entry.name === 'damageInsurance') return;

  const { code, minimum, maximum } = getAllowedRange(entry, entries);
  const value = new Decimal(entry.value);
  if (value.lt(minimum) || value.gt(maximum)) {
    const detail = `${entry.name} ${entry.value} is not between ${minimum} and ${maximum}`;
    throw new ValidationError({ value: { code, detail, parameters: { minimum, maximum } } });
  }
}
