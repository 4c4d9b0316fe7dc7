import { roundMoney, type Decimal } from '../../money';
import { imssBranches, type ImssBranch } from '../lineSchemas';
import { applyPercent, calculateExcess, sumValues } from './arithmetic';
import type { EmployedDay } from './employedDays';
import { splitIntoSegments, type Segment } from './segments';

/** LSS art. 106-II. */
const EXCESS_THRESHOLD_IN_UMA = 3;

export interface ImssContribution {
  branches: { branch: ImssBranch; amount: Decimal }[];
  total: Decimal;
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
    (first, day) => first.parameters === day.parameters && first.terms.sbc.equals(day.terms.sbc),
  );
  const branches = imssBranches.map((branch) => ({
    branch,
    amount: sumValues(segments.map((segment) => calculateBranchAmount(branch, segment))),
  }));
  return { branches, total: sumValues(branches.map(({ amount }) => amount)) };
}
