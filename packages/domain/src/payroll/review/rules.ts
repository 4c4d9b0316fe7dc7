import { addCalendarMonths, type LocalDate } from '../../calendar';
import { findCurpBirthDate, isLikelyTypo } from '../../identifiers';
import { Decimal } from '../../money';
import { attendanceIssues, type AttendanceIssue, type EmployeeIssue } from './schemas';

export const MAX_NET_CHANGE_PERCENT = 20;
const ADULT_AGE_MONTHS = 18 * 12;

export interface LineFacts {
  net: string;
  /** Of the employee's previous ordinary line. Null in a period of another kind. */
  previousNet: string | null;
  clabe: string | null;
  nss: string | null;
  isBelowMinimumWage: boolean;
  hasShortfall: boolean;
  hasEnteredValues: boolean;
  hasAdjustment: boolean;
  exceedsMaximum: boolean;
  hasUnderageOvertime: boolean;
  attendanceDates: Partial<Record<AttendanceIssue, LocalDate[]>>;
}

export function hasNetMoved({ net, previousNet }: Pick<LineFacts, 'net' | 'previousNet'>): boolean {
  if (previousNet === null) return false;
  const change = Decimal.sub(net, previousNet).abs();
  return change.times(100).gt(Decimal.mul(previousNet, MAX_NET_CHANGE_PERCENT));
}

/** LFT art. 178 forbids overtime under the age of 18. False without a readable CURP. */
export function createUnderageCheck(date: LocalDate): (curp: string | null) => boolean {
  const lastAdultBirthDate = addCalendarMonths(date, -ADULT_AGE_MONTHS);
  return (curp) => {
    const birthDate = curp && findCurpBirthDate(curp);
    return typeof birthDate === 'string' && birthDate > lastAdultBirthDate;
  };
}

export function listLineIssues(facts: LineFacts): EmployeeIssue[] {
  const checks: [EmployeeIssue, boolean][] = [
    ['belowMinimumWage', facts.isBelowMinimumWage],
    ['underageOvertime', facts.hasUnderageOvertime],
    ['excessHours', facts.exceedsMaximum],
    ['netChange', hasNetMoved(facts)],
    ['shortfall', facts.hasShortfall],
    ['adjustment', facts.hasAdjustment],
    ['entered', facts.hasEnteredValues],
    ['invalidClabe', facts.clabe === null || isLikelyTypo('clabe', facts.clabe)],
    ['invalidNss', facts.nss === null || isLikelyTypo('nss', facts.nss)],
  ];
  return [
    ...checks.filter(([, isFound]) => isFound).map(([issue]) => issue),
    ...attendanceIssues.filter((issue) => issue in facts.attendanceDates),
  ];
}
