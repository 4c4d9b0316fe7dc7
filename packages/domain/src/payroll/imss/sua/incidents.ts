import { countDays, listDates, type LocalDate } from '../../../calendar';
import { fitsDigitField, fitsTextField } from '../../../files/fixedWidth';
import { normalizeIdentifier } from '../../../identifiers';
import { Decimal } from '../../../money';
import { MAX_IMSS_ABSENCES_PER_MONTH } from '../../engine/employedDays';
import { listContributionAbsences } from '../../engine/enteredDays';
import type { LineInput } from '../../engine/lineInput';
import type { LeftOutReason } from '../schemas';
import {
  ABSENCE_CODE,
  CERTIFICATE_WIDTH,
  DAY_COUNT_WIDTH,
  listMovementFields,
  listSickLeaveFields,
  SICK_LEAVE_CODE,
  type SickLeave,
} from './records';
import { isInsuredOn, type SuaEntry, type SuaScope, type SuaSource } from './source';

/** A payroll line whose days worked were entered, which decides the absences of its days. */
export interface EnteredLine extends Pick<LineInput, 'payableRanges' | 'attendance'> {
  paidDays: string;
  daysWorked: string;
}

function listLineAbsences(line: EnteredLine): LocalDate[] {
  const dates = line.payableRanges.flatMap(({ start, end }) => listDates(start, end));
  const days = { paidDays: new Decimal(line.paidDays), daysWorked: new Decimal(line.daysWorked) };
  const absenceDates = listContributionAbsences(dates, line.attendance, days);
  return dates.filter((date) => absenceDates.includes(date));
}

/** Today's attendance, which payroll's adjustments follow, except on the days of `enteredLines`. */
export function mergeAbsenceDates(
  attendanceDates: LocalDate[],
  enteredLines: EnteredLine[],
): LocalDate[] {
  const enteredRanges = enteredLines.flatMap(({ payableRanges }) => payableRanges);
  return [
    ...attendanceDates.filter(
      (date) => !enteredRanges.some(({ start, end }) => start <= date && date <= end),
    ),
    ...enteredLines.flatMap(listLineAbsences),
  ].sort();
}

/** LSS art. 31-I: the month's first seven, as in payroll. Consecutive days share a record. */
export function listAbsenceEntries(scope: SuaScope, source: SuaSource): SuaEntry[] {
  const { month, rules } = scope;
  const dates = source.absenceDates
    .filter((date) => month.start <= date && date <= month.end)
    .slice(0, MAX_IMSS_ABSENCES_PER_MONTH)
    .filter((date) => isInsuredOn(scope, source, date));
  const firstDates = dates.filter((date) => !dates.includes(rules.getPreviousDate(date)));
  return firstDates.map((date, index) => {
    const nextFirstDate = firstDates[index + 1];
    const endIndex = nextFirstDate ? dates.indexOf(nextFirstDate) : dates.length;
    const dayCount = endIndex - dates.indexOf(date);
    const listFields = (): string[] => listMovementFields(ABSENCE_CODE, date, { dayCount });
    return { fileName: 'movt', date, problem: null, listFields };
  });
}

function findSickLeaveProblem({ start, end, certificateFolio }: SickLeave): LeftOutReason | null {
  if (!fitsTextField(certificateFolio, CERTIFICATE_WIDTH)) return 'invalidCertificate';
  return fitsDigitField(countDays(start, end), DAY_COUNT_WIDTH) ? null : 'leaveTooLong';
}

/** A sick leave is both a movement and a record of incap.txt. */
export function listSickLeaveEntries(scope: SuaScope, source: SuaSource): SuaEntry[] {
  return source.sickLeaves
    .filter(({ start }) => isInsuredOn(scope, source, start))
    .map((leave) => ({ ...leave, certificateFolio: normalizeIdentifier(leave.certificateFolio) }))
    .flatMap((leave): SuaEntry[] => {
      const { start: date, end, certificateFolio } = leave;
      const entry = { date, problem: findSickLeaveProblem(leave) };
      const details = { certificateFolio, dayCount: countDays(date, end) };
      return [
        {
          ...entry,
          fileName: 'movt',
          listFields: () => listMovementFields(SICK_LEAVE_CODE, date, details),
        },
        { ...entry, fileName: 'incap', listFields: () => listSickLeaveFields(leave) },
      ];
    });
}
