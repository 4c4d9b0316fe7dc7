import type { LocalDate } from '../../calendar';
import type { InfonavitCreditType } from '../../employees/infonavitCredit';
import type { WageZone } from '../../projects/plantSchemas';
import type { EnteredValues } from '../lineSchemas';

export interface DatedWage {
  validFrom: LocalDate;
  dailyWage: string;
}

export interface InfonavitCredit {
  type: InfonavitCreditType;
  /** A percentage of the SBC, pesos a month, or daily UMIs a month. */
  value: string;
  /** The first day that is discounted. Null: from the hire date. */
  startDate: LocalDate | null;
  /** The first days of the bimesters whose damage insurance is on another line. */
  insuredBimesters: LocalDate[];
}

/** What the engine needs to know about one employee, who is hired by the period's last day. */
export interface LineInput {
  hireDate: LocalDate;
  /** Latest first. The earliest also applies before its date. */
  wages: DatedWage[];
  wageZone: WageZone;
  workDaysPerWeek: number;
  appliesSubsidy: boolean;
  credit: InfonavitCredit | null;
  /** Ascending, from the first day of the month in which the period starts. */
  absenceDates: LocalDate[];
  /** Calendar days on an IMSS certificate. None of them is in `absenceDates`. */
  sickDates?: LocalDate[];
  /** The subsidy on the employee's other lines that are paid in the same month. */
  earlierSubsidy: string;
  entered: EnteredValues;
}
