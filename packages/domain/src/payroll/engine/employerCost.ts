import type { LocalDate } from '../../calendar';
import { Decimal, roundMoney, serializeMoney, sumValues, ZERO } from '../../money';
import type { EarningConcept } from '../items/concepts';
import { employerOldAgeNames, employerPercentNames } from '../parameters/schemas';
import { applyPercent } from './arithmetic';
import { hasSameContributionTerms, listContributions, type Contribution } from './contributions';
import type { EmployedDay } from './employedDays';
import { branches, type Branch, type EmployerCostName } from './employerCostNames';
import { getEmployerOldAgePercent } from './employerRates';
import { listEmployeeContributions } from './imss';
import { isEarning, sumAmounts, type Item } from './item';
import type { LineInput } from './lineInput';
import type { PeriodRules } from './periodRules';
import { findRates, getRegistration, type Registration } from './registrations';
import { splitIntoSegments } from './segments';

export interface StateTax {
  base: Decimal;
  percent: Decimal;
  amount: Decimal;
}

export interface EmployerCost {
  contributions: Contribution[];
  employeeShare: Contribution[];
  stateTax: StateTax;
}

const percentNames = [...Object.values(employerPercentNames), ...employerOldAgeNames];

function getWorkRiskPercent(
  registrations: Registration[],
  input: LineInput,
  { date }: EmployedDay,
): string {
  return findRates(getRegistration(registrations, input, date), date)?.workRiskPercent ?? '0';
}

function getEmployerPercent(branch: Branch, day: EmployedDay, workRiskPercent: string): Decimal {
  const { values } = day.parameters;
  if (branch === 'workRisk') return new Decimal(workRiskPercent);
  if (branch !== 'oldAge') return values[employerPercentNames[branch]];
  return getEmployerOldAgePercent(day.terms, values);
}

/** LSS arts. 25, 71, 106, 107, 147, 168 and 211, and Ley del INFONAVIT art. 29-II. */
function listEmployerContributions(
  registrations: Registration[],
  input: LineInput,
  days: EmployedDay[],
): Contribution[] {
  const segments = splitIntoSegments(
    days,
    (first, day) =>
      hasSameContributionTerms(first, day, percentNames) &&
      (day === days[0] || !day.date.endsWith('-01-01')) &&
      getWorkRiskPercent(registrations, input, first) ===
        getWorkRiskPercent(registrations, input, day),
  );
  const contributions: Contribution[] = [];
  for (const segment of segments) {
    const [firstDay] = segment;
    const workRiskPercent = getWorkRiskPercent(registrations, input, firstDay);
    contributions.push(
      ...listContributions(branches, segment, (branch) =>
        getEmployerPercent(branch, firstDay, workRiskPercent),
      ),
    );
  }
  return contributions;
}

/** Each state's tax law: its rate on the earnings that it taxes, less the pay that is taken back. */
export function calculateStateTax(
  items: Item[],
  registration: Registration,
  paymentDate: LocalDate,
): StateTax {
  const earnings = items.filter(
    (item) =>
      isEarning(item) && !registration.untaxedConcepts.includes(item.concept as EarningConcept),
  );
  const recoveries = items.filter(
    ({ concept }) => concept === 'unworkedTime' || concept === 'overpayment',
  );
  const base = Decimal.max(sumAmounts(earnings).minus(sumAmounts(recoveries)), ZERO);
  const percent = new Decimal(findRates(registration, paymentDate)?.stateTaxPercent ?? 0);
  return { base, percent, amount: roundMoney(applyPercent(base, percent)) };
}

/** A registration without rates adds no work-risk premium and no state tax. */
export function calculateEmployerCost(
  { registrations, paymentDate }: PeriodRules,
  input: LineInput,
  { days, items, registration }: { days: EmployedDay[]; items: Item[]; registration: Registration },
): EmployerCost {
  return {
    contributions: listEmployerContributions(registrations, input, days),
    employeeShare: listEmployeeContributions(days.filter(({ terms }) => terms.isMinimumWage)),
    stateTax: calculateStateTax(items, registration, paymentDate),
  };
}

function sumContributions(contributions: Contribution[]): string {
  return serializeMoney(sumValues(contributions.map(({ amount }) => amount)));
}

export function sumEmployerCost(cost: EmployerCost): Record<EmployerCostName, string> {
  const amounts = {
    employeeShare: sumContributions(cost.employeeShare),
    stateTax: serializeMoney(cost.stateTax.amount),
  } as Record<EmployerCostName, string>;
  for (const name of branches) {
    amounts[name] = sumContributions(cost.contributions.filter(({ branch }) => branch === name));
  }
  return amounts;
}
