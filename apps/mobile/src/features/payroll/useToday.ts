import { getLocalDate, type LocalDate } from '@workforce/domain/calendar';
import { useCompany } from '../companies/companyContext';

/** The date in the selected company's time zone. */
export function useToday(): LocalDate {
  return getLocalDate(new Date(), useCompany().timeZone);
}
