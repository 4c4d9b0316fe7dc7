import type { LocalDate } from '../../calendar';
import type { LeaveType } from '../leaves/leaveTypes';
import type { ShiftRecord } from './records';
import type { UnscheduledWork } from './unscheduledWork';

/**
 * `scheduled`: a shift has not ended, and has no check-in. `rest`: no shift, in a week that has
 * some. `unscheduled`: the week has none, or the schedule starts later.
 */
export const dayStatuses = [
  'worked',
  'absent',
  'excused',
  'leave',
  'holiday',
  'scheduled',
  'rest',
  'unscheduled',
] as const;
export type DayStatus = (typeof dayStatuses)[number];

export const proposalStatuses = ['pending', 'approved', 'rejected'] as const;

export const incidents = [
  'late',
  'earlyDeparture',
  'missingCheckIn',
  'missingCheckout',
  'missedShift',
  'adjusted',
  'overDailyMaximum',
  'overWeeklyMaximum',
] as const;
export type Incident = (typeof incidents)[number];

/** Unscheduled time, which counts once it is approved. */
export interface OvertimeProposal {
  status: (typeof proposalStatuses)[number];
  minutes: number;
  approvedMinutes: number;
}

export interface DayHours {
  /** Includes the work of a rest day or holiday, up to the daily limit. */
  ordinaryMinutes: number;
  overtimeMinutes: number;
  breakMinutes: number;
  /** 480, 450 or 420, for a day, mixed or night workday. */
  dailyLimitMinutes: number;
  proposal: OvertimeProposal | null;
}

/** The one result of an employee's work date, which the screens, the export and payroll read. */
export interface DayResult extends DayHours {
  date: LocalDate;
  status: DayStatus;
  /** Null unless `status` is `leave`. */
  leaveType: LeaveType | null;
  isSunday: boolean;
  isRestDay: boolean;
  isHoliday: boolean;
  incidents: Incident[];
  shifts: ShiftRecord[];
  unscheduledWork: UnscheduledWork[];
}

/** A day that the employer does not pay, and that also removes its share of the rest days. */
export function isUnpaidAbsence({
  status,
  leaveType,
}: Pick<DayResult, 'status' | 'leaveType'>): boolean {
  return status === 'absent' || leaveType === 'unpaid';
}
