import type { LocalDate } from '../../calendar';
import { Decimal, serializeMoney, sumValues } from '../../money';
import type { DateRange } from '../frequency';
import { hasDifference } from './contributionAdjustment';
import { calculateContributions, subtractSettled } from './contributionDifferences';
import { mapDaysToDates } from './employedDays';
import type { LineInput, Revision, TimePay, WithholdingName } from './lineInput';
import { getDailyWage } from './lineInput';
import type { PeriodRules } from './periodRules';
import { calculateTimeEarnings, sumTimePay, type TimeEarnings } from './timeEarnings';

/** What has been paid to one employee for a final period. */
export interface PaymentHistory {
  /** That of their line. Null if they have none, because the hire was entered late. */
  approvedInput: LineInput | null;
  /** The line's own time pay, and the revisions on other lines. */
  payments: (TimePay | Revision)[];
  /** Those that the clerk entered or that the pay did not cover. They are not revised. */
  fixedWithholdings: WithholdingName[];
}

/** `absenceDates` with the changes of `revisions`, which can be in any order. */
export function reviseAbsenceDates(absenceDates: LocalDate[], revisions: Revision[]): LocalDate[] {
  const dates = [...absenceDates, ...revisions.flatMap((revision) => revision.addedAbsenceDates)];
  for (const date of revisions.flatMap((revision) => revision.removedAbsenceDates)) {
    if (dates.includes(date)) dates.splice(dates.indexOf(date), 1);
  }
  return dates;
}

function listAbsenceDates({ days }: TimeEarnings): LocalDate[] {
  return mapDaysToDates(days.filter(({ isAbsent }) => isAbsent));
}

function subtractPaid(owed: TimePay, { payments }: PaymentHistory, name: keyof TimePay): string {
  return serializeMoney(Decimal.sub(owed[name], sumValues(payments.map((paid) => paid[name]))));
}

function serializeDayTerms({ employments, payableRanges, wages, attendance }: LineInput): string {
  const { absenceDates, sickDates } = attendance;
  return JSON.stringify([employments, payableRanges, wages, absenceDates, sickDates]);
}

type DayChanges = Pick<Revision, 'contributions' | 'addedAbsenceDates' | 'removedAbsenceDates'>;

function compareDays(
  rules: PeriodRules,
  input: LineInput,
  earnings: TimeEarnings,
  history: PaymentHistory,
): DayChanges {
  const { approvedInput, fixedWithholdings, payments } = history;
  const earlierRevisions = payments.filter((payment) => 'periodId' in payment);
  // After a cutoff, most lines differ at most in their premiums.
  const isAsApproved =
    approvedInput && serializeDayTerms(approvedInput) === serializeDayTerms(input);
  if (isAsApproved && earlierRevisions.length === 0) {
    return { contributions: {}, addedAbsenceDates: [], removedAbsenceDates: [] };
  }

  const approvedEarnings = approvedInput && calculateTimeEarnings(rules, approvedInput);
  const approved =
    approvedEarnings && calculateContributions(rules, approvedInput, approvedEarnings);
  const owed = calculateContributions(rules, input, earnings);
  const absenceDates = listAbsenceDates(earnings);
  const deductedDates = reviseAbsenceDates(
    approvedEarnings ? listAbsenceDates(approvedEarnings) : [],
    earlierRevisions,
  );
  return {
    contributions: subtractSettled(owed, { approved, earlierRevisions, fixedWithholdings }),
    addedAbsenceDates: absenceDates.filter((date) => !deductedDates.includes(date)),
    removedAbsenceDates: deductedDates.filter((date) => !absenceDates.includes(date)),
  };
}

/**
 * Calculates a final period again with its own `rules`, and with the employments, wages and
 * attendance of `currentInput`. Null if the amounts are those that have been paid and withheld.
 */
export function calculateRevision(
  period: DateRange & { id: string },
  rules: PeriodRules,
  currentInput: LineInput,
  history: PaymentHistory,
): Revision | null {
  const { approvedInput } = history;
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
  const revision = {
    periodId: period.id,
    start: period.start,
    end: period.end,
    owedAmount: owed.amount,
    amount: subtractPaid(owed, history, 'amount'),
    wagePay: subtractPaid(owed, history, 'wagePay'),
    exempt: subtractPaid(owed, history, 'exempt'),
    exemptVacationPremium: subtractPaid(owed, history, 'exemptVacationPremium'),
    variablePay: subtractPaid(owed, history, 'variablePay'),
    isWageLower: earnings.days.some(({ date, terms }) =>
      terms.dailyWage.lt(getDailyWage(approvedInput ?? currentInput, date)),
    ),
    ...compareDays(rules, input, earnings, history),
  };
  return hasDifference(revision) ? revision : null;
}
