import { z } from 'zod';
import { addCalendarMonths, parseLocalDate, serializeLocalDate, type LocalDate } from '../calendar';

/** A calendar month as `YYYY-MM`. Two of them compare correctly as strings. */
export type Month = string;

export const monthSchema = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/);

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthStart(month: Month): LocalDate {
  return `${month}-01`;
}

export function getMonthEnd(month: Month): LocalDate {
  return serializeLocalDate(parseLocalDate(month).endOf('month'));
}

export function addMonths(month: Month, monthCount: number): Month {
  return getMonth(addCalendarMonths(month, monthCount));
}
