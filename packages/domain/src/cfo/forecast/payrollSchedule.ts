import type { LocalDate } from '../../calendar';
import { Decimal, serializeMoney } from '../../money';
import { getPeriodLength } from '../../payroll/frequency';
import { getNextPeriod, inferPaymentDate } from '../../payroll/payCalendar';
import type { PayrollPeriod, PeriodDates } from '../../payroll/periodSchemas';

type TotalName = 'grossTotal' | 'isrTotal' | 'infonavitTotal' | 'netTotal';

/** A stored period. A draft has dates, and zero in every figure. */
export interface PeriodTotals
  extends PeriodDates, Pick<PayrollPeriod, 'id' | 'lineCount' | TotalName> {
  /** The net pay that no approved or paid disbursement covers. */
  payableAmount: string;
  /** The sum of its disbursements that await approval. */
  requestedAmount: string;
}

/** If `isRepeated`, its `id` and figures are those of the last calculated period before it. */
export interface Payroll extends PeriodTotals {
  isRepeated: boolean;
}

function repeatPayroll(source: PeriodTotals, { start, end, paymentDate }: PeriodDates): Payroll {
  const sourceDayCount = getPeriodLength(source).baseDays;
  const dayCount = getPeriodLength({ start, end }).baseDays;
  const scaleTotal = (name: TotalName): string =>
    serializeMoney(Decimal.mul(source[name], dayCount).dividedBy(sourceDayCount));
  return {
    ...source,
    start,
    end,
    paymentDate,
    isRepeated: true,
    grossTotal: scaleTotal('grossTotal'),
    isrTotal: scaleTotal('isrTotal'),
    infonavitTotal: scaleTotal('infonavitTotal'),
    netTotal: scaleTotal('netTotal'),
    payableAmount: scaleTotal('netTotal'),
    requestedAmount: '0.00',
  };
}

/** Repeats `source` at its own frequency for as long as `isIncluded` holds. */
function listRepetitions(source: Payroll, isIncluded: (dates: PeriodDates) => boolean): Payroll[] {
  const repetitions: Payroll[] = [];
  for (let range = getNextPeriod(source); ; range = getNextPeriod(range)) {
    const dates = { ...range, paymentDate: inferPaymentDate(source, range) };
    if (!isIncluded(dates)) return repetitions;
    repetitions.push(repeatPayroll(source, dates));
  }
}

/**
 * The calculated `periods`, and the last one repeated in each draft, each gap that reaches past
 * today, and each later period through `endDate`. `periods` is in order of date.
 */
export function schedulePayrolls(
  periods: PeriodTotals[],
  today: LocalDate,
  endDate: LocalDate,
): Payroll[] {
  const payrolls: Payroll[] = [];
  for (const period of periods) {
    const previous = payrolls.at(-1);
    if (previous && period.start > today) {
      payrolls.push(
        ...listRepetitions(previous, ({ start, end }) => end < period.start && start <= endDate),
      );
    }
    if (period.lineCount > 0) payrolls.push({ ...period, isRepeated: false });
    else if (previous) payrolls.push(repeatPayroll(previous, period));
  }

  const last = payrolls.at(-1);
  return last ? [...payrolls, ...listRepetitions(last, ({ start }) => start <= endDate)] : [];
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
