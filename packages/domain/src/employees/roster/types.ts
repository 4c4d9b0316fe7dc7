import type { LocalDate } from '../../calendar';
import type { FieldErrors } from '../../errors';
import type { FieldIssue } from '../../spreadsheets/table';
import type { EmployeeStatus } from '../directorySchemas';
import type { EmployeeChanges, IdentityFields, ProfileFields } from '../schemas';
import type { RosterField } from './columns';

export type RosterIssue = FieldIssue<RosterField>;

/** The valid values of one row. An empty cell has no key, so it erases nothing. */
export interface RosterValues extends EmployeeChanges {
  projectName?: string;
  plantName?: string;
  status?: EmployeeStatus;
  terminationDate?: LocalDate;
}

export interface RosterRow {
  rowNumber: number;
  values: RosterValues;
  /** The file has no column for some part of the name, so the parts are inferred. */
  isNameSplit: boolean;
  errors: RosterIssue[];
  warnings: FieldErrors;
}

/** A saved employee. */
export interface RosterEmployee extends ProfileFields, IdentityFields {
  id: string;
  name: string;
  status: EmployeeStatus;
  terminationDate: LocalDate | null;
  /** The last day of the employment before the latest. */
  previousTerminationDate: LocalDate | null;
  projectId: string | null;
  projectName: string | null;
  plantName: string | null;
  /** The wage on the employment's day that is nearest to today. Null until onboarding enters one. */
  dailyWage: string | null;
  /** The wage on the date from which the import changes wages. */
  replacedDailyWage: string | null;
  /** Null if the wage has not changed since the hire date. */
  lastWageChangeDate: LocalDate | null;
}

/** A row with neither `employee` nor `error` is a new employee. */
export interface RowMatch {
  row: RosterRow;
  employee?: RosterEmployee;
  error?: RosterIssue;
}

export type MatchStep = (match: RowMatch) => RowMatch;

export interface RosterProject {
  projectId: string;
  projectName: string;
  plantName: string;
}
