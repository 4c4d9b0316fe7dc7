import { getBody } from '../client';

/** The main registration has the company's id, so `registration` may be the company. */
export function setRates(company, registration, { validFrom = '2026-01-01', ...percents } = {}) {
  return getBody(
    company.owner.put(`/employer-registrations/${registration.id}/rates/${validFrom}`, {
      workRiskPercent: '2.5984',
      stateTaxPercent: '3',
      ...percents,
    }),
  );
}

/** `rates` are the options of `setRates`. Without them, the registration has none. */
export async function createRegistration(company, { rates = undefined, ...fields } = {}) {
  const registration = await getBody(
    company.owner.post('/employer-registrations', {
      number: 'B5510768108',
      name: 'Planta Saltillo',
      guideNumber: '03400',
      ...fields,
    }),
  );
  return rates ? setRates(company, registration, rates) : registration;
}

export function moveToRegistration(company, registration, employees, validFrom) {
  return getBody(
    company.owner.post(`/employer-registrations/${registration.id}/move-employees`, {
      employeeIds: employees.map(({ id }) => id),
      validFrom,
    }),
  );
}
