import { getMonthStart, type Month } from '@workforce/domain/compliance/months';
import { useFormatter } from '../../i18n/useFormatter';

/** For a title. Spanish writes a month in lower case elsewhere. */
export function useMonthName(month: Month): string {
  const name = useFormatter().formatMonth(getMonthStart(month));
  return name.charAt(0).toUpperCase() + name.slice(1);
}
