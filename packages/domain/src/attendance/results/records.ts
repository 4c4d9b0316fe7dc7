import type { LocalDate } from '../../calendar';
import type { Employment } from '../../employees/employment';
import type { ShiftHours } from '../breaks';
import type { CheckInKind } from '../checkInSchemas';
import type { LeaveType } from '../leaves/leaveTypes';
import type { ShiftStatus } from '../shiftSchemas';

/** Whole minutes since 1970-01-01 UTC. Seconds are dropped, so the times that are shown add up. */
export type EpochMinute = number;

const MINUTE_MS = 60_000;

export function getEpochMinute(instant: Date): EpochMinute {
  return Math.floor(instant.getTime() / MINUTE_MS);
}

export function serializeEpochMinute(minute: EpochMinute): string {
  return new Date(minute * MINUTE_MS).toISOString();
}

/** A row of the view `shift_attendance`. */
export interface ShiftRecord extends ShiftHours {
  id: string;
  plantId: string;
  date: LocalDate;
  startsAt: EpochMinute;
  endsAt: EpochMinute;
  status: ShiftStatus;
  checkInAt: EpochMinute | null;
  checkOutAt: EpochMinute | null;
  /** Between an `out` and the next `in`, during the shift. */
  awayMinutes: number;
  isAdjusted: boolean;
}

/** A counted check-in that belongs to no shift. `date` and `time` are those of its plant. */
export interface UnscheduledCheckIn {
  plantId: string;
  kind: CheckInKind;
  at: EpochMinute;
  date: LocalDate;
  time: string;
}

/** An adjustment without a shift: the first check-in and the last check-out of a work date. */
export interface UnscheduledAdjustment {
  checkIn: UnscheduledCheckIn;
  checkOut: UnscheduledCheckIn;
}

export interface ApprovedLeave {
  type: LeaveType;
  countedDates: LocalDate[];
}

export interface OvertimeDecision {
  date: LocalDate;
  proposedMinutes: number;
  approvedMinutes: number;
}

/** What is stored about one employee in some whole weeks. */
export interface AttendanceRecords {
  employments: Employment[];
  /** In order of their start. */
  shifts: ShiftRecord[];
  /** Whether the week before the first has a shift. */
  followsScheduledWeek: boolean;
  /** In order of `at`. */
  unscheduledCheckIns: UnscheduledCheckIn[];
  /** Latest first. */
  unscheduledAdjustments: UnscheduledAdjustment[];
  leaves: ApprovedLeave[];
  /** Latest first. */
  overtimeDecisions: OvertimeDecision[];
}
