// Worker threads import this module, so it must not import the database's.
import type { LocalDate } from '@workforce/domain/calendar';
import {
  clampToEmployment,
  findEmployment,
  type Employment,
} from '@workforce/domain/employees/employment';
import type { WithholdingNotice } from '@workforce/domain/employees/infonavitCredit';
import {
  summarizeAttendance,
  type AttendanceScope,
} from '@workforce/domain/payroll/attendance/summarizeAttendance';
import {
  findAssignedId,
  NO_ATTENDANCE,
  type LineInput,
} from '@workforce/domain/payroll/engine/lineInput';
import {
  NO_ENTERED_VALUES,
  type EnteredValues,
  type LineAmounts,
  type PayrollLine,
} from '@workforce/domain/payroll/lineSchemas';
import type { PayrollPeriod } from '@workforce/domain/payroll/periodSchemas';
import { getWageZone, type WageZones } from '@workforce/domain/payroll/wageZones';
import {
  parseRecords,
  parseShift,
  type StoredRecords,
} from '../../../attendance/results/storedRecords';

/** The columns of a line that are not calculated. */
export type LineHeader = Omit<PayrollLine, keyof LineAmounts> & { searchText: string };

export interface History extends Pick<
  LineInput,
  'monthToDate' | 'yearToDate' | 'otherAbsenceDates'
> {
  insuredBimesters: LocalDate[];
}

/** What the revision of a final period reads again. */
export interface TimeSource extends Pick<LineInput, 'employments' | 'payableRanges' | 'wages'> {
  /** Null if the period pays no wages. */
  records: StoredRecords | null;
}

/** The rest, which a revision takes from the approved line. */
export interface TermSource extends Pick<
  LineInput,
  'workDaysPerWeek' | 'appliesSubsidy' | 'registrations' | 'projects' | 'entries' | 'variableWages'
> {
  notices: WithholdingNotice[] | null;
  history: History;
  entered: EnteredValues | null;
}

export interface SourceRow<Details> {
  header: Omit<LineHeader, 'hireDate'>;
  time: TimeSource;
  terms: TermSource;
  details: Details;
}

export interface InputRow<Details> {
  header: LineHeader;
  input: LineInput;
  details: Details;
}

/** What the inputs of all employees of a period have in common. */
export interface SharedInput {
  period: PayrollPeriod;
  attendanceScope: AttendanceScope | null;
  wageZones: WageZones;
}

function getEmployment({ end }: PayrollPeriod, { employments }: TimeSource): Employment {
  const employment = findEmployment(employments, '', end) ?? employments.at(-1);
  if (!employment) throw new RangeError('employments must not be empty');
  return employment;
}

export function createTimeInput(
  { attendanceScope }: SharedInput,
  { employments, payableRanges, wages, records }: TimeSource,
): Pick<LineInput, 'employments' | 'payableRanges' | 'wages' | 'attendance'> {
  const attendance =
    attendanceScope && records
      ? summarizeAttendance(attendanceScope, parseRecords(records))
      : NO_ATTENDANCE;
  return { employments, payableRanges, wages, attendance };
}

export function createInput(shared: SharedInput, time: TimeSource, terms: TermSource): LineInput {
  const { period, wageZones } = shared;
  const { employments, payableRanges, wages, attendance } = createTimeInput(shared, time);
  const { notices, history, projects } = terms;
  const paidShifts = (time.records?.shifts ?? [])
    .map(parseShift)
    .filter(({ date }) => payableRanges.some(({ start, end }) => start <= date && date <= end));
  const lastDate = clampToEmployment(getEmployment(period, time), period.end);
  return {
    employments,
    payableRanges,
    wages,
    attendance,
    wageZone: getWageZone(wageZones, paidShifts, findAssignedId(projects, lastDate)),
    workDaysPerWeek: terms.workDaysPerWeek,
    appliesSubsidy: terms.appliesSubsidy,
    credit: notices && { notices, insuredBimesters: history.insuredBimesters },
    registrations: terms.registrations,
    projects,
    otherAbsenceDates: history.otherAbsenceDates,
    entries: terms.entries,
    variableWages: terms.variableWages,
    revisions: [],
    monthToDate: history.monthToDate,
    yearToDate: history.yearToDate,
    entered: terms.entered ?? NO_ENTERED_VALUES,
  };
}

/** `text` is a row of `selectInputRows`. */
export function parseInputRow<Details>(shared: SharedInput, text: string): InputRow<Details> {
  const { header, time, terms, details }: SourceRow<Details> = JSON.parse(text);
  const { hireDate } = getEmployment(shared.period, time);
  return { header: { ...header, hireDate }, input: createInput(shared, time, terms), details };
}
