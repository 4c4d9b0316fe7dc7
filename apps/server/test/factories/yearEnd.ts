import { getBody } from '../client';
import { fetchLines, sendPeriodAction } from './payroll';
import { createEmployer, importOpening } from './payrollEntries';

/** The aguinaldo of 2026, paid on 15 December. */
export function sendAguinaldoRun(client, fields = {}) {
  return client.post('/aguinaldo-runs', { year: 2026, paymentDate: '2026-12-15', ...fields });
}

/** 10,000.00 of the PTU of 2026, paid on 20 January 2027. */
export function sendPtuRun(client, fields = {}) {
  const defaults = { year: 2026, paymentDate: '2027-01-20', amount: '10000.00' };
  return client.post('/ptu-runs', { ...defaults, ...fields });
}

export function createAguinaldoRun(company, fields = {}) {
  return getBody(sendAguinaldoRun(company.owner, fields));
}

export function createPtuRun(company, fields = {}) {
  return getBody(sendPtuRun(company.owner, fields));
}

export function approveRun(company, period) {
  return getBody(sendPeriodAction(company.owner, period, 'approve'));
}

/** By employee name. */
export async function fetchGrossAmounts(company, period) {
  const lines = await fetchLines(company, period);
  return Object.fromEntries(lines.map(({ employeeName, gross }) => [employeeName, gross]));
}

export function savePtuSettings(company, employee, settings, year = 2026) {
  return getBody(company.owner.put(`/ptu/${year}/participants/${employee.id}`, settings));
}

export async function fetchPtuParticipants(client, year = 2026) {
  return (await getBody(client.get(`/ptu/${year}/participants`))).items;
}

export function fetchAnnualIsr(company, employee) {
  return getBody(company.owner.get(`/annual-isr/2026/employees/${employee.id}`));
}

/** `action` is `apply` or `undo`. */
export function sendAnnualIsrAction(client, action, body = {}) {
  return client.post(`/annual-isr/2026/${action}`, body);
}

/**
 * An employee whose opening figures cover all of 2026, with a taxable income of 200,000.
 * That has a tax of 16069.64 + (200000 − 175735.67) × 17.92% = 20,417.81.
 */
export async function createOpenedYear(cells = {}) {
  const employer = await createEmployer({ hireDate: '2020-01-01', dailyWage: '550.00' });
  const defaults = { asOf: '2026-12-31', yearTaxable: '200000', yearIsr: '20000' };
  await importOpening(employer.company, { ...defaults, ...cells });
  return employer;
}
