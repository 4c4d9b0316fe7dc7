import type { LocalDate } from '../../calendar';
import { Decimal, sumValues } from '../../money';
import { applyPercent, calculateExcess } from '../../payroll/engine/arithmetic';
import { EXCESS_THRESHOLD_IN_UMA } from '../../payroll/engine/imss';
import { calculateSbc } from '../../payroll/engine/sbc';
import { legalEntries } from '../../payroll/parameters/legalEntries';
import { resolveParameters, type ResolvedParameters } from '../../payroll/parameters/validity';
import { employerPercents, getEmployerOldAgePercent } from './employerRates';

const ASSUMED_SERVICE_YEAR = 1;

/** By the obligation that pays them. */
export type Contributions = Record<'imss' | 'rcvAndInfonavit', Decimal>;

interface ContributionRates extends Pick<ResolvedParameters, 'values'> {
  date: LocalDate;
  workRiskPercent: string;
}

export function resolveContributionRates(
  date: LocalDate,
  workRiskPercent: string,
): ContributionRates {
  return { values: resolveParameters(legalEntries, date).values, date, workRiskPercent };
}

/** The employer's and the employee's shares for one employee and day. Not rounded. */
export function calculateDailyContributions(
  dailyWage: Decimal,
  { values, date, workRiskPercent }: ContributionRates,
): Contributions {
  const { uma, minimumWageGeneral: minimumWage } = values;
  const sbc = calculateSbc(dailyWage, ASSUMED_SERVICE_YEAR, { minimumWage, uma });
  const excess = calculateExcess(sbc, uma.times(EXCESS_THRESHOLD_IN_UMA));

  const monthlyPercent = sumValues([
    values.cashBenefitsPercent.plus(employerPercents.cashBenefits),
    values.pensionersMedicalPercent.plus(employerPercents.pensionersMedical),
    values.disabilityAndLifePercent.plus(employerPercents.disabilityAndLife),
    employerPercents.nursery,
    workRiskPercent,
  ]);
  const bimonthlyPercent = sumValues([
    values.oldAgePercent.plus(getEmployerOldAgePercent(sbc.dividedBy(uma), date)),
    employerPercents.retirement,
    employerPercents.housing,
  ]);
  return {
    imss: sumValues([
      applyPercent(uma, new Decimal(employerPercents.fixedQuota)),
      applyPercent(excess, values.excessOver3UmaPercent.plus(employerPercents.excessOver3Uma)),
      applyPercent(sbc, monthlyPercent),
    ]),
    rcvAndInfonavit: applyPercent(sbc, bimonthlyPercent),
  };
}
