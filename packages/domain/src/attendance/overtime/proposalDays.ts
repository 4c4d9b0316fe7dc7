import { calculateDayResults } from '../results/calculateDayResults';
import type { DayResult, Incident, OvertimeProposal } from '../results/dayResult';
import type { AttendanceRecords, EpochMinute } from '../results/records';
import type { WorkCalendar } from '../results/workCalendar';

export const legalMaximums = [
  'overDailyMaximum',
  'overWeeklyMaximum',
] as const satisfies Incident[];
type LegalMaximum = (typeof legalMaximums)[number];

export interface ProposalDay {
  result: DayResult;
  proposal: OvertimeProposal;
  /** With every pending proposal of the week approved in full. */
  exceededMaximums: LegalMaximum[];
}

function findExceededMaximums(date: string, week: DayResult[]): LegalMaximum[] {
  const day = week.find((result) => result.date === date);
  if (!day?.proposal?.approvedMinutes) return [];

  const isExceeded: Record<LegalMaximum, boolean> = {
    overDailyMaximum: day.incidents.includes('overDailyMaximum'),
    // The incident is on the day that passes the maximum, which may be a later one.
    overWeeklyMaximum:
      day.overtimeMinutes > 0 &&
      week.some(({ incidents }) => incidents.includes('overWeeklyMaximum')),
  };
  return legalMaximums.filter((maximum) => isExceeded[maximum]);
}

/** The days of one employee that have a proposal. `calendar` must be one whole week. */
export function listProposalDays(
  calendar: WorkCalendar,
  records: AttendanceRecords,
  now: EpochMinute,
): ProposalDay[] {
  const week = calculateDayResults(calendar, records, now);
  const approvals = week.flatMap(({ date, proposal }) =>
    proposal?.status === 'pending'
      ? { date, proposedMinutes: proposal.minutes, approvedMinutes: proposal.minutes }
      : [],
  );
  const overtimeDecisions = [...approvals, ...records.overtimeDecisions];
  const approvedWeek = calculateDayResults(calendar, { ...records, overtimeDecisions }, now);

  return week.flatMap((result) => {
    const { date, proposal } = result;
    if (!proposal) return [];
    return { result, proposal, exceededMaximums: findExceededMaximums(date, approvedWeek) };
  });
}
