import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import { downloadFile, sampleFiles, uploadFile } from '../../../../test/factories/files';
import {
  adjustVacation,
  createLeave,
  sendLeave,
  sendLeaveAction,
} from '../../../../test/factories/leaves';
import { queryAsUser } from '../../../../test/sql';

const period = { type: 'sick', startDate: '2027-01-11', endDate: '2027-01-13' };

async function setUpSickLeave(fields = {}) {
  const fixture = await createAttendanceFixture();
  const { company, employee } = fixture;
  const leave = await createLeave(company, { employee, ...period, ...fields });
  async function createCoworker(accessLevels = {}) {
    const coworker = await createEmployee(company);
    return {
      coworker,
      client: await createMember(company, accessLevels, { employeeId: coworker.id }),
    };
  }
  return { ...fixture, leave, path: `/leaves/${leave.id}`, createCoworker };
}

describe('the certificate', () => {
  it('is missing until it is uploaded', async () => {
    const { client, path } = await setUpSickLeave();

    expect((await client.get(`${path}/download-url`)).body.code).toBe('FILE_MISSING');
  });

  it('can be attached by the employee after the approval', async () => {
    const { client, path } = await setUpSickLeave({ isApproved: true });

    await getBody(uploadFile(client, path, sampleFiles.jpg));

    expect(await downloadFile(client, path)).toEqual(sampleFiles.jpg);
  });

  it('cannot be replaced by the employee after the approval', async () => {
    const { company, client, leave, path } = await setUpSickLeave();
    await getBody(uploadFile(client, path));
    await getBody(sendLeaveAction(company.owner, leave, 'approve'));

    expect((await client.get(`${path}/upload-url`)).status).toBe(403);
  });

  it('belongs only to sick leave', async () => {
    const { client, path } = await setUpSickLeave({ type: 'paid' });

    expect((await client.get(`${path}/upload-url`)).status).toBe(403);
  });

  it.each([
    [{ attendance: 'read' }, 200],
    [{ payroll: 'read' }, 200],
    [{ employees: 'approve' }, 404],
    [{}, 404],
  ])('gives a coworker with %j the status %i', async (accessLevels, expectedStatus) => {
    const { client: employeeClient, path, createCoworker } = await setUpSickLeave();
    await getBody(uploadFile(employeeClient, path));
    const { client } = await createCoworker(accessLevels);

    expect((await client.get(`${path}/download-url`)).status).toBe(expectedStatus);
  });
});

describe('the routes', () => {
  it('list no leave of others to an employee', async () => {
    const { createCoworker, listItems } = await setUpSickLeave();
    const { client } = await createCoworker();

    expect(await listItems('/leaves')).toHaveLength(1);
    expect((await getBody(client.get('/leaves'))).items).toEqual([]);
  });

  it("hide another's balance from an employee who reads the directory", async () => {
    const { employee, createCoworker } = await setUpSickLeave();
    const { client } = await createCoworker({ projects: 'read' });

    expect((await client.get(`/employees/${employee.id}/vacation-balance`)).status).toBe(404);
  });

  it('return 403 to an employee who requests for another', async () => {
    const { employee, createCoworker } = await setUpSickLeave();
    const { client } = await createCoworker({ attendance: 'read' });

    const response = await sendLeave(client, employee, { type: 'paid', startDate: '2027-01-18' });

    expect(response.status).toBe(403);
  });

  it("return 403 to an employee who cancels another's request", async () => {
    const { leave, createCoworker } = await setUpSickLeave();
    const { client } = await createCoworker({ attendance: 'read' });

    expect((await sendLeaveAction(client, leave, 'cancel', { reason: 'No' })).status).toBe(403);
  });

  it('return 403 for isApproved with attendance: write', async () => {
    const { company, employee } = await createAttendanceFixture();
    const client = await createMember(company, { attendance: 'write' });

    expect((await sendLeave(client, employee, { ...period, isApproved: true })).status).toBe(403);
  });

  it.each(['approve', 'reject', 'shorten'])('need attendance: approve to %s', async (action) => {
    const { company, leave } = await setUpSickLeave();
    const client = await createMember(company, { attendance: 'write' });

    expect((await sendLeaveAction(client, leave, action)).status).toBe(403);
  });

  it('keep an approver from approving their own request', async () => {
    const { createCoworker } = await setUpSickLeave();
    const { coworker, client } = await createCoworker({ attendance: 'approve' });

    const response = await sendLeave(client, coworker, { ...period, isApproved: true });

    expect(response.body.code).toBe('OWN_RECORD');
  });

  it('keep an approver from adjusting their own balance', async () => {
    const { createCoworker } = await setUpSickLeave();
    const { coworker, client } = await createCoworker({ attendance: 'approve' });
    const path = `/employees/${coworker.id}/vacation-adjustments`;

    expect((await client.post(path, { dayCount: 5, reason: 'Bono' })).body.code).toBe('OWN_RECORD');
  });

  it("return 404 for another company's leave", async () => {
    const { leave } = await setUpSickLeave();
    const { owner } = await createTestCompany();

    expect((await sendLeaveAction(owner, leave, 'approve')).status).toBe(404);
  });
});

describe('the database', () => {
  it.each(['leaves', 'vacation_adjustments'])('hides %s from another company', async (table) => {
    const { company, employee } = await setUpSickLeave();
    await adjustVacation(company, employee, 3);
    const { owner } = await createTestCompany();

    expect(await queryAsUser(company.owner, `select id from ${table}`)).toHaveLength(1);
    expect(await queryAsUser(owner, `select id from ${table}`)).toEqual([]);
  });

  it("rejects an employee's approval of their own leave", async () => {
    const { client } = await setUpSickLeave();

    await expect(queryAsUser(client, "update leaves set status = 'approved'")).rejects.toThrow(
      'needs attendance: approve',
    );
  });

  it("rejects an employee's adjustment", async () => {
    const { company, employee, client } = await setUpSickLeave();
    const statement = `
      insert into vacation_adjustments (company_id, employee_id, date, day_count, reason)
      values ($1, $2, '2027-01-12', 5, 'Bono')`;

    await expect(queryAsUser(client, statement, [company.id, employee.id])).rejects.toThrow(
      'row-level security',
    );
  });

  it('gives no work days per week to another company', async () => {
    const { company, employee } = await setUpSickLeave();
    const { owner } = await createTestCompany();
    const statement = 'select get_work_days_per_week($1, $2) as day_count';

    expect(await queryAsUser(owner, statement, [company.id, employee.id])).toEqual([
      { dayCount: null },
    ]);
  });
});
