import { roundMoney, sumValues, type Decimal } from '../../money';
import { imssBranches, type ImssBranch } from '../lineSchemas';
import { applyPercent, calculateExcess } from './arithmetic';
import type { EmployedDay } from './employedDays';
import { splitIntoSegments, type Segment } from './segments';

/** LSS art. 106-II. */
export const EXCESS_THRESHOLD_IN_UMA = 3;

/** The minimum wage changes on 1 January, and the UMA on 1 February. */
const parameterNames = [
  'minimumWageGeneral',
  'uma',
  ...imssBranches.map((branch) => `${branch}Percent` as const),
] as const;

export interface ImssContribution {
  branches: { branch: ImssBranch; amount: Decimal }[];
  total: Decimal;
}

/** Each segment is rounded on its own, so a parameter that IMSS does not use must not split one. */
function isSameSegment(first: EmployedDay, { parameters, terms }: EmployedDay): boolean {
  const hasSameParameters =
    parameters === first.parameters ||
    parameterNames.every((name) => parameters.values[name].equals(first.parameters.values[name]));
  return hasSameParameters && terms.sbc.equals(first.terms.sbc);
}

/** LSS art. 31: sick leave suspends every branch, and an absence all but illness and maternity. */
function countContributionDays(branch: ImssBranch, days: EmployedDay[]): number {
  const subtractsAbsences = branch === 'disabilityAndLife' || branch === 'oldAge';
  return days.filter((day) => !day.isSick && !(subtractsAbsences && day.isImssAbsence)).length;
}

function calculateBranchAmount(branch: ImssBranch, days: Segment<EmployedDay>): Decimal {
  const { sbc } = days[0].terms;
  const { values } = days[0].parameters;
  const dailyBase =
    branch === 'excessOver3Uma'
      ? calculateExcess(sbc, values.uma.times(EXCESS_THRESHOLD_IN_UMA))
      : sbc;
  const base = dailyBase.times(countContributionDays(branch, days));
  return roundMoney(applyPercent(base, values[`${branch}Percent`]));
}

/**
 * LSS arts. 25, 106, 107, 147 and 168: the employee's share, on calendar days. For a day at the
 * minimum wage the employer pays it (art. 36).
 */
export function calculateImss(days: EmployedDay[]): ImssContribution {
  const segments = splitIntoSegments(
    days.filter((day) => !day.terms.isMinimumWage),
    isSameSegment,
  );
  const branches = imssBranches.map((branch) => ({
    branch,
    amount: sumValues(segments.map((segment) => calculateBranchAmount(branch, segment))),
  }));
  return { branches, total: sumValues(branches.map(({ amount }) => amount)) };
}
