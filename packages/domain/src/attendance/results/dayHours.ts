import { getDailyLimitMinutes } from '../workingTime';
import type { DayHours, OvertimeProposal } from './dayResult';
import type { OvertimeDecision, ShiftRecord } from './records';
import { countSharedMinutes } from './sharedMinutes';
import type { ShiftTime } from './shiftTime';
import { sumUnscheduledMinutes, type UnscheduledWork } from './unscheduledWork';

/** Less than this is the walk to the gate. */
export const MIN_PROPOSAL_MINUTES = 30;

export interface DayWork {
  attendedShifts: ShiftRecord[];
  shiftTimes: ShiftTime[];
  unscheduledWork: UnscheduledWork[];
  nextDayStays: UnscheduledWork[];
  decision: OvertimeDecision | undefined;
  /** The ordinary minutes that the weekly limit still allows. */
  remainingWeeklyMinutes: number;
  /** An ordinary day of a week without shifts: its work needs no approval up to the limits. */
  isUnscheduledWorkday: boolean;
}

function createProposal(
  minutes: number,
  decision: OvertimeDecision | undefined,
): OvertimeProposal | null {
  if (minutes < MIN_PROPOSAL_MINUTES) return null;

  const approvedMinutes = Math.min(minutes, decision?.approvedMinutes ?? 0);
  if (!decision || minutes > decision.proposedMinutes) {
    return { status: 'pending', minutes, approvedMinutes };
  }
  return { status: approvedMinutes > 0 ? 'approved' : 'rejected', minutes, approvedMinutes };
}

function sumShiftTimes(shiftTimes: ShiftTime[], field: keyof ShiftTime): number {
  return shiftTimes.reduce((sum, shiftTime) => sum + shiftTime[field], 0);
}

/** LFT arts. 59, 61 and 66: time over the daily or the weekly limit is overtime. */
export function calculateDayHours(work: DayWork): DayHours {
  const { attendedShifts, shiftTimes, unscheduledWork } = work;
  const hasAttendedShift = attendedShifts.length > 0;
  const dailyLimitMinutes = getDailyLimitMinutes(
    hasAttendedShift
      ? attendedShifts
      : unscheduledWork.map(({ checkIn, checkOut }) => ({
          start: checkIn.time,
          end: (checkOut ?? checkIn).time,
        })),
  );
  const limitMinutes = Math.min(dailyLimitMinutes, work.remainingWeeklyMinutes);

  const scheduledMinutes = sumShiftTimes(shiftTimes, 'workedMinutes');
  const unscheduledMinutes =
    sumShiftTimes(shiftTimes, 'overrunMinutes') +
    sumUnscheduledMinutes(unscheduledWork) -
    countSharedMinutes(shiftTimes, unscheduledWork, work.nextDayStays);
  const impliedMinutes = work.isUnscheduledWorkday ? Math.min(unscheduledMinutes, limitMinutes) : 0;
  const proposal = createProposal(unscheduledMinutes - impliedMinutes, work.decision);

  // Approved time is overtime when it extends a shift, and otherwise is the workday itself.
  const totalMinutes = scheduledMinutes + impliedMinutes + (proposal?.approvedMinutes ?? 0);
  const ordinaryMinutes = Math.min(
    hasAttendedShift ? scheduledMinutes : totalMinutes,
    limitMinutes,
  );
  return {
    ordinaryMinutes,
    overtimeMinutes: totalMinutes - ordinaryMinutes,
    breakMinutes: sumShiftTimes(shiftTimes, 'breakMinutes'),
    dailyLimitMinutes,
    proposal,
  };
}
