import { groupItems } from '../../groupItems';
import { Decimal, roundMoney, serializeMoney, sumValues } from '../../money';
import { employerCostNames, type EmployerCostName } from '../engine/employerCostNames';
import type { CostSummary, CostTotals } from './schemas';

export type CostAmounts = Pick<CostTotals, 'gross' | 'costs'>;

/** The sums of the lines that have one registration and the same days in each project. */
export interface CostGroup extends CostAmounts {
  employerReg: string;
  projectDays: Record<string, number>;
}

/** The part of a `CostGroup` that belongs to one project. */
export interface CostShare extends CostAmounts {
  employerReg: string;
  projectId: string;
}

function mapCosts(getAmount: (name: EmployerCostName) => Decimal): CostAmounts['costs'] {
  const entries = employerCostNames.map((name) => [name, serializeMoney(getAmount(name))]);
  return Object.fromEntries(entries) as CostAmounts['costs'];
}

/** By days. Each share is the difference of two rounded running totals, so no centavo is lost. */
export function allocateToProjects({ projectDays, ...group }: CostGroup): CostShare[] {
  const totalDayCount = sumValues(Object.values(projectDays));
  const prorate = (amount: string, dayCount: number): Decimal =>
    roundMoney(Decimal.mul(amount, dayCount).dividedBy(totalDayCount));

  let runningDayCount = 0;
  return Object.entries(projectDays).map(([projectId, dayCount]) => {
    const earlierDayCount = runningDayCount;
    runningDayCount += dayCount;
    const getShare = (amount: string): Decimal =>
      prorate(amount, earlierDayCount + dayCount).minus(prorate(amount, earlierDayCount));
    return {
      projectId,
      employerReg: group.employerReg,
      gross: serializeMoney(getShare(group.gross)),
      costs: mapCosts((name) => getShare(group.costs[name])),
    };
  });
}

export function sumCosts(rows: CostAmounts[]): CostTotals {
  const gross = sumValues(rows.map((row) => row.gross));
  const costs = mapCosts((name) => sumValues(rows.map((row) => row.costs[name])));
  const employerCost = sumValues(Object.values(costs));
  return {
    gross: serializeMoney(gross),
    costs,
    employerCost: serializeMoney(employerCost),
    totalCost: serializeMoney(gross.plus(employerCost)),
  };
}

export function summarizeCosts(
  shares: CostShare[],
  projectNames: Map<string, string>,
): CostSummary {
  const sharesByProject = [...groupItems(shares, ({ projectId }) => projectId)];
  const sharesByRegistration = [...groupItems(shares, ({ employerReg }) => employerReg)];
  const projects = sharesByProject.map(([id, rows]) => ({
    ...sumCosts(rows),
    id,
    name: projectNames.get(id) ?? null,
  }));
  return {
    ...sumCosts(projects),
    projects: projects.sort((left, right) => new Decimal(right.totalCost).cmp(left.totalCost)),
    registrations: sharesByRegistration.map(([number, rows]) => ({ ...sumCosts(rows), number })),
  };
}

/** LSS art. 74: no risk premium is below 0.5%, so a wage that contributes without one had no rates. */
export function lacksRates({ costs }: CostAmounts): boolean {
  return costs.nursery !== '0.00' && costs.workRisk === '0.00';
}
