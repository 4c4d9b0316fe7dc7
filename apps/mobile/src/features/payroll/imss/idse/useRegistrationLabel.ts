import { getRegistrationName } from '../../registrations/getRegistrationName';
import { useRegistrations } from '../../registrations/queries';

/** Undefined while it loads, and in a company with one registration, where it says nothing. */
export function useRegistrationLabel(registrationId: string): string | undefined {
  const registrations = useRegistrations().data ?? [];
  const registration = registrations.find(({ id }) => id === registrationId);
  return registration && registrations.length > 1 ? getRegistrationName(registration) : undefined;
}
