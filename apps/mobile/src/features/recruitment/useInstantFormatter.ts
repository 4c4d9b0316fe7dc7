import { getLocalDate } from '@workforce/domain/calendar';
import { useFormatter } from '../../i18n/useFormatter';

/** Both use the wall clock of `timeZone`, and not the phone's. */
interface InstantFormatter {
  /** `Jan 15, 2027` */
  formatLocalDate(instant: string, timeZone: string): string;
  /** `Jan 15, 2027, 06:05` */
  formatLocalDateTime(instant: string, timeZone: string): string;
}

export function useInstantFormatter(): InstantFormatter {
  const { formatDate, formatTime } = useFormatter();

  function formatLocalDate(instant: string, timeZone: string): string {
    return formatDate(getLocalDate(new Date(instant), timeZone));
  }

  return {
    formatLocalDate,
    formatLocalDateTime: (instant, timeZone) =>
      `${formatLocalDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`,
  };
}
