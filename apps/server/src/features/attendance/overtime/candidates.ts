import {
  listProposalDays,
  type ProposalDay,
} from '@workforce/domain/attendance/overtime/proposalDays';
import { getProposalKey } from '@workforce/domain/attendance/overtime/schemas';
import { getEpochMinute } from '@workforce/domain/attendance/results/records';
import { expandToWeeks } from '@workforce/domain/attendance/results/workCalendar';
import { getWeekStart } from '@workforce/domain/calendar';
import { groupItems } from '@workforce/domain/groupItems';
import { listAttendanceRecords, loadWorkCalendar } from '../results/repository';
import {
  getStoredPendingCount,
  lockStaleCandidates,
  saveCandidateStatuses,
  type Candidate,
  type CandidateStatus,
  type CompanyScope,
} from './candidateRepository';
import type { EmployeeDay } from './decisionRepository';

/** A count recalculates this many stale candidates. The job reaches the rest within a minute. */
const MAX_RECOUNTED_CANDIDATE_COUNT = 25;

/** The proposals in the weeks of `days`, by `getProposalKey`. */
export async function readProposalDays(
  scope: CompanyScope,
  days: EmployeeDay[],
): Promise<Map<string, ProposalDay>> {
  const proposalDays = new Map<string, ProposalDay>();
  for (const [weekStart, weekDays] of groupItems(days, ({ date }) => getWeekStart(date))) {
    const week = expandToWeeks({ startDate: weekStart, endDate: weekStart });
    const calendar = await loadWorkCalendar(scope, week);
    const employeeIds = weekDays.map(({ employeeId }) => employeeId);
    for (const { employeeId, records } of await listAttendanceRecords(scope, employeeIds, week)) {
      for (const day of listProposalDays(calendar, records, getEpochMinute(scope.now))) {
        proposalDays.set(getProposalKey({ employeeId, date: day.result.date }), day);
      }
    }
  }
  return proposalDays;
}

export function getCandidateStatus(day: ProposalDay | undefined): CandidateStatus {
  if (!day) return 'none';
  return day.proposal.status === 'pending' ? 'pending' : 'decided';
}

async function recalculateStatuses(
  scope: CompanyScope,
  candidates: Candidate[],
): Promise<Candidate[]> {
  const proposalDays = await readProposalDays(scope, candidates);
  return candidates.map((candidate) => ({
    ...candidate,
    status: getCandidateStatus(proposalDays.get(getProposalKey(candidate))),
  }));
}

function countPending(candidates: Candidate[]): number {
  return candidates.filter(({ status }) => status === 'pending').length;
}

export async function countPendingProposals(scope: CompanyScope): Promise<number> {
  const { pendingCount, staleCandidates } = await getStoredPendingCount(
    scope,
    MAX_RECOUNTED_CANDIDATE_COUNT,
  );
  const currentCandidates = await recalculateStatuses(scope, staleCandidates);
  return pendingCount - countPending(staleCandidates) + countPending(currentCandidates);
}

/** Stores the status of up to `limit` stale candidates, and returns how many there were. */
export async function refreshCandidates(scope: CompanyScope, limit: number): Promise<number> {
  // The row locks precede the read, so a concurrent write marks its rows stale again afterwards.
  const candidates = await lockStaleCandidates(scope, limit);
  await saveCandidateStatuses(scope, await recalculateStatuses(scope, candidates));
  return candidates.length;
}
