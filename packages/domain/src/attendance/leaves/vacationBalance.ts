import { addCalendarMonths, type LocalDate } from '../../calendar';
import { clampToEmployment, type Employment } from '../../employees/employment';
import type { VacationBalance, VacationYear } from './balanceSchemas';
import { getEntitlement, listEntitlements, type Entitlement } from './vacationDays';

/** LFT art. 81, from the anniversary. */
const MONTHS_TO_TAKE = 6;
/** LFT art. 516 adds a year in which to claim them. */
const MONTHS_TO_CLAIM = MONTHS_TO_TAKE + 12;

/** What is stored about the vacation of an employee's latest employment. */
export interface VacationRecords extends Employment {
  /** When the employee was entered in the product. */
  openingDate: LocalDate;
  /** The sum of the signed adjustments. */
  adjustedDays: number;
  approvedDates: LocalDate[];
  requestedDates: LocalDate[];
}

/** `requestedDays` fall on or before `date`, when only `availableDays` can be taken. */
export type VacationShortfall = { date: LocalDate; requestedDays: number; availableDays: number };

/** The days of a year that could no longer be claimed on `openingDate` are assumed to be settled. */
function isCounted({ anniversary }: Entitlement, openingDate: LocalDate): boolean {
  return addCalendarMonths(anniversary, MONTHS_TO_CLAIM) >= openingDate;
}

/** Returns the function that gives the days which can be taken on a date. */
function createAvailabilityLookup(
  records: VacationRecords,
  lastDate: LocalDate,
): (date: LocalDate) => number {
  const usedDates = [...records.approvedDates].sort();
  const horizon = [lastDate, ...usedDates].reduce((first, second) =>
    first > second ? first : second,
  );
  const entitlements = listEntitlements(
    records.hireDate,
    clampToEmployment(records, horizon),
  ).filter((entitlement) => isCounted(entitlement, records.openingDate));

  function countCreditedDays(date: LocalDate): number {
    return entitlements
      .filter(({ anniversary }) => anniversary <= date)
      .reduce((total, { earnedDays }) => total + earnedDays, records.adjustedDays);
  }

  // The lowest balance from `date` on, so that a day taken then overdraws no later vacation.
  return (date) =>
    Math.min(
      countCreditedDays(date) - usedDates.filter((usedDate) => usedDate <= date).length,
      ...usedDates.flatMap((usedDate, index) =>
        usedDate > date ? [countCreditedDays(usedDate) - (index + 1)] : [],
      ),
    );
}

/** What can be taken on `date`, after all approved vacation. */
export function countAvailableDays(records: VacationRecords, date: LocalDate): number {
  return createAvailabilityLookup(records, date)(date);
}

/** A new request cannot use the days of those that wait for a decision. */
export function reserveRequestedDates(records: VacationRecords): VacationRecords {
  const approvedDates = [...records.approvedDates, ...records.requestedDates];
  return { ...records, approvedDates, requestedDates: [] };
}

/** The last of `newDates` that the balance does not cover. An anniversary can fall among them. */
export function findShortfall(
  records: VacationRecords,
  newDates: LocalDate[],
): VacationShortfall | undefined {
  const dates = [...newDates].sort();
  const getAvailableDays = createAvailabilityLookup(records, dates.at(-1) ?? records.hireDate);
  return dates
    .map((date, index) => ({
      date,
      requestedDays: index + 1,
      availableDays: Math.max(0, getAvailableDays(date)),
    }))
    .reverse()
    .find(({ requestedDays, availableDays }) => requestedDays > availableDays);
}

/** Newest first. The oldest days are used first, so `availableDays` belong to the newest years. */
function listVacationYears(
  entitlements: Entitlement[],
  openingDate: LocalDate,
  availableDays: number,
): VacationYear[] {
  let unassignedDays = Math.max(0, availableDays);
  return [...entitlements].reverse().map((entitlement) => {
    const { anniversary, earnedDays } = entitlement;
    const remainingDays = isCounted(entitlement, openingDate)
      ? Math.min(earnedDays, unassignedDays)
      : null;
    unassignedDays -= remainingDays ?? 0;
    return {
      ...entitlement,
      remainingDays,
      dueDate: addCalendarMonths(anniversary, MONTHS_TO_TAKE),
      claimDeadline: addCalendarMonths(anniversary, MONTHS_TO_CLAIM),
    };
  });
}

export function calculateVacationBalance(
  records: VacationRecords,
  today: LocalDate,
): VacationBalance {
  const { hireDate, terminationDate, openingDate, adjustedDays, approvedDates } = records;
  const entitlements = listEntitlements(hireDate, clampToEmployment(records, today));
  const next = getEntitlement(hireDate, entitlements.length + 1);
  const availableDays = countAvailableDays(records, today);
  const takenDays = approvedDates.filter((date) => date <= today).length;
  return {
    availableDays,
    requestedDays: records.requestedDates.length,
    takenDays,
    upcomingDays: approvedDates.length - takenDays,
    adjustedDays,
    openingDate,
    nextEntitlement: terminationDate !== null && terminationDate < next.anniversary ? null : next,
    years: listVacationYears(entitlements, openingDate, availableDays),
  };
}
