import { getLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { useCurrentTime } from '../../device/useCurrentTime';
import { useCompany } from './companyContext';

/** In the company's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(useCurrentTime(), useCompany().timeZone);
}
