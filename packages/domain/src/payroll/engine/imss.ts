import { serializeMoney, sumValues } from '../../money';
import { imssBranches, type ImssBranch } from '../items/facts';
import {
  describeContribution,
  hasSameContributionTerms,
  listContributions,
  type Contribution,
} from './contributions';
import type { EmployedDay } from './employedDays';
import { createUntaxedItem, type Item } from './item';
import { splitIntoSegments } from './segments';

const percentNamesByBranch = {
  excessOver3Uma: 'excessOver3UmaPercent',
  cashBenefits: 'cashBenefitsPercent',
  pensionersMedical: 'pensionersMedicalPercent',
  disabilityAndLife: 'disabilityAndLifePercent',
  oldAge: 'oldAgePercent',
} as const;
const percentNames = Object.values(percentNamesByBranch);

/** LSS arts. 25, 106, 107, 147 and 168: the employee's share for `days`. */
export function listEmployeeContributions(days: EmployedDay[]): Contribution<ImssBranch>[] {
  const segments = splitIntoSegments(days, (first, day) =>
    hasSameContributionTerms(first, day, percentNames),
  );
  return segments.flatMap((segment) =>
    listContributions(
      imssBranches,
      segment,
      (branch) => segment[0].parameters.values[percentNamesByBranch[branch]],
    ),
  );
}

/** For a day at the minimum wage, the employer pays the employee's share (LSS art. 36). */
export function calculateImss(days: EmployedDay[]): Item {
  const contributions = listEmployeeContributions(days.filter((day) => !day.terms.isMinimumWage));
  const isSplit = contributions.length > imssBranches.length;
  const lastTerms = days.at(-1)?.terms;
  return createUntaxedItem('imss', sumValues(contributions.map(({ amount }) => amount)), {
    facts: lastTerms && {
      sbc: serializeMoney(lastTerms.sbc),
      ...(lastTerms.isMinimumWage && { minimumWage: serializeMoney(lastTerms.minimumWage) }),
    },
    parts: contributions
      .filter(({ amount }) => !amount.isZero())
      .map((contribution) => ({
        name: contribution.branch,
        amount: serializeMoney(contribution.amount),
        facts: isSplit
          ? { from: contribution.from, ...describeContribution(contribution) }
          : describeContribution(contribution),
      })),
  });
}
