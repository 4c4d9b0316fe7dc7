// Payroll's worker threads import this module, so it must not import the database's.
import type { AttendanceRecords, ShiftRecord } from '@workforce/domain/attendance/results/records';

/** Without field names, PostgreSQL writes it and V8 parses it in two thirds of the time. */
type ShiftRow = [
  id: ShiftRecord['id'],
  plantId: ShiftRecord['plantId'],
  date: ShiftRecord['date'],
  start: ShiftRecord['start'],
  end: ShiftRecord['end'],
  breaks: ShiftRecord['breaks'],
  startsAt: ShiftRecord['startsAt'],
  endsAt: ShiftRecord['endsAt'],
  status: ShiftRecord['status'],
  checkInAt: ShiftRecord['checkInAt'],
  checkOutAt: ShiftRecord['checkOutAt'],
  awayMinutes: ShiftRecord['awayMinutes'],
  isAdjusted: ShiftRecord['isAdjusted'],
];

/** The value of `selectAttendanceRecords`. */
export interface StoredRecords extends Omit<AttendanceRecords, 'shifts'> {
  shifts: ShiftRow[];
}

export function parseShift(row: ShiftRow): ShiftRecord {
  const [
    id,
    plantId,
    date,
    start,
    end,
    breaks,
    startsAt,
    endsAt,
    status,
    checkInAt,
    checkOutAt,
    awayMinutes,
    isAdjusted,
  ] = row;
  return {
    id,
    plantId,
    date,
    start,
    end,
    breaks,
    startsAt,
    endsAt,
    status,
    checkInAt,
    checkOutAt,
    awayMinutes,
    isAdjusted,
  };
}

export function parseRecords(records: StoredRecords): AttendanceRecords {
  return { ...records, shifts: records.shifts.map(parseShift) };
}
