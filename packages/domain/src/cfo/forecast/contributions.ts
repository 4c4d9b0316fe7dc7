import { countDays } from '../../calendar';
import { states, type StateCode } from '../../compliance/calendar/states';
import { Decimal, ZERO } from '../../money';
import { applyPercent } from '../../payroll/engine/arithmetic';
import { legalEntries } from '../../payroll/parameters/legalEntries';
import { resolveParameters } from '../../payroll/parameters/validity';
import type { PeriodTotals } from './periodTotals';

/** The rate of most states. */
const ASSUMED_STATE_TAX_PERCENT = '3';
/** LSS art. 73: the mean premium of class III, the middle one of five. */
const ASSUMED_WORK_RISK_PERCENT = '2.5984';

export interface AssumedRates {
  workRiskPercent: string;
  stateTaxPercent: string;
}

/** For a period that was calculated before any registration had rates, and so lacks both costs. */
export function getAssumedRates(state: StateCode | null): AssumedRates {
  return {
    workRiskPercent: ASSUMED_WORK_RISK_PERCENT,
    stateTaxPercent: state ? states[state].isnPercent : ASSUMED_STATE_TAX_PERCENT,
  };
}

/** Both shares, by the obligation that pays them. */
export type Contributions = Record<'imss' | 'rcvAndInfonavit', Decimal>;

/**
 * A calculated period's contributions for each of its calendar days. Not rounded.
 *
 * The employees' IMSS is stored as one total. Its old-age part, which is paid by bimester, follows
 * from the retirement contribution, because both are a flat rate of the SBC.
 */
export function calculateDailyContributions(period: PeriodTotals): Contributions {
  const { values } = resolveParameters(legalEntries, period.end);
  const sbcTotal = Decimal.mul(period.retirementTotal, 100).div(values.employerRetirementPercent);
  const bimonthlyTotal = applyPercent(sbcTotal, values.oldAgePercent).plus(
    period.bimonthlyCostTotal,
  );
  const monthlyTotal = Decimal.sum(period.employerCostTotal, period.imssTotal)
    .minus(period.stateTaxTotal)
    .minus(bimonthlyTotal)
    .plus(period.hasRates ? ZERO : applyPercent(sbcTotal, new Decimal(ASSUMED_WORK_RISK_PERCENT)));

  const dayCount = countDays(period.start, period.end);
  return { imss: monthlyTotal.div(dayCount), rcvAndInfonavit: bimonthlyTotal.div(dayCount) };
}

/** By default a state does not tax PTU. */
export function getStateTax(period: PeriodTotals, state: StateCode | null): Decimal {
  if (period.hasRates || period.kind === 'ptu') return new Decimal(period.stateTaxTotal);
  const { stateTaxPercent } = getAssumedRates(state);
  return applyPercent(new Decimal(period.grossTotal), new Decimal(stateTaxPercent));
}
