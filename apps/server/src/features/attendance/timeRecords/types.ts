import type { Adjustment } from '@workforce/domain/attendance/adjustmentSchemas';
import type { CheckIn } from '@workforce/domain/attendance/checkInSchemas';
import type { DayResult } from '@workforce/domain/attendance/results/dayResult';
import type { EpochMinute } from '@workforce/domain/attendance/results/records';
import type { DateRange } from '@workforce/domain/attendance/results/workCalendar';
import type { LocalDate } from '@workforce/domain/calendar';
import type { Company } from '@workforce/domain/companies/schemas';

export interface Authorship {
  authorName: string;
  createdAt: EpochMinute;
  reason: string | null;
}

export interface OriginalCheckIn extends Pick<
  CheckIn,
  'shiftId' | 'plantId' | 'kind' | 'source' | 'recordedByName'
> {
  at: EpochMinute;
  /** Null unless the check-in is flagged. */
  flags: {
    deviceAt: EpochMinute | null;
    receivedAt: EpochMinute;
    isMocked: boolean;
    isCounted: boolean;
    reviews: (Authorship & { isAccepted: boolean })[];
  } | null;
}

export interface AuthoredAdjustment extends Authorship, Pick<Adjustment, 'type'> {
  shiftId: string | null;
  plantId: string;
  date: LocalDate;
  /** It came from the employee's correction request. */
  isRequested: boolean;
  checkInAt: EpochMinute | null;
  checkOutAt: EpochMinute | null;
}

export interface AuthoredDecision extends Authorship {
  date: LocalDate;
  proposedMinutes: number;
  approvedMinutes: number;
}

/** A correction that the employee requested, and that did not become an adjustment. */
export interface UnappliedRequest extends Pick<
  AuthoredAdjustment,
  'type' | 'plantId' | 'date' | 'checkInAt' | 'checkOutAt' | 'createdAt'
> {
  reason: string;
  /** Null while the request waits. */
  rejection: Authorship | null;
}

/** The stored rows behind day results. Each list is earliest first. */
export interface SourceRecords {
  checkIns: OriginalCheckIn[];
  adjustments: AuthoredAdjustment[];
  decisions: AuthoredDecision[];
  requests: UnappliedRequest[];
}

export interface RecordedEmployee {
  id: string;
  employeeNumber: string;
  name: string;
  position: string | null;
  curp: string | null;
}

export interface LocalTime {
  date: LocalDate;
  time: string;
}

export interface RecordedTime extends LocalTime {
  source: string;
}

/** A shift, or a stay at a plant outside any shift. */
export interface RecordedPeriod {
  plantName: string;
  schedule: string;
  breaks: string;
  checkIn: RecordedTime | null;
  checkOut: RecordedTime | null;
}

/** One employee's day, with its texts in Spanish. */
export interface RecordedDay extends Pick<
  DayResult,
  'date' | 'ordinaryMinutes' | 'overtimeMinutes' | 'breakMinutes'
> {
  periods: RecordedPeriod[];
  unapprovedMinutes: number;
  result: string;
  incidents: string[];
  /** Empty if `periods` already shows every check-in. */
  originalCheckIns: string[];
  /** Adjustments, reviews, overtime decisions and unapplied correction requests. */
  decisions: string[];
}

export interface EmployeeRecord {
  employee: RecordedEmployee;
  days: RecordedDay[];
}

export interface TimeRecord {
  company: Pick<Company, 'name' | 'rfc' | 'employerReg'>;
  /** Null for the record of one employee. */
  plantName: string | null;
  range: DateRange;
  employeeCount: number;
  includesCurp: boolean;
  generatedAt: LocalTime;
  generatedByName: string;
  employeeRecords: AsyncIterable<EmployeeRecord>;
}
