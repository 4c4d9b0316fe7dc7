import { parseLocalDate, serializeLocalDate, type LocalDate } from '../../calendar';

/** When the current table of LFT art. 76 took effect. */
const REFORM_DATE = '2023-01-01';

/** The year of service in progress on `date`: 1 until the first anniversary. */
export function getServiceYear(hireDate: LocalDate, date: LocalDate): number {
  const hasReachedAnniversary = date.slice(5) >= hireDate.slice(5);
  return Number(date.slice(0, 4)) - Number(hireDate.slice(0, 4)) + Number(hasReachedAnniversary);
}

/** The day after `serviceYear` ends. That of February 29 is March 1 in a common year. */
export function getAnniversary(hireDate: LocalDate, serviceYear: number): LocalDate {
  const hired = parseLocalDate(hireDate);
  const monthStart = hired.startOf('month').plus({ years: serviceYear });
  return serializeLocalDate(monthStart.plus({ days: hired.day - 1 }));
}

/** LFT art. 76: 12 days, 2 more each year up to 20, and then 2 more every 5 years. */
export function getVacationDays(serviceYear: number): number {
  return serviceYear <= 5 ? 10 + 2 * serviceYear : 20 + 2 * Math.ceil((serviceYear - 5) / 5);
}

/** 6 days, 2 more each year up to 12, and then 2 more every 5 years. */
function getVacationDaysBeforeReform(serviceYear: number): number {
  return serviceYear <= 4 ? 4 + 2 * serviceYear : 12 + 2 * Math.floor(serviceYear / 5);
}

export interface Entitlement {
  serviceYear: number;
  anniversary: LocalDate;
  earnedDays: number;
}

/** What completing `serviceYear` earns, by the table in force on its anniversary. */
export function getEntitlement(hireDate: LocalDate, serviceYear: number): Entitlement {
  const anniversary = getAnniversary(hireDate, serviceYear);
  const earnedDays =
    anniversary < REFORM_DATE
      ? getVacationDaysBeforeReform(serviceYear)
      : getVacationDays(serviceYear);
  return { serviceYear, anniversary, earnedDays };
}

/** Of the anniversaries through `date`, oldest first. */
export function listEntitlements(hireDate: LocalDate, date: LocalDate): Entitlement[] {
  const completedYearCount = Math.max(0, getServiceYear(hireDate, date) - 1);
  return Array.from({ length: completedYearCount }, (_, index) =>
    getEntitlement(hireDate, index + 1),
  );
}
