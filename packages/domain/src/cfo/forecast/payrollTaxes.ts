import { countDays } from '../../calendar';
import type { Obligation, ObligationKind } from '../../compliance/calendar/schemas';
import {
  getIsnPercent,
  getWorkRiskPercent,
  type CalendarSettings,
} from '../../compliance/calendar/settings';
import { Decimal, roundMoney, sumValues, ZERO } from '../../money';
import { applyPercent } from '../../payroll/engine/arithmetic';
import { statutoryBenefits } from '../../payroll/parameters/legalEntries';
import { getPeriodLength, type DateRange } from '../../payroll/frequency';
import {
  calculateDailyContributions,
  resolveContributionRates,
  type Contributions,
} from './contributions';
import type { Payroll } from './payrollSchedule';

type Estimator = (period: DateRange, payrolls: Payroll[], settings: CalendarSettings) => Decimal;

function getDailyGross(payroll: Payroll): Decimal {
  return Decimal.div(payroll.grossTotal, getPeriodLength(payroll).baseDays);
}

function listPaidIn({ start, end }: DateRange, payrolls: Payroll[]): Payroll[] {
  return payrolls.filter(({ paymentDate }) => start <= paymentDate && paymentDate <= end);
}

/** The days of each payroll that lie in `period`. */
function listOverlaps(
  period: DateRange,
  payrolls: Payroll[],
): (DateRange & { payroll: Payroll })[] {
  return payrolls
    .map((payroll) => ({
      payroll,
      start: payroll.start > period.start ? payroll.start : period.start,
      end: payroll.end < period.end ? payroll.end : period.end,
    }))
    .filter(({ start, end }) => start <= end);
}

/** LSS arts. 29 and 39: contributions accrue by calendar day. Every employee is given the mean wage. */
function estimateContributions(
  name: keyof Contributions,
  period: DateRange,
  payrolls: Payroll[],
  settings: CalendarSettings,
): Decimal {
  const overlaps = listOverlaps(period, payrolls);
  if (overlaps.length === 0) return ZERO;

  const rates = resolveContributionRates(period.end, getWorkRiskPercent(settings));
  return sumValues(
    overlaps.map(({ payroll, start, end }) => {
      const meanWage = getDailyGross(payroll).dividedBy(payroll.lineCount);
      const dailyAmount = calculateDailyContributions(meanWage, rates)[name];
      return dailyAmount.times(payroll.lineCount * countDays(start, end));
    }),
  );
}

/** Ley del INFONAVIT art. 29-III: the credit deductions, divided among bimesters by day. */
function sumCreditDeductions(period: DateRange, payrolls: Payroll[]): Decimal {
  return sumValues(
    listOverlaps(period, payrolls).map(({ payroll, start, end }) =>
      Decimal.mul(payroll.infonavitTotal, countDays(start, end)).dividedBy(
        countDays(payroll.start, payroll.end),
      ),
    ),
  );
}

const estimators: Partial<Record<ObligationKind, Estimator>> = {
  // LISR art. 96: tax is withheld in the month of payment.
  federalTaxes: (period, payrolls) =>
    sumValues(listPaidIn(period, payrolls).map(({ isrTotal }) => isrTotal)),

  imss: (period, payrolls, settings) => estimateContributions('imss', period, payrolls, settings),

  rcvAndInfonavit: (period, payrolls, settings) =>
    estimateContributions('rcvAndInfonavit', period, payrolls, settings).plus(
      sumCreditDeductions(period, payrolls),
    ),

  isn(period, payrolls, settings) {
    const gross = sumValues(listPaidIn(period, payrolls).map(({ grossTotal }) => grossTotal));
    return applyPercent(gross, new Decimal(getIsnPercent(settings)));
  },

  // LFT art. 87, as if every employee had worked the whole year.
  aguinaldo(period, payrolls) {
    const lastPayroll = listOverlaps(period, payrolls).at(-1)?.payroll;
    return lastPayroll ? getDailyGross(lastPayroll).times(statutoryBenefits.aguinaldoDays) : ZERO;
  },
};

export const payrollObligationKinds = Object.keys(estimators) as ObligationKind[];

/** What `payrolls` add to `obligation`. An overdue one counts only the periods that were calculated. */
export function estimateObligation(
  obligation: Obligation,
  payrolls: Payroll[],
  settings: CalendarSettings,
): Decimal {
  const { kind, periodStart: start, periodEnd: end, status } = obligation;
  const countedPayrolls = payrolls.filter(({ isRepeated }) => !isRepeated || status !== 'overdue');
  return roundMoney(estimators[kind]?.({ start, end }, countedPayrolls, settings) ?? ZERO);
}
