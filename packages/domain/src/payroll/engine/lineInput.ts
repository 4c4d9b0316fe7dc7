import type { LocalDate } from '../../calendar';
import type { Employment } from '../../employees/employment';
import type { WithholdingNotice } from '../../employees/infonavitCredit';
import type { WageZone } from '../../projects/plantSchemas';
import type { DateRange } from '../frequency';
import type { EntryConcept } from '../items/concepts';
import type { EnteredValues } from '../lineSchemas';
import type { EmployerCostName } from './employerCostNames';
import type { MonthToDate, YearToDate } from './totals';

export interface DatedWage {
  validFrom: LocalDate;
  dailyWage: string;
}

/** The employee belongs to the record `id` from `validFrom` until their next assignment. */
export interface Assignment {
  validFrom: LocalDate;
  id: string | null;
}

export interface InfonavitCredit {
  /** Latest first. */
  notices: WithholdingNotice[];
  /** The first days of the bimesters whose damage insurance is on another line. */
  insuredBimesters: LocalDate[];
}

/** A worked day that earns more than the wage. */
export interface PremiumDay {
  date: LocalDate;
  /** 480, 450 or 420, for a day, mixed or night workday. */
  shiftMinutes: number;
  overtimeMinutes: number;
  /** The part of `shiftMinutes` that was worked on a holiday. */
  holidayMinutes: number;
  isRestDay: boolean;
  isSunday: boolean;
}

export interface Attendance {
  absenceDates: LocalDate[];
  /** Calendar days on an IMSS certificate. */
  sickDates: LocalDate[];
  vacationDates: LocalDate[];
  /** By week. Days before the line's first only use up their week's limits. */
  premiumWeeks: PremiumDay[][];
  /** A day or week of the period passes the legal maximum of hours. */
  exceedsMaximum: boolean;
}

/** An earning or deduction that is due in this period. It has `amount` or `percent`. */
export interface PayEntry {
  id: string;
  concept: EntryConcept;
  description: string | null;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** For each period, or for each paid day in a `dailyAllowance`. */
  amount: string | null;
  percent: string | null;
  /** The entry ends once it has paid or deducted this. */
  totalAmount: string | null;
  /** On other lines. */
  paidAmount: string;
}

/** What gives the variable part of the SBC in one bimester. */
export interface VariableWageSource {
  bimesterStart: LocalDate;
  enteredAmount: string | null;
  /** These two are sums over the bimester before. */
  variablePay: string;
  wageDays: string;
}

/** The sums of the earnings that follow from wages and attendance. */
export interface TimePay {
  amount: string;
  /** The part of `amount` that is the daily wage. */
  wagePay: string;
  exempt: string;
  exemptVacationPremium: string;
  variablePay: string;
}

/** The deductions that follow the days and the wage, and that a revision therefore corrects. */
export const withholdingNames = ['imss', 'infonavit'] as const;
export type WithholdingName = (typeof withholdingNames)[number];
export type ContributionName = WithholdingName | EmployerCostName;

/** What a final period owes today, and by how much that exceeds what has been settled for it. */
export interface Difference {
  owedAmount: string;
  amount: string;
}

/** By how much the time pay that a final period owes today differs from what has been paid for it. */
export interface Revision extends TimePay, DateRange, Difference {
  periodId: string;
  /** Only those that differ. */
  contributions: Partial<Record<ContributionName, Difference>>;
  /** The line was paid at a higher wage than the employee has for those days now. */
  isWageLower: boolean;
  /** Compared with the period's line and its earlier revisions. */
  addedAbsenceDates: LocalDate[];
  removedAbsenceDates: LocalDate[];
}

/** What the engine needs to know about one employee. An approved line keeps it. */
export interface LineInput {
  employments: Employment[];
  /** The days whose wages this line pays. A run such as the aguinaldo has none. */
  payableRanges: DateRange[];
  /** Latest first. The earliest also applies before its date. Without any, the wage is zero. */
  wages: DatedWage[];
  wageZone: WageZone;
  workDaysPerWeek: number;
  appliesSubsidy: boolean;
  credit: InfonavitCredit | null;
  /** Both latest first. Without a registration, the company's main one applies. */
  registrations: Assignment[];
  projects: Assignment[];
  attendance: Attendance;
  /** Those on other lines around the period, because IMSS limits a month's absences. */
  otherAbsenceDates: LocalDate[];
  /** Oldest first. */
  entries: PayEntry[];
  variableWages: VariableWageSource[];
  revisions: Revision[];
  monthToDate: MonthToDate;
  yearToDate: YearToDate;
  entered: EnteredValues;
}

export const NO_ATTENDANCE: Attendance = {
  absenceDates: [],
  sickDates: [],
  vacationDates: [],
  premiumWeeks: [],
  exceedsMaximum: false,
};

export function getDailyWage({ wages }: Pick<LineInput, 'wages'>, date: LocalDate): string {
  const wage = wages.find(({ validFrom }) => validFrom <= date) ?? wages.at(-1);
  return wage?.dailyWage ?? '0';
}

export function findAssignedId(assignments: Assignment[], date: LocalDate): string | null {
  return assignments.find(({ validFrom }) => validFrom <= date)?.id ?? null;
}
