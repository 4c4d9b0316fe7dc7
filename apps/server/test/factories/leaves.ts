import { getBody } from '../client';

/** `startDate` is required. The leave is a vacation of one day unless `fields` says otherwise. */
export function sendLeave(client, employee, fields) {
  const certificate = { sickLeaveKind: 'illness', certificateFolio: 'VZ482913' };
  return client.post('/leaves', {
    employeeId: employee.id,
    type: 'vacation',
    endDate: fields.startDate,
    ...(fields.type === 'sick' && certificate),
    ...fields,
  });
}

/** `action` is `approve`, `reject`, `cancel` or `shorten`. */
export function sendLeaveAction(client, leave, action, body = {}) {
  return client.post(`/leaves/${leave.id}/${action}`, body);
}

export function adjustVacation(company, employee, dayCount) {
  return getBody(
    company.owner.post(`/employees/${employee.id}/vacation-adjustments`, {
      dayCount,
      reason: 'Saldo inicial',
    }),
  );
}

/** If the balance does not cover a vacation, it first adds the missing days. */
export async function createLeave(company, { employee, ...fields }) {
  const { body } = await sendLeave(company.owner, employee, fields);
  if (body.id) return body;

  if (body.code === 'INSUFFICIENT_VACATION_DAYS') {
    const { requestedDays, availableDays } = body.parameters;
    await adjustVacation(company, employee, requestedDays - availableDays);
  }
  return getBody(sendLeave(company.owner, employee, fields));
}

export function createApprovedLeave(company, fields) {
  return createLeave(company, { ...fields, isApproved: true });
}

export function fetchLeave(company, leave) {
  return getBody(company.owner.get(`/leaves/${leave.id}`));
}

export function fetchVacationBalance(company, employee) {
  return getBody(company.owner.get(`/employees/${employee.id}/vacation-balance`));
}
