import { countDays, type LocalDate } from '../../calendar';
import { Decimal, serializeMoney, sumValues, ZERO } from '../../money';
import type { ItemPart } from '../items/schemas';
import { describeDifference } from './adjustment';
import { employerCostNames, type EmployerCostName } from './employerCostNames';
import { createUntaxedItem, type Item } from './item';
import type { ContributionName, Revision, WithholdingName } from './lineInput';

/** LSS art. 38: the employer bears what it failed to withhold beyond four weeks of contributions. */
const MAX_LATE_IMSS_DAY_COUNT = 28;

const refundConcepts = { imss: 'imssRefund', infonavit: 'infonavitRefund' } as const;

export function hasDifference({ amount, contributions }: Revision): boolean {
  return !new Decimal(amount).isZero() || Object.keys(contributions).length > 0;
}

/** Leaves out the IMSS that is too late to withhold from `firstDate` on. A refund is never too late. */
export function omitLateImss(firstDate: LocalDate, revisions: Revision[]): Revision[] {
  return revisions
    .map((revision) => {
      const { imss, ...contributions } = revision.contributions;
      const isLate =
        imss &&
        ZERO.lt(imss.amount) &&
        countDays(revision.end, firstDate) > MAX_LATE_IMSS_DAY_COUNT;
      return isLate ? { ...revision, contributions } : revision;
    })
    .filter(hasDifference);
}

/** One part for each final period in which the contribution has changed. */
export function listRevisedParts(
  revisions: Revision[],
  name: ContributionName,
  sign = 1,
): ItemPart[] {
  return revisions.flatMap((revision) => {
    const difference = revision.contributions[name];
    return difference ? describeDifference(revision, difference, sign) : [];
  });
}

function sumDifferences(revisions: Revision[], name: ContributionName): Decimal {
  return sumValues(revisions.map(({ contributions }) => contributions[name]?.amount ?? ZERO));
}

/** Adds the differences of final periods to `item`. If it cannot absorb them, they are paid back. */
export function adjustWithholding(
  name: WithholdingName,
  item: Item,
  revisions: Revision[],
): { item: Item; refunds: Item[] } {
  const parts = listRevisedParts(revisions, name);
  if (parts.length === 0) return { item, refunds: [] };

  const difference = sumDifferences(revisions, name);
  const amount = item.amount.plus(difference);
  if (amount.gte(ZERO)) {
    return { item: { ...item, amount, parts: [...(item.parts ?? []), ...parts] }, refunds: [] };
  }

  const details = { parts: listRevisedParts(revisions, name, -1) };
  return {
    item,
    refunds: [createUntaxedItem(refundConcepts[name], difference.negated(), details)],
  };
}

/** A cost is negative if the line takes back more days than it pays. */
export function adjustEmployerCosts(
  costs: Record<EmployerCostName, string>,
  revisions: Revision[],
): Record<EmployerCostName, string> {
  if (revisions.length === 0) return costs;

  const adjustedCosts = { ...costs };
  for (const name of employerCostNames) {
    const difference = sumDifferences(revisions, name);
    if (!difference.isZero()) adjustedCosts[name] = serializeMoney(difference.plus(costs[name]));
  }
  return adjustedCosts;
}
