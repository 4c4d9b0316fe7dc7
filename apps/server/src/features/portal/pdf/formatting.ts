import type { LocalDate } from '@workforce/domain/calendar';

const LOCALE = 'es-MX';

const moneyFormat = new Intl.NumberFormat(LOCALE, { style: 'currency', currency: 'MXN' });
const dayCountFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 4 });
const dateFormat = new Intl.DateTimeFormat(LOCALE, {
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  timeZone: 'UTC',
});

export function formatMoney(amount: string): string {
  return moneyFormat.format(Number(amount));
}

export function formatDayCount(dayCount: string): string {
  return dayCountFormat.format(Number(dayCount));
}

export function formatDate(date: LocalDate): string {
  return dateFormat.format(new Date(date));
}
