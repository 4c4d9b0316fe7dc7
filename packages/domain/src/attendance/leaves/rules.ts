import { satisfiesAccessRule, type MemberAccess } from '../../access';
import type { LocalDate } from '../../calendar';
import type { Employment } from '../../employees/employment';
import { BusinessRuleError, ValidationError } from '../../errors';
import { getRestrictedEmployeeId } from '../ownRecords';
import type { DateRange } from '../results/workCalendar';
import type { LeaveType } from './leaveTypes';
import type { Leave } from './schemas';
import { findShortfall, type VacationRecords } from './vacationBalance';

export interface NamedEmployment extends Employment {
  employeeName: string;
}

export function assertLeaveInEmployment(
  { employeeName, hireDate, terminationDate }: NamedEmployment,
  { startDate, endDate }: DateRange,
): void {
  if (startDate < hireDate) {
    const detail = `startDate ${startDate} is before hireDate ${hireDate}`;
    throw new BusinessRuleError('LEAVE_BEFORE_HIRE', detail, { employeeName, date: hireDate });
  }
  if (terminationDate !== null && endDate > terminationDate) {
    const detail = `endDate ${endDate} is after terminationDate ${terminationDate}`;
    const parameters = { employeeName, date: terminationDate };
    throw new BusinessRuleError('LEAVE_AFTER_TERMINATION', detail, parameters);
  }
}

/** Sick leave can begin during another kind of leave, which then gives up those days. */
export function assertNoLeaveOverlap(type: LeaveType, overlappingLeaves: Leave[]): void {
  const other = overlappingLeaves.find((leave) => type !== 'sick' || leave.type === 'sick');
  if (!other) return;

  const { id, startDate, endDate } = other;
  const detail = `overlaps ${other.type} leave ${id}, from ${startDate} to ${endDate}`;
  throw new BusinessRuleError('LEAVE_OVERLAP', detail, {
    id,
    type: other.type,
    startDate,
    endDate,
  });
}

export function assertVacationBalance(
  records: VacationRecords & NamedEmployment,
  newDates: LocalDate[],
): void {
  const shortfall = findShortfall(records, newDates);
  if (!shortfall) return;

  const { date, requestedDays, availableDays } = shortfall;
  const detail = `requestedDays ${requestedDays} exceeds availableDays ${availableDays} on ${date}`;
  const parameters = { ...shortfall, employeeName: records.employeeName };
  throw new BusinessRuleError('INSUFFICIENT_VACATION_DAYS', detail, parameters);
}

export function assertCanShortenLeave(leave: Leave, endDate: LocalDate): void {
  if (leave.status !== 'approved') {
    throw new BusinessRuleError('LEAVE_NOT_APPROVED', `leave ${leave.id} is ${leave.status}`);
  }
  if (endDate < leave.startDate || endDate >= leave.endDate) {
    const detail = `must be on or after ${leave.startDate}, and before ${leave.endDate}`;
    throw new ValidationError({ endDate: { code: 'LEAVE_END_NOT_EARLIER', detail } });
  }
}

export function canDecideLeave(member: MemberAccess, employeeId: string): boolean {
  return (
    employeeId !== getRestrictedEmployeeId(member) &&
    satisfiesAccessRule(member, { attendance: 'approve' })
  );
}

export function canRequestLeave(member: MemberAccess, employeeId: string): boolean {
  return member.employeeId === employeeId || satisfiesAccessRule(member, { attendance: 'write' });
}

/** An employee cannot replace the certificate that a decision was based on. */
export function canUploadCertificate(member: MemberAccess, leave: Leave): boolean {
  if (leave.type !== 'sick') return false;
  if (satisfiesAccessRule(member, { attendance: 'write' })) return true;
  const isReplaceable = leave.status === 'requested' || leave.fileKey === null;
  return member.employeeId === leave.employeeId && isReplaceable;
}
