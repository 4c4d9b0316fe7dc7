import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createEmployee, terminateEmployee } from '../../../../test/factories/employees';
import {
  adjustVacation,
  createApprovedLeave,
  createLeave,
  fetchLeave,
  fetchVacationBalance,
  sendLeaveAction,
} from '../../../../test/factories/leaves';

/** Monday to Wednesday. */
const period = { startDate: '2027-01-18', endDate: '2027-01-20' };

async function setUpLeave(fields = {}) {
  const fixture = await createAttendanceFixture();
  const { company, employee } = fixture;
  return { ...fixture, leave: await createLeave(company, { employee, ...period, ...fields }) };
}

describe('approve', () => {
  it('saves who approved and when', async () => {
    const { company, leave } = await setUpLeave();

    expect(await getBody(sendLeaveAction(company.owner, leave, 'approve'))).toMatchObject({
      status: 'approved',
      decidedByName: 'Olivia Dueñas',
      decidedAt: '2027-01-12T18:00:00.000Z',
    });
  });

  it('returns 409 for a cancelled request', async () => {
    const { company, client, leave } = await setUpLeave();
    await getBody(sendLeaveAction(client, leave, 'cancel'));

    const response = await sendLeaveAction(company.owner, leave, 'approve');

    expect(response.body.code).toBe('INVALID_TRANSITION');
  });

  it('lets only one of two concurrent approvals use the same days', async () => {
    const { company, employee, leave } = await setUpLeave();
    const other = await createLeave(company, {
      employee,
      startDate: '2027-01-25',
      endDate: '2027-01-27',
    });
    await adjustVacation(company, employee, -2);

    const responses = await Promise.all(
      [leave, other].map((item) => sendLeaveAction(company.owner, item, 'approve')),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await fetchVacationBalance(company, employee)).availableDays).toBe(6 - 2 - 3);
  });
});

describe('approve many', () => {
  async function setUpTwoLeaves() {
    const { company, leave, listItems } = await setUpLeave();
    const employee = await createEmployee(company, { name: 'Iván Núñez' });
    const ids = [leave.id, (await createLeave(company, { employee, ...period })).id];
    const approveIds = (leaveIds) => company.owner.post('/leaves/approve', { ids: leaveIds });
    return { company, employee, ids, approveIds, listItems };
  }

  it('approves each leave once', async () => {
    const { ids, approveIds, listItems } = await setUpTwoLeaves();

    expect((await approveIds([...ids, ids[0]])).body).toEqual({ approvedCount: 2 });
    expect(await listItems('/leaves?status=approved')).toHaveLength(2);
  });

  it('approves none, and names the employee, when one balance is short', async () => {
    const { company, employee, ids, approveIds, listItems } = await setUpTwoLeaves();
    await adjustVacation(company, employee, -1);

    expect((await approveIds(ids)).body).toMatchObject({
      code: 'INSUFFICIENT_VACATION_DAYS',
      parameters: { employeeName: 'Iván Núñez', requestedDays: 3, availableDays: 2 },
    });
    expect(await listItems('/leaves?status=approved')).toEqual([]);
  });

  it('returns 404 for an unknown id', async () => {
    const { ids, approveIds } = await setUpTwoLeaves();

    expect((await approveIds([...ids, randomUUID()])).status).toBe(404);
  });

  it('returns 422 for more than 200 ids', async () => {
    const { approveIds } = await setUpTwoLeaves();

    const response = await approveIds(Array.from({ length: 201 }, () => randomUUID()));

    expect(response.body.errors.ids.code).toBe('TOO_MANY');
  });
});

describe('reject', () => {
  it('shows the reason to the employee', async () => {
    const { company, client, leave } = await setUpLeave();

    await getBody(sendLeaveAction(company.owner, leave, 'reject', { reason: 'Inventario' }));

    expect(await getBody(client.get(`/leaves/${leave.id}`))).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Inventario',
    });
  });

  it('returns 422 without a reason', async () => {
    const { company, leave } = await setUpLeave();

    expect((await sendLeaveAction(company.owner, leave, 'reject')).status).toBe(422);
  });
});

describe('cancel', () => {
  it('returns 403 to the employee once the leave is approved', async () => {
    const { client, leave } = await setUpLeave({ isApproved: true });

    expect((await sendLeaveAction(client, leave, 'cancel', { reason: 'Ya no' })).status).toBe(403);
  });

  it("needs an approver's reason", async () => {
    const { company, leave } = await setUpLeave({ isApproved: true });

    const response = await sendLeaveAction(company.owner, leave, 'cancel');

    expect(response.body.errors.reason.code).toBe('REQUIRED');
  });

  it('returns the days to the balance', async () => {
    const { company, employee, leave } = await setUpLeave({ isApproved: true });

    await getBody(sendLeaveAction(company.owner, leave, 'cancel', { reason: 'Cambio de planes' }));

    expect((await fetchVacationBalance(company, employee)).availableDays).toBe(3);
  });
});

describe('shorten', () => {
  const shortening = { endDate: '2027-01-18', reason: 'Regresó antes' };

  it('keeps the days through the new end, and the original end', async () => {
    const { company, leave } = await setUpLeave({ isApproved: true });

    expect((await sendLeaveAction(company.owner, leave, 'shorten', shortening)).body).toMatchObject(
      {
        endDate: '2027-01-18',
        originalEndDate: '2027-01-20',
        countedDates: ['2027-01-18'],
        shortenedByName: 'Olivia Dueñas',
      },
    );
  });

  it.each(['2027-01-17', '2027-01-20'])('returns 422 for the end %s', async (endDate) => {
    const { company, leave } = await setUpLeave({ isApproved: true });

    const { body } = await sendLeaveAction(company.owner, leave, 'shorten', {
      ...shortening,
      endDate,
    });

    expect(body.errors.endDate.code).toBe('LEAVE_END_NOT_EARLIER');
  });

  it('returns 409 for a request', async () => {
    const { company, leave } = await setUpLeave();

    const response = await sendLeaveAction(company.owner, leave, 'shorten', shortening);

    expect(response.body.code).toBe('LEAVE_NOT_APPROVED');
  });
});

describe('a termination', () => {
  it.each([false, true])('cancels a later leave, with isApproved %s', async (isApproved) => {
    const { company, employee, leave } = await setUpLeave({ isApproved });

    await terminateEmployee(company, employee, '2027-01-15');

    expect(await fetchLeave(company, leave)).toMatchObject({
      status: 'cancelled',
      cancelledByName: null,
    });
  });

  it('ends a leave that continues past it', async () => {
    const { company, employee } = await createAttendanceFixture();
    const leave = await createApprovedLeave(company, { employee, ...period });

    await terminateEmployee(company, employee, '2027-01-19');

    expect(await fetchLeave(company, leave)).toMatchObject({
      status: 'approved',
      endDate: '2027-01-19',
      countedDates: ['2027-01-18', '2027-01-19'],
    });
  });
});
