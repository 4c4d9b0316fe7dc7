import { countDays } from '../../calendar';
import type { Obligation, ObligationKind } from '../../compliance/calendar/schemas';
import type { CalendarSettings } from '../../compliance/calendar/settings';
import { Decimal, roundMoney, sumValues, ZERO } from '../../money';
import { getPeriodLength, type DateRange } from '../../payroll/frequency';
import { statutoryBenefits } from '../../payroll/parameters/legalEntries';
import { getStateTax, type Contributions } from './contributions';
import { listLatestPayrolls, type Payroll } from './payrollSchedule';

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

/** LSS arts. 29 and 39: contributions accrue by calendar day. */
function sumContributions(
  name: keyof Contributions,
  period: DateRange,
  payrolls: Payroll[],
): Decimal {
  return sumValues(
    listOverlaps(period, payrolls).map(({ payroll, start, end }) =>
      payroll.dailyContributions[name].times(countDays(start, end)),
    ),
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

  imss: (period, payrolls) => sumContributions('imss', period, payrolls),

  rcvAndInfonavit: (period, payrolls) =>
    sumContributions('rcvAndInfonavit', period, payrolls).plus(
      sumCreditDeductions(period, payrolls),
    ),

  isn: (period, payrolls, { state }) =>
    sumValues(listPaidIn(period, payrolls).map((payroll) => getStateTax(payroll, state))),

  // LFT art. 87, as if every employee had worked the whole year. A calculated run counts as a
  // payroll instead.
  aguinaldo(period, payrolls) {
    const yearPayrolls = listOverlaps(period, payrolls).map(({ payroll }) => payroll);
    if (yearPayrolls.some(({ kind }) => kind === 'aguinaldo')) return ZERO;
    const dailyGross = sumValues(listLatestPayrolls(yearPayrolls).map(getDailyGross));
    return dailyGross.times(statutoryBenefits.aguinaldoDays);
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
