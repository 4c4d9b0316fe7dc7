import { getBody } from '../client';
import { createMember } from './companies';

/** Identifiers with valid check digits. CURP and NSS are unique, so they fit one employee a company. */
export const validIdentifiers = {
  curp: 'HEGG560427MVZRRL04',
  rfc: 'GODE561231GR8',
  nss: '12345678903',
  clabe: '032180000118359719',
};

export function createEmployee(company, fields = {}) {
  return getBody(
    company.owner.post('/employees', {
      name: 'Sofía Treviño Salazar',
      dailyWage: '400.00',
      hireDate: '2026-06-01',
      ...fields,
    }),
  );
}

/** An employee, and the client of an account that is linked to them and has no level. */
export async function createLinkedEmployee(company, fields = {}) {
  const employee = await createEmployee(company, fields);
  const client = await createMember(
    company,
    {},
    { employeeId: employee.id, displayName: employee.name },
  );
  return { employee, client };
}

export function setWage(company, employee, { validFrom, dailyWage }) {
  return getBody(company.owner.put(`/employees/${employee.id}/wages/${validFrom}`, { dailyWage }));
}

/** `date` is required. */
export function sendTermination(client, employee, fields) {
  return client.post(`/employees/${employee.id}/terminate`, { cause: 'resignation', ...fields });
}

export function terminateEmployee(company, employee, date) {
  return getBody(sendTermination(company.owner, employee, { date }));
}

export function rehireEmployee(company, employee, fields) {
  return getBody(company.owner.post(`/employees/${employee.id}/rehire`, fields));
}

export function fetchEmployee(company, employee) {
  return getBody(company.owner.get(`/employees/${employee.id}`));
}
