import { getLocalDate, getLocalTime, type LocalDate } from '@workforce/domain/calendar';
import { localesByLanguage, type Language } from '@workforce/domain/language';
import { useTranslation } from 'react-i18next';

export interface Formatter {
  /** `$6,000.00`, from the API's `6000.00`. In a currency other than MXN, `USD 6,000.00`. */
  formatMoney(amount: string, currency?: string): string;
  /** `6,000.00` */
  formatAmount(amount: string): string;
  formatNumber(value: number | string): string;
  /** `Jan 15, 2027` */
  formatDate(date: LocalDate): string;
  /** `Jan 15` */
  formatDay(date: LocalDate): string;
  /** `January 2027` */
  formatMonth(date: LocalDate): string;
  /** `Fri, Jan 15` */
  formatWeekdayDate(date: LocalDate): string;
  /** `Jan 1 – Jan 15, 2027`, or one date for a single day. */
  formatDateRange(start: LocalDate, end: LocalDate): string;
  /** `06:05`, on the wall clock of `timeZone` and not the phone's. */
  formatTime(instant: string, timeZone: string): string;
  /** `Jan 15, 2027, 06:05`, in `timeZone`. */
  formatDateTime(instant: string, timeZone: string): string;
}

// In both languages, because `en-US` writes pesos as `MX$`.
const moneyFormat = new Intl.NumberFormat('es-MX', { style: 'currency', currency: 'MXN' });
const amountFormat = new Intl.NumberFormat('es-MX', { minimumFractionDigits: 2 });

function formatAmount(amount: string): string {
  return amountFormat.format(Number(amount));
}

function formatMoney(amount: string, currency = 'MXN'): string {
  if (currency === 'MXN') return moneyFormat.format(Number(amount));
  const sign = amount.startsWith('-') ? '-' : '';
  return `${sign}${currency}\u00a0${formatAmount(amount.slice(sign.length))}`;
}

function createFormatter(locale: string): Formatter {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const dayOptions = { day: 'numeric', month: 'short', timeZone: 'UTC' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dateFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, weekday: 'short' });
  const monthFormat = new Intl.DateTimeFormat(locale, {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });

  return {
    formatMoney,
    formatAmount,
    formatNumber: (value) => numberFormat.format(Number(value)),
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatDay: (date) => dayFormat.format(new Date(date)),
    formatMonth: (date) => monthFormat.format(new Date(date)),
    formatWeekdayDate: (date) => weekdayFormat.format(new Date(date)),
    formatDateRange: (start, end) =>
      start === end
        ? dateFormat.format(new Date(end))
        : `${dayFormat.format(new Date(start))} – ${dateFormat.format(new Date(end))}`,
    formatTime: (instant, timeZone) => getLocalTime(new Date(instant), timeZone),
    formatDateTime(instant, timeZone) {
      const date = getLocalDate(new Date(instant), timeZone);
      return `${dateFormat.format(new Date(date))}, ${getLocalTime(new Date(instant), timeZone)}`;
    },
  };
}

const formatters: Record<Language, Formatter> = {
  es: createFormatter(localesByLanguage.es),
  en: createFormatter(localesByLanguage.en),
};

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormatter(): Formatter {
  return formatters[useLanguage()];
}
