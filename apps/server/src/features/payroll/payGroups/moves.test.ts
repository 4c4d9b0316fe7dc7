import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createTestCompany } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import {
  createPayGroup,
  fetchMembership,
  moveToPayGroup,
  sendMove,
} from '../../../../test/factories/payGroups';
import {
  createPayroll,
  createPeriod,
  fetchLines,
  sendPeriodAction,
} from '../../../../test/factories/payroll';
import { sendOverlappingRequests } from '../../../../test/overlappingRequests';

/** The main group's period is from 1 to 15 January. The weekly group has none yet. */
async function createTwoGroups(status) {
  const payroll = await createPayroll({ status });
  const group = await createPayGroup(payroll.company);
  const addWeek = (start, end, fields = {}) =>
    createPeriod(payroll.company, { start, end, payGroupId: group.id, ...fields });
  return { ...payroll, group, addWeek };
}

describe('two ordinary periods that cover one employee on one day', () => {
  it('rejects the second in one group', async () => {
    const { company, group, addWeek } = await createTwoGroups('draft');
    await addWeek('2027-01-04', '2027-01-10');

    const body = { start: '2027-01-10', end: '2027-01-16', payGroupId: group.id };
    const response = await company.owner.post('/payroll-periods', body);

    expect(response).toMatchObject({ status: 409, body: { code: 'PERIOD_OVERLAP' } });
  });

  it.each(['2026-12-28', '2027-01-11', '2027-01-15'])(
    'rejects the move from %s that would put a paid day in the period of a second group',
    async (validFrom) => {
      const { company, employee, group, addWeek } = await createTwoGroups('approved');
      const week = await addWeek('2027-01-11', '2027-01-17');

      const response = await sendMove(company.owner, group, [employee], validFrom);

      expect(response).toMatchObject({
        status: 409,
        body: {
          code: 'MOVE_DAYS_ALREADY_PAID',
          parameters: { name: employee.name, date: '2027-01-16' },
        },
      });
      expect(await fetchLines(company, week)).toEqual([]);
    },
  );

  it('splits the days between the open periods of two groups', async () => {
    const { company, employee, period, group, addWeek } = await createTwoGroups('draft');
    const week = await addWeek('2027-01-11', '2027-01-17');

    await moveToPayGroup(company, group, [employee], '2027-01-13');

    expect(await fetchLines(company, period)).toMatchObject([{ daysWorked: '12' }]);
    expect(await fetchLines(company, week)).toMatchObject([{ daysWorked: '5' }]);
  });

  it('rejects Approve of a period that was calculated before the move', async () => {
    const { company, employee, period, group } = await createTwoGroups('calculated');
    await moveToPayGroup(company, group, [employee], '2027-01-11');

    const response = await sendPeriodAction(company.owner, period, 'approve');

    expect(response).toMatchObject({ status: 409, body: { code: 'RECALCULATION_REQUIRED' } });
  });

  it('rejects a move that overlaps an earlier Approve', async () => {
    const { company, employee, period, group } = await createTwoGroups('calculated');

    const statuses = await sendOverlappingRequests(
      { table: 'payroll_periods', id: period.id },
      () => sendPeriodAction(company.owner, period, 'approve'),
      () => sendMove(company.owner, group, [employee], '2027-01-11'),
    );

    expect(statuses).toEqual([200, 409]);
  });

  it('rejects an Approve that overlaps an earlier move', async () => {
    const { company, employee, period, group } = await createTwoGroups('calculated');

    const statuses = await sendOverlappingRequests(
      { table: 'pay_groups', id: company.id },
      () => sendMove(company.owner, group, [employee], '2027-01-11'),
      () => sendPeriodAction(company.owner, period, 'approve'),
    );

    expect(statuses).toEqual([204, 409]);
  });
});

describe('a move without a date', () => {
  it.each([
    ['draft', '2026-06-01'],
    ['calculated', '2027-01-16'],
    ['closed', '2027-01-16'],
  ])('after a %s period applies from %s', async (status, validFrom) => {
    const { company, employee, group } = await createTwoGroups(status);

    await moveToPayGroup(company, group, [employee]);

    expect(await fetchMembership(company, employee)).toMatchObject({
      payGroupId: group.id,
      validFrom,
    });
  });

  it("waits for the group's first period", async () => {
    const { company, employee, group, addWeek } = await createTwoGroups('approved');
    await addWeek('2027-01-18', '2027-01-24');

    await moveToPayGroup(company, group, [employee]);

    expect(await fetchMembership(company, employee)).toMatchObject({ validFrom: '2027-01-18' });
  });

  it('changes nothing when it is repeated after a period of the new group', async () => {
    const { company, employee, group, addWeek } = await createTwoGroups('approved');
    await moveToPayGroup(company, group, [employee]);
    await addWeek('2027-01-16', '2027-01-22', { status: 'approved' });

    await moveToPayGroup(company, group, [employee]);

    expect(await fetchMembership(company, employee)).toMatchObject({ validFrom: '2027-01-16' });
  });
});

describe('a move that would leave days unpaid', () => {
  const expectedResponse = {
    status: 409,
    body: { code: 'MOVE_DAYS_NOT_PAYABLE', parameters: { date: '2027-01-18' } },
  };

  it("returns 409 for days before the group's first period", async () => {
    const { company, employee, group, addWeek } = await createTwoGroups('approved');
    await addWeek('2027-01-18', '2027-01-24');

    expect(await sendMove(company.owner, group, [employee], '2027-01-16')).toMatchObject(
      expectedResponse,
    );
  });

  it("returns 409 for days in the group's approved period", async () => {
    const { company, employee, group, addWeek } = await createTwoGroups('draft');
    await moveToPayGroup(company, group, [await createEmployee(company)]);
    await addWeek('2027-01-11', '2027-01-17', { status: 'approved' });

    expect(await sendMove(company.owner, group, [employee], '2027-01-16')).toMatchObject(
      expectedResponse,
    );
  });
});

it("moves nobody if one id is another company's employee", async () => {
  const { company, employee, group } = await createTwoGroups('draft');
  const otherEmployee = await createEmployee(await createTestCompany());

  const response = await sendMove(company.owner, group, [employee, otherEmployee]);

  expect(response).toMatchObject({
    status: 422,
    body: { errors: { employeeIds: { code: 'NOT_FOUND' } } },
  });
  expect(await fetchMembership(company, employee)).toMatchObject({ payGroupId: company.id });
});

it('lists each employee under the group of their latest move', async () => {
  const { company, employee, group } = await createTwoGroups('draft');
  const movedEmployee = await createEmployee(company, { name: 'Iván Ríos' });
  await moveToPayGroup(company, group, [movedEmployee], '2027-02-01');

  const [mainPage, weeklyPage] = await Promise.all(
    [company, group].map(({ id }) => getBody(company.owner.get(`/pay-groups/${id}/members`))),
  );

  expect(mainPage.items).toMatchObject([{ id: employee.id, validFrom: null }]);
  expect(weeklyPage.items).toMatchObject([{ id: movedEmployee.id, validFrom: '2027-02-01' }]);
});
