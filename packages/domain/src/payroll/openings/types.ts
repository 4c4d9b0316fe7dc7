import type { VacationRecords } from '../../attendance/leaves/vacationBalance';
import type { LocalDate } from '../../calendar';
import type { DatedWage } from '../engine/lineInput';
import type { ManualEntry } from '../entries/changeRules';
import type { EmployeeStanding } from '../entries/employeeRules';
import type { PayFrequency } from '../frequency';
import type { Figures } from './figures';

/** What a row of the file says. */
export interface GivenOpening {
  /** The day of the earlier system's last payment. Each sum runs through it. */
  asOf: LocalDate;
  givenFigures: Figures;
}

export interface ResolvedOpening extends GivenOpening {
  /** With the derived ones. */
  figures: Figures;
}

/** What is stored about an employee that decides the effect of their row. */
export interface OpeningRecords {
  employeeId: string;
  saved: ResolvedOpening | null;
  hireDate: LocalDate;
  firstHireDate: LocalDate;
  frequency: PayFrequency | null;
  /** The last `asOf` that overlaps none of the employee's final periods. Null if they have none. */
  latestAsOf: LocalDate | null;
  wages: DatedWage[];
  /** The sum of the daily allowances without an end. */
  dailyAllowance: string;
  /** By the first day of the bimester. */
  variableWages: Record<LocalDate, string>;
}

export interface OpeningSource extends OpeningRecords {
  standing: EmployeeStanding;
  vacation: VacationRecords;
  /** Those that earlier opening figures created. */
  entries: ManualEntry[];
}
