import type { LocalDate } from '../../calendar';
import type { EarningConcept } from '../items/concepts';
import { findAssignedId, type LineInput } from './lineInput';

export interface RegistrationRates {
  validFrom: LocalDate;
  workRiskPercent: string;
  stateTaxPercent: string;
}

/** An employer registration with IMSS. */
export interface Registration {
  id: string;
  isMain: boolean;
  number: string;
  /** Latest first. The earliest also applies before its date. */
  rates: RegistrationRates[];
  /** The earnings that its state leaves out of the payroll tax. */
  untaxedConcepts: EarningConcept[];
}

export function getRegistration(
  registrations: Registration[],
  input: Pick<LineInput, 'registrations'>,
  date: LocalDate,
): Registration {
  const assignedId = findAssignedId(input.registrations, date);
  const registration = registrations.find(({ id, isMain }) =>
    assignedId === null ? isMain : id === assignedId,
  );
  if (!registration) throw new RangeError(`registrations has no id ${assignedId} on ${date}`);
  return registration;
}

/** Undefined until the company has entered the registration's rates. */
export function findRates({ rates }: Registration, date: LocalDate): RegistrationRates | undefined {
  return rates.find(({ validFrom }) => validFrom <= date) ?? rates.at(-1);
}
