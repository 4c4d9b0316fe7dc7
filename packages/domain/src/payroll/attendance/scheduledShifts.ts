import type { AttendanceRecords, EpochMinute, ShiftRecord } from '../../attendance/results/records';
import type { LocalDate } from '../../calendar';

function assumeWorked(shift: ShiftRecord): ShiftRecord {
  const times = { checkInAt: shift.startsAt, checkOutAt: shift.endsAt, awayMinutes: 0 };
  return { ...shift, ...times, status: 'present' };
}

/** Leaves out what is dated after `cutoffDate`. A leave that has started by then runs its course. */
function omitLaterRecords(records: AttendanceRecords, cutoffDate: LocalDate): AttendanceRecords {
  return {
    ...records,
    // A stay that starts on the cutoff date can end on the next.
    unscheduledCheckIns: records.unscheduledCheckIns.filter(
      (_, index, checkIns) =>
        !checkIns.slice(0, index + 1).some(({ kind, date }) => kind === 'in' && date > cutoffDate),
    ),
    unscheduledAdjustments: records.unscheduledAdjustments.filter(
      ({ checkIn }) => checkIn.date <= cutoffDate,
    ),
    leaves: records.leaves.filter(({ countedDates }) =>
      countedDates.some((date) => date <= cutoffDate),
    ),
    overtimeDecisions: records.overtimeDecisions.filter(({ date }) => date <= cutoffDate),
  };
}

/**
 * The records as payroll pays them. A shift that has not ended, or that is dated after `cutoffDate`,
 * counts as worked as scheduled, unless the employee is on leave.
 */
export function assumeScheduledShifts(
  allRecords: AttendanceRecords,
  now: EpochMinute,
  cutoffDate: LocalDate | null,
): AttendanceRecords {
  const records = cutoffDate === null ? allRecords : omitLaterRecords(allRecords, cutoffDate);
  const shifts = records.shifts.map((shift): ShiftRecord => {
    const isAfterCutoff = cutoffDate !== null && shift.date > cutoffDate;
    if (!isAfterCutoff && (shift.endsAt <= now || shift.status === 'excused')) return shift;

    const isOnLeave = records.leaves.some(({ countedDates }) => countedDates.includes(shift.date));
    if (!isOnLeave || (!isAfterCutoff && shift.checkInAt !== null)) return assumeWorked(shift);
    return { ...shift, status: 'leave', checkInAt: null, checkOutAt: null };
  });
  return { ...records, shifts };
}
