import {
  minimumWageNames,
  type ExpiredParameter,
  type ScalarParameterName,
} from '../parameters/schemas';
import { mergeExpiredParameters } from '../parameters/validity';
import type { EmployedDay } from './employedDays';
import { findNotice } from './infonavit';
import { getExempt, type Item } from './item';
import type { LineInput } from './lineInput';
import type { PeriodRules } from './periodRules';

const subsidyNames: ScalarParameterName[] = ['uma', 'subsidyUmaPercent', 'subsidyIncomeCap'];

// The IMSS rates and the damage insurance are not listed, because they never expire.
function isNeededOnDay(name: ScalarParameterName, input: LineInput, day: EmployedDay): boolean {
  const { credit, wageZone } = input;
  if (name === 'umi') return findNotice(credit, day.date)?.type === 'umiFactor';
  return name === 'uma' || name === minimumWageNames[wageZone];
}

/** The expired parameters that this employee's line depends on. */
export function listExpiredParameters(
  { paymentParameters }: PeriodRules,
  input: LineInput,
  days: EmployedDay[],
  items: Item[],
): ExpiredParameter[] {
  return mergeExpiredParameters([
    ...days
      .filter(({ parameters }) => parameters.expired.length > 0)
      .flatMap((day) =>
        day.parameters.expired.filter(({ name }) => isNeededOnDay(name, input, day)),
      ),
    ...paymentParameters.expired.filter(
      ({ name }) =>
        (input.appliesSubsidy && subsidyNames.includes(name)) ||
        (name === 'uma' && items.some((item) => !getExempt(item).isZero())),
    ),
  ]);
}
