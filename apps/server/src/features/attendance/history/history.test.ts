import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { markShiftWorked } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createCorrectionFixture, getShiftTarget } from '../../../../test/factories/corrections';
import {
  createEmployee,
  rehireEmployee,
  terminateEmployee,
} from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';

async function listWeeks(client, employee, cursor?) {
  const query = new URLSearchParams({ employeeId: employee.id, ...(cursor && { cursor }) });
  const { items, nextCursor } = await getBody(client.get(`/attendance-history?${query}`));
  return nextCursor ? [...items, ...(await listWeeks(client, employee, nextCursor))] : items;
}

/** Monday January 4 to Saturday January 9, from 06:00 to 14:00. */
async function createWorkedWeek() {
  const fixture = await createCorrectionFixture();
  for (const day of [4, 5, 6, 7, 8, 9]) {
    await markShiftWorked(fixture.company, await fixture.addShift({ date: `2027-01-0${day}` }));
  }
  return fixture;
}

describe('GET /attendance-history on Tuesday January 12', () => {
  it('gives a week of 48 hours 46 ordinary and 2 of overtime', async () => {
    const { client, employee } = await createWorkedWeek();

    const [, week] = await listWeeks(client, employee);

    expect(week).toMatchObject({
      startDate: '2027-01-04',
      ordinaryMinutes: 46 * 60,
      overtimeMinutes: 2 * 60,
    });
  });

  it("starts with today, and has each day's request status", async () => {
    const { client, employee, addShift, addRequest } = await createCorrectionFixture();
    await addRequest({
      ...getShiftTarget(await addShift({ date: '2027-01-11' })),
      type: 'excused',
    });

    const [{ days }] = await listWeeks(client, employee);

    expect(days).toMatchObject([
      { date: '2027-01-12', correctionStatus: null },
      { date: '2027-01-11', correctionStatus: 'requested' },
    ]);
  });

  it('has the weeks that are open to a correction, then only those with a record', async () => {
    const { company, client, employee, addShift, addCheckIn } = await createCorrectionFixture();
    await addShift({ date: '2026-06-01' });
    await addCheckIn({ at: '2026-08-09T23:30:00-06:00' });
    await createApprovedLeave(company, { employee, type: 'sick', startDate: '2026-10-07' });

    const weeks = await listWeeks(client, employee);

    expect(weeks.map(({ startDate }) => startDate)).toEqual([
      ...['2027-01-11', '2027-01-04', '2026-12-28'],
      ...['2026-10-05', '2026-08-03', '2026-06-01'],
    ]);
  });

  it('has no week without a record for a supervisor', async () => {
    const { company, employee } = await createCorrectionFixture();

    expect(await listWeeks(company.owner, employee)).toEqual([]);
  });

  it('reaches an earlier employment', async () => {
    const { company, client, employee, addShift } = await createCorrectionFixture();
    await markShiftWorked(company, await addShift({ date: '2026-06-02' }));
    await terminateEmployee(company, employee, '2026-06-30');
    await rehireEmployee(company, employee, { hireDate: '2027-01-11' });

    expect(await listWeeks(client, employee)).toMatchObject([
      { startDate: '2027-01-11' },
      { startDate: '2026-06-01', ordinaryMinutes: 8 * 60 },
    ]);
  });
});

describe('GET /attendance-history/{date}', () => {
  it('gives the limits that made overtime of the sixth day', async () => {
    const { getDayRecord } = await createWorkedWeek();

    expect(await getDayRecord('2027-01-09')).toMatchObject({
      day: { ordinaryMinutes: 6 * 60, overtimeMinutes: 2 * 60 },
      explanation: {
        dailyLimitMinutes: 8 * 60,
        weeklyLimitMinutes: 46 * 60,
        earlierWeeklyMinutes: 5 * 8 * 60,
      },
    });
  });

  it('counts only the unpaid break as unpaid', async () => {
    const { company, addShift, getDayRecord } = await createCorrectionFixture();
    const breaks = [
      { start: '08:00', minutes: 15, isPaid: true },
      { start: '11:00', minutes: 30, isPaid: false },
    ];
    await markShiftWorked(company, await addShift({ date: '2027-01-11', breaks }));

    expect((await getDayRecord('2027-01-11')).explanation.unpaidMinutes).toBe(30);
  });

  it("has the day's check-ins with and without a shift, counted or not, and no other day's", async () => {
    const { addShift, addCheckIn, getDayRecord } = await createCorrectionFixture();
    await addShift({ date: '2027-01-10' });
    await addCheckIn({ at: '2027-01-09T08:00:00-06:00' });
    const checkIns = [
      await addCheckIn({ at: '2027-01-10T06:00:00-06:00', isMocked: true }),
      await addCheckIn({ at: '2027-01-10T23:00:00-06:00' }),
      await addCheckIn({ kind: 'out', at: '2027-01-11T02:00:20-06:00' }),
    ];
    await addCheckIn({ at: '2027-01-11T09:00:00-06:00' });

    expect((await getDayRecord('2027-01-10')).checkIns).toMatchObject(checkIns);
  });

  it('returns 404 for a date before the hire date', async () => {
    const { client, employee } = await createCorrectionFixture();

    const response = await client.get(`/attendance-history/2026-05-31?employeeId=${employee.id}`);

    expect(response.status).toBe(404);
  });
});

describe.each(['/attendance-history', '/attendance-history/2027-01-11'])('GET %s', (path) => {
  it('returns 404 to a colleague, also one with payroll', async () => {
    const { company, employee } = await createCorrectionFixture();
    const { id: employeeId } = await createEmployee(company);
    const clerk = await createMember(company, { payroll: 'read' }, { employeeId });

    expect((await clerk.get(`${path}?employeeId=${employee.id}`)).status).toBe(404);
  });

  it("returns 404 for another company's employee", async () => {
    const { employee } = await createCorrectionFixture();
    const { owner } = await createTestCompany();

    expect((await owner.get(`${path}?employeeId=${employee.id}`)).status).toBe(404);
  });
});
