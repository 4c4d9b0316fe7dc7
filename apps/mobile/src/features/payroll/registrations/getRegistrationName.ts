import type { EmployerRegistration } from '@workforce/domain/payroll/registrations/schemas';

export function getRegistrationName({ name, number }: EmployerRegistration): string {
  return name ?? number;
}
