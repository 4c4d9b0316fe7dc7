import { addDays, getLocalDate, type LocalDate } from '../../calendar';

/** STPS provisions on the electronic time record (DOF 2026-12-16), sixth provision. */
export const CORRECTION_DAY_COUNT = 15;

/**
 * The last date on which the employee may ask to correct `date`. The period runs from when the
 * record was made, so the latest of `recordedInstants` extends it.
 */
export function getCorrectionDeadline(
  date: LocalDate,
  recordedInstants: string[],
  timeZone: string,
): LocalDate {
  const lastRecordDate = recordedInstants
    .map((instant) => getLocalDate(new Date(instant), timeZone))
    .reduce((latest, recordDate) => (recordDate > latest ? recordDate : latest), date);
  return addDays(lastRecordDate, CORRECTION_DAY_COUNT);
}
