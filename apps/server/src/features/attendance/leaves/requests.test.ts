import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee, terminateEmployee } from '../../../../test/factories/employees';
import {
  adjustVacation,
  createApprovedLeave,
  createLeave,
  sendLeave,
} from '../../../../test/factories/leaves';
import { createPlant } from '../../../../test/factories/plants';
import { createProject } from '../../../../test/factories/projects';

/** Monday to Wednesday. */
const period = { type: 'paid', startDate: '2027-01-18', endDate: '2027-01-20' };

describe('POST /leaves', () => {
  it("saves an employee's own request with their name", async () => {
    const { employee, client } = await createAttendanceFixture();

    const response = await sendLeave(client, employee, { ...period, note: 'Boda' });

    expect(response).toMatchObject({
      status: 201,
      body: {
        status: 'requested',
        countedDates: ['2027-01-18', '2027-01-19', '2027-01-20'],
        note: 'Boda',
        requestedByName: employee.name,
        decidedByName: null,
      },
    });
  });

  it('lets attendance: write request for an employee', async () => {
    const { company, employee } = await createAttendanceFixture();
    const supervisor = await createMember(
      company,
      { attendance: 'write' },
      { displayName: 'Raúl' },
    );

    const leave = await getBody(sendLeave(supervisor, employee, period));

    expect(leave).toMatchObject({ status: 'requested', requestedByName: 'Raúl' });
  });

  it('records and approves in one step', async () => {
    const { company, employee } = await createAttendanceFixture();

    const leave = await createApprovedLeave(company, { employee, ...period });

    expect(leave).toMatchObject({ status: 'approved', decidedByName: 'Olivia Dueñas' });
  });

  it('saves one leave for concurrent repeats of an id', async () => {
    const { employee, client, listItems } = await createAttendanceFixture();
    const fields = { ...period, id: randomUUID() };

    const responses = await Promise.all([1, 2, 3].map(() => sendLeave(client, employee, fields)));

    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
    expect(await listItems('/leaves')).toHaveLength(1);
  });

  it.each([
    [{ endDate: '2027-01-17' }, 'endDate', 'LEAVE_END_BEFORE_START'],
    [{ endDate: '2028-01-19' }, 'endDate', 'LEAVE_TOO_LONG'],
    [{ startDate: '2027-02-30' }, 'startDate', 'INVALID_VALUE'],
    [{ type: 'sick', certificateFolio: ' ' }, 'certificateFolio', 'REQUIRED'],
    [{ type: 'sick', sickLeaveKind: null }, 'sickLeaveKind', 'REQUIRED'],
    [{ employeeId: randomUUID() }, 'employeeId', 'NOT_FOUND'],
  ])('returns 422 for %j', async (fields, field, code) => {
    const { company, employee } = await createAttendanceFixture();

    const response = await sendLeave(company.owner, employee, { ...period, ...fields });

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });

  it('names the leave that a request overlaps', async () => {
    const { company, employee, client } = await createAttendanceFixture();
    const { id } = await createLeave(company, { employee, ...period });

    const response = await sendLeave(client, employee, { type: 'unpaid', startDate: '2027-01-20' });

    expect(response.body).toMatchObject({ code: 'LEAVE_OVERLAP', parameters: { id, ...period } });
  });

  it('saves one of two concurrent overlapping requests', async () => {
    const { employee, client } = await createAttendanceFixture();

    const responses = await Promise.all([1, 2].map(() => sendLeave(client, employee, period)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('accepts the dates of a rejected request', async () => {
    const { company, employee, client } = await createAttendanceFixture();
    const { id } = await createLeave(company, { employee, ...period });
    await getBody(company.owner.post(`/leaves/${id}/reject`, { reason: 'Inventario' }));

    expect((await sendLeave(client, employee, period)).status).toBe(201);
  });

  it('returns 409 before the hire date', async () => {
    const { employee, client } = await createAttendanceFixture();

    const response = await sendLeave(client, employee, { ...period, startDate: '2026-05-31' });

    expect(response.body).toMatchObject({
      code: 'LEAVE_BEFORE_HIRE',
      parameters: { date: '2026-06-01' },
    });
  });

  it('returns 409 after the termination date', async () => {
    const { company, employee, client } = await createAttendanceFixture();
    await terminateEmployee(company, employee, '2027-01-19');

    expect((await sendLeave(client, employee, period)).body.code).toBe('LEAVE_AFTER_TERMINATION');
  });

  it('returns 409 when every day is a rest day of a scheduled week', async () => {
    const { employee, client, addShift } = await createAttendanceFixture();
    await addShift({ date: '2027-01-21' });

    const response = await sendLeave(client, employee, period);

    expect(response.body.code).toBe('LEAVE_WITHOUT_WORKING_DAYS');
  });
});

describe('GET /leaves/preview', () => {
  it('gives the counted dates and the balance after them', async () => {
    const { company, employee, client } = await createAttendanceFixture();
    await adjustVacation(company, employee, 10);
    const query = new URLSearchParams({ ...period, type: 'vacation', employeeId: employee.id });

    expect(await getBody(client.get(`/leaves/preview?${query}`))).toEqual({
      countedDates: ['2027-01-18', '2027-01-19', '2027-01-20'],
      isEstimated: true,
      balance: { remainingDays: 10 - 3, shortfall: null },
    });
  });
});

describe('GET /leaves', () => {
  it('selects who is out on a date', async () => {
    const { company, employee, listItems } = await createAttendanceFixture();
    const current = await createApprovedLeave(company, { employee, ...period });
    await createApprovedLeave(company, { employee, type: 'paid', startDate: '2027-01-21' });
    await createLeave(company, { employee: await createEmployee(company), ...period });

    const items = await listItems(
      '/leaves?status=approved&startDate=2027-01-19&endDate=2027-01-19',
    );

    expect(items.map(({ id }) => id)).toEqual([current.id]);
  });

  it.each(['search', 'plantId'])('filters by %s', async (filter) => {
    const { company, employee, listItems } = await createAttendanceFixture();
    const plant = await createPlant(company, { name: 'Apodaca' });
    const project = await createProject(company, { plant });
    const other = await createEmployee(company, { name: 'Iván Núñez', projectId: project.id });
    await createLeave(company, { employee, ...period });
    await createLeave(company, { employee: other, ...period });

    const items = await listItems(`/leaves?${filter}=${filter === 'search' ? 'nunez' : plant.id}`);

    expect(items.map(({ employeeName }) => employeeName)).toEqual(['Iván Núñez']);
  });
});
