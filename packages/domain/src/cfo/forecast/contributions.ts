import type { LocalDate } from '../../calendar';
import { sumValues, type Decimal } from '../../money';
import { applyPercent, calculateExcess } from '../../payroll/engine/arithmetic';
import { EXCESS_THRESHOLD_IN_UMA } from '../../payroll/engine/contributions';
import { getEmployerOldAgePercent } from '../../payroll/engine/employerRates';
import { calculateFixedWage, calculateIntegrationFactor, limitSbc } from '../../payroll/engine/sbc';
import { legalEntries } from '../../payroll/parameters/legalEntries';
import { resolveParameters, type ResolvedParameters } from '../../payroll/parameters/validity';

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
  const factor = calculateIntegrationFactor(ASSUMED_SERVICE_YEAR, values);
  const sbc = limitSbc(calculateFixedWage(dailyWage, factor), { minimumWage, uma });
  const excess = calculateExcess(sbc, uma.times(EXCESS_THRESHOLD_IN_UMA));

  const monthlyPercent = sumValues([
    values.cashBenefitsPercent.plus(values.employerCashBenefitsPercent),
    values.pensionersMedicalPercent.plus(values.employerPensionersMedicalPercent),
    values.disabilityAndLifePercent.plus(values.employerDisabilityAndLifePercent),
    values.employerNurseryPercent,
    workRiskPercent,
  ]);
  const bimonthlyPercent = sumValues([
    values.oldAgePercent.plus(getEmployerOldAgePercent({ sbc, minimumWage }, values)),
    values.employerRetirementPercent,
    values.employerHousingPercent,
  ]);
  return {
    imss: sumValues([
      applyPercent(uma, values.employerFixedQuotaPercent),
      applyPercent(excess, values.excessOver3UmaPercent.plus(values.employerExcessOver3UmaPercent)),
      applyPercent(sbc, monthlyPercent),
    ]),
    rcvAndInfonavit: applyPercent(sbc, bimonthlyPercent),
  };
}
