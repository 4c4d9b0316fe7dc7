import type { LocalDate } from '../../calendar';
import { Decimal, serializeMoney, sumValues } from '../../money';
import type { DateRange } from '../frequency';
import { listEmployedDays, mapDaysToDates } from './employedDays';
import type { LineInput, Revision, TimePay } from './lineInput';
import { getDailyWage } from './lineInput';
import type { PeriodRules } from './periodRules';
import { calculateTimeEarnings, sumTimePay } from './timeEarnings';

/** What has been paid to one employee for a final period. */
export interface PaymentHistory {
  /** That of their line. Null if they have none, because the hire was entered late. */
  approvedInput: LineInput | null;
  /** The line's own time pay, and the revisions on other lines. */
  payments: (TimePay | Revision)[];
}

/** `absenceDates` with the changes of `revisions`, which can be in any order. */
export function reviseAbsenceDates(absenceDates: LocalDate[], revisions: Revision[]): LocalDate[] {
  const dates = [...absenceDates, ...revisions.flatMap((revision) => revision.addedAbsenceDates)];
  for (const date of revisions.flatMap((revision) => revision.removedAbsenceDates)) {
    if (dates.includes(date)) dates.splice(dates.indexOf(date), 1);
  }
  return dates;
}

function listAbsenceDates({ days }: PeriodRules, input: LineInput): LocalDate[] {
  return mapDaysToDates(listEmployedDays(days, input).filter(({ isAbsent }) => isAbsent));
}

/**
 * Calculates a final period again with its own `rules`, and with the employments, wages and
 * attendance of `currentInput`. Null if the amount is the one that has been paid.
 */
export function calculateRevision(
  period: DateRange & { id: string },
  rules: PeriodRules,
  currentInput: LineInput,
  { approvedInput, payments }: PaymentHistory,
): Revision | null {
  const { employments, payableRanges, wages, attendance } = currentInput;
  const input = {
    ...(approvedInput ?? currentInput),
    employments,
    payableRanges,
    wages,
    attendance,
  };
  const earnings = calculateTimeEarnings(rules, input);
  const owed = sumTimePay(earnings);

  function subtractPaid(name: keyof TimePay): string {
    return serializeMoney(Decimal.sub(owed[name], sumValues(payments.map((paid) => paid[name]))));
  }

  const amount = subtractPaid('amount');
  if (new Decimal(amount).isZero()) return null;

  const absenceDates = listAbsenceDates(rules, input);
  const deductedDates = reviseAbsenceDates(
    approvedInput ? listAbsenceDates(rules, approvedInput) : [],
    payments.filter((payment) => 'periodId' in payment),
  );
  return {
    periodId: period.id,
    start: period.start,
    end: period.end,
    owedAmount: owed.amount,
    amount,
    wagePay: subtractPaid('wagePay'),
    exempt: subtractPaid('exempt'),
    exemptVacationPremium: subtractPaid('exemptVacationPremium'),
    variablePay: subtractPaid('variablePay'),
    isWageLower: earnings.days.some(({ date, terms }) =>
      terms.dailyWage.lt(getDailyWage(approvedInput ?? currentInput, date)),
    ),
    addedAbsenceDates: absenceDates.filter((date) => !deductedDates.includes(date)),
    removedAbsenceDates: deductedDates.filter((date) => !absenceDates.includes(date)),
  };
}
