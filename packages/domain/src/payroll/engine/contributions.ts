import type { LocalDate } from '../../calendar';
import { roundMoney, serializeMoney, type Decimal } from '../../money';
import type { Facts } from '../items/facts';
import type { ScalarParameterName } from '../parameters/schemas';
import { calculateExcess, ONE_PERCENT } from './arithmetic';
import type { EmployedDay } from './employedDays';
import type { Branch } from './employerCostNames';
import type { Segment } from './segments';

/** LSS art. 106-II. */
const EXCESS_THRESHOLD_IN_UMA = 3;

/** LSS art. 31, and Ley del INFONAVIT art. 29: the unpaid days that suspend each branch. */
const suspensions: Record<Branch, { byAbsence: boolean; bySickness: boolean }> = {
  fixedQuota: { byAbsence: false, bySickness: true },
  excessOver3Uma: { byAbsence: false, bySickness: true },
  cashBenefits: { byAbsence: false, bySickness: true },
  pensionersMedical: { byAbsence: false, bySickness: true },
  disabilityAndLife: { byAbsence: true, bySickness: true },
  nursery: { byAbsence: true, bySickness: true },
  workRisk: { byAbsence: true, bySickness: true },
  oldAge: { byAbsence: true, bySickness: true },
  retirement: { byAbsence: true, bySickness: false },
  housing: { byAbsence: true, bySickness: false },
};

/** `dailyBase` × `percent` × `dayCount`, rounded, for one branch and payer. */
export interface Contribution<Name extends Branch = Branch> {
  branch: Name;
  from: LocalDate;
  dailyBase: Decimal;
  percent: Decimal;
  dayCount: number;
  amount: Decimal;
}

/**
 * Each segment is rounded on its own, so only the SBC and `parameterNames` may split one. The
 * minimum wage changes on 1 January, and the UMA on 1 February.
 */
export function hasSameContributionTerms(
  first: EmployedDay,
  { parameters, terms }: EmployedDay,
  parameterNames: ScalarParameterName[],
): boolean {
  const hasSameParameters =
    parameters === first.parameters ||
    (['minimumWageGeneral', 'uma', ...parameterNames] as const).every((name) =>
      parameters.values[name].equals(first.parameters.values[name]),
    );
  return hasSameParameters && (terms === first.terms || terms.sbc.equals(first.terms.sbc));
}

function countContributedDays(branch: Branch, days: EmployedDay[]): number {
  const { byAbsence, bySickness } = suspensions[branch];
  let dayCount = 0;
  for (const { isImssAbsence, isSick } of days) {
    if (!(byAbsence && isImssAbsence) && !(bySickness && isSick)) dayCount += 1;
  }
  return dayCount;
}

function getDailyBase(branch: Branch, { terms, parameters }: EmployedDay): Decimal {
  const { uma } = parameters.values;
  if (branch === 'fixedQuota') return uma;
  if (branch !== 'excessOver3Uma') return terms.sbc;
  return calculateExcess(terms.sbc, uma.times(EXCESS_THRESHOLD_IN_UMA));
}

/** LSS art. 29: on calendar days. */
export function listContributions<Name extends Branch>(
  names: readonly Name[],
  days: Segment<EmployedDay>,
  getPercent: (branch: Name) => Decimal,
): Contribution<Name>[] {
  const [firstDay] = days;
  let base: { dailyBase: Decimal; dayCount: number; onePercent: Decimal } | undefined;
  return names.map((branch) => {
    const dailyBase = getDailyBase(branch, firstDay);
    const dayCount = countContributedDays(branch, days);
    // Most branches have the base of the one before them.
    if (base?.dailyBase !== dailyBase || base.dayCount !== dayCount) {
      base = { dailyBase, dayCount, onePercent: dailyBase.times(dayCount).times(ONE_PERCENT) };
    }
    const percent = getPercent(branch);
    const amount = roundMoney(base.onePercent.times(percent));
    return { branch, from: firstDay.date, dailyBase, percent, dayCount, amount };
  });
}

export function describeContribution({ dailyBase, percent, dayCount }: Contribution): Facts {
  return { base: serializeMoney(dailyBase), percent: percent.toFixed(), days: String(dayCount) };
}
