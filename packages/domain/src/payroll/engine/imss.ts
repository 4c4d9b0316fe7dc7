import { serializeMoney, sumValues } from '../../money';
import { imssBranches, type ImssBranch } from '../items/facts';
import {
  calculateContribution,
  describeContribution,
  hasSameContributionTerms,
  type Contribution,
} from './contributions';
import type { EmployedDay } from './employedDays';
import { createUntaxedItem, type Item } from './item';
import { splitIntoSegments } from './segments';

const percentNames = imssBranches.map((branch) => `${branch}Percent` as const);

/** LSS arts. 25, 106, 107, 147 and 168: the employee's share for `days`. */
export function listEmployeeContributions(days: EmployedDay[]): Contribution<ImssBranch>[] {
  const segments = splitIntoSegments(days, (first, day) =>
    hasSameContributionTerms(first, day, percentNames),
  );
  return segments.flatMap((segment) =>
    imssBranches.map((branch) =>
      calculateContribution(branch, segment, segment[0].parameters.values[`${branch}Percent`]),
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
        facts: {
          ...(isSplit && { from: contribution.from }),
          ...describeContribution(contribution),
        },
      })),
  });
}
