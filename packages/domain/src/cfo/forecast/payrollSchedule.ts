import type { LocalDate } from '../../calendar';
import { groupItems } from '../../groupItems';
import { Decimal, serializeMoney } from '../../money';
import { getPeriodLength } from '../../payroll/frequency';
import { getNextPeriod, inferPaymentDate } from '../../payroll/payCalendar';
import type { PeriodDates } from '../../payroll/periodSchemas';
import { calculateDailyContributions, type Contributions } from './contributions';
import type { PeriodTotals } from './periodTotals';

/** If `isRepeated`, its `id` and figures are those of its group's last calculated period before it. */
export interface Payroll extends PeriodTotals {
  isRepeated: boolean;
  dailyContributions: Contributions;
}

function createPayroll(period: PeriodTotals): Payroll {
  return { ...period, isRepeated: false, dailyContributions: calculateDailyContributions(period) };
}

function repeatPayroll(source: Payroll, { start, end, paymentDate }: PeriodDates): Payroll {
  const sourceDayCount = getPeriodLength(source).baseDays;
  const dayCount = getPeriodLength({ ...source, start, end }).baseDays;
  const scaleTotal = (total: string): string =>
    serializeMoney(Decimal.mul(total, dayCount).dividedBy(sourceDayCount));
  return {
    ...source,
    start,
    end,
    paymentDate,
    isRepeated: true,
    grossTotal: scaleTotal(source.grossTotal),
    isrTotal: scaleTotal(source.isrTotal),
    infonavitTotal: scaleTotal(source.infonavitTotal),
    stateTaxTotal: scaleTotal(source.stateTaxTotal),
    netTotal: scaleTotal(source.netTotal),
    payableAmount: scaleTotal(source.netTotal),
    requestedAmount: '0.00',
  };
}

/** Repeats `source` at its own frequency for as long as `isIncluded` holds. */
function listRepetitions(source: Payroll, isIncluded: (dates: PeriodDates) => boolean): Payroll[] {
  const repetitions: Payroll[] = [];
  for (let range = getNextPeriod(source); ; range = getNextPeriod({ ...source, ...range })) {
    const dates = { ...range, paymentDate: inferPaymentDate(source, range) };
    if (!isIncluded(dates)) return repetitions;
    repetitions.push(repeatPayroll(source, dates));
  }
}

/**
 * One pay group's calculated `periods`, and the last one repeated in each draft, each gap that
 * reaches past today, and each later period through `endDate`.
 */
function scheduleGroup(periods: PeriodTotals[], today: LocalDate, endDate: LocalDate): Payroll[] {
  const payrolls: Payroll[] = [];
  for (const period of periods) {
    const previous = payrolls.at(-1);
    if (previous && period.start > today) {
      payrolls.push(
        ...listRepetitions(previous, ({ start, end }) => end < period.start && start <= endDate),
      );
    }
    if (period.lineCount > 0) payrolls.push(createPayroll(period));
    else if (previous) payrolls.push(repeatPayroll(previous, period));
  }

  const last = payrolls.at(-1);
  if (!last?.hasMembers) return payrolls;
  return [...payrolls, ...listRepetitions(last, ({ start }) => start <= endDate)];
}

/** `periods` is in order of date. Only the ordinary ones repeat. */
export function schedulePayrolls(
  periods: PeriodTotals[],
  today: LocalDate,
  endDate: LocalDate,
): Payroll[] {
  const ordinaryPeriods = periods.filter(({ kind }) => kind === 'ordinary');
  const groups = [...groupItems(ordinaryPeriods, ({ payGroupId }) => payGroupId).values()];
  return [
    ...groups.flatMap((groupPeriods) => scheduleGroup(groupPeriods, today, endDate)),
    ...periods
      .filter(({ kind, lineCount }) => kind !== 'ordinary' && lineCount > 0)
      .map(createPayroll),
  ];
}

/** The latest ordinary one of each pay group that still has employees. */
export function listLatestPayrolls(payrolls: Payroll[]): Payroll[] {
  const activePayrolls = payrolls.filter(
    ({ kind, hasMembers }) => kind === 'ordinary' && hasMembers,
  );
  return [...new Map(activePayrolls.map((payroll) => [payroll.payGroupId, payroll])).values()];
}

/**
 * After its payday a payroll is taken as paid, perhaps outside treasury, except for what a
 * disbursement still requests.
 */
export function getUnpaidNet(payroll: Payroll, today: LocalDate): Decimal {
  const { paymentDate, payableAmount, requestedAmount } = payroll;
  return paymentDate < today
    ? Decimal.min(payableAmount, requestedAmount)
    : new Decimal(payableAmount);
}
