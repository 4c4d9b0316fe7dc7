import { addDays, listDates } from '../../calendar';
import type { Page, PageQuery } from '../../pagination';
import { getMonthEnd, getMonthStart, type Month } from '../months';
import { isBusinessDay } from './businessDays';
import { listObligations, listUnfiledObligations, type TaxCalendar } from './obligations';
import type { CalendarMonth, Obligation, UpcomingObligations } from './schemas';
import { findIsnDueDay } from './settings';

const PREVIEW_COUNT = 3;
/** Long enough to hold the next of each annual obligation. */
const UPCOMING_DAY_COUNT = 370;

export function getCalendarMonth(calendar: TaxCalendar, month: Month): CalendarMonth {
  const range = { start: getMonthStart(month), end: getMonthEnd(month) };
  return {
    obligations: listObligations(calendar, range),
    nonBusinessDays: listDates(range.start, range.end).filter(
      (date) => !isBusinessDay(date, calendar.taxpayer.addedHolidays),
    ),
  };
}

/** `pending` has the next few, and all others that are due on the same days. */
export function getUpcomingObligations(calendar: TaxCalendar): UpcomingObligations {
  const { taxpayer, today } = calendar;
  const obligations = listUnfiledObligations(calendar, addDays(today, UPCOMING_DAY_COUNT));
  const overdue = obligations.filter(({ status }) => status === 'overdue');
  const pending = obligations.filter(({ status }) => status === 'pending');
  const nextDueDates = pending.slice(0, PREVIEW_COUNT).map(({ dueDate }) => dueDate);
  return {
    overdue: overdue.slice(0, PREVIEW_COUNT),
    overdueCount: overdue.length,
    pending: pending.filter(({ dueDate }) => nextDueDates.includes(dueDate)),
    isIsnDueDayAssumed: findIsnDueDay(taxpayer) === null && !taxpayer.disabledKinds.includes('isn'),
  };
}

function formatCursor({ dueDate, id }: Obligation): string {
  return `${dueDate}/${id}`;
}

/** The oldest first. */
export function listOverdueObligations(
  calendar: TaxCalendar,
  { limit, cursor = '' }: PageQuery,
): Page<Obligation> {
  const remaining = listUnfiledObligations(calendar, addDays(calendar.today, -1))
    .filter((obligation) => formatCursor(obligation) >= cursor)
    .sort((left, right) => (formatCursor(left) < formatCursor(right) ? -1 : 1));
  const next = remaining[limit];
  return { items: remaining.slice(0, limit), nextCursor: next ? formatCursor(next) : null };
}
