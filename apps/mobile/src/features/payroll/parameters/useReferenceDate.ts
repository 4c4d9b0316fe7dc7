import type { LocalDate } from '@workforce/domain/calendar';
import { FIRST_SUPPORTED_DATE } from '@workforce/domain/payroll/parameters/legalEntries';
import { useToday } from '../../companies/useToday';

/** Today, unless the phone's clock is set to a date before the first parameters. */
export function useReferenceDate(): LocalDate {
  const today = useToday();
  return today > FIRST_SUPPORTED_DATE ? today : FIRST_SUPPORTED_DATE;
}
