import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import {
  createApprovedLeave,
  createLeave,
  sendLeave,
  sendLeaveAction,
} from '../../../../test/factories/leaves';
import { fetchCountedDays } from '../../../../test/leaves';
import { testServer } from '../../../../test/testServer';

/** Monday the 18th to Sunday the 24th. */
const week = { startDate: '2027-01-18', endDate: '2027-01-24' };

async function setUpVacation(scheduledDays = [], fields = {}) {
  const fixture = await createAttendanceFixture();
  const { company, employee, addShift } = fixture;
  const addShifts = (days) => Promise.all(days.map((day) => addShift({ date: `2027-01-${day}` })));
  const shifts = await addShifts(scheduledDays);
  const leave = await createLeave(company, { employee, ...week, isApproved: true, ...fields });
  return {
    ...fixture,
    leave,
    shifts,
    addShifts,
    fetchDays: () => fetchCountedDays(company, leave),
  };
}

describe('a new leave', () => {
  it('counts the days of a 4×3 rotation', async () => {
    const { fetchDays } = await setUpVacation([21, 22, 23, 24]);

    expect(await fetchDays()).toEqual([21, 22, 23, 24]);
  });

  it('uses work days per week for a supervisor who cannot read them, and skips February 1', async () => {
    const { company } = await createAttendanceFixture();
    const employee = await createEmployee(company, { workDaysPerWeek: 5 });
    const supervisor = await createMember(company, { attendance: 'write' });
    const period = { type: 'paid', startDate: '2027-01-29', endDate: '2027-02-02' };

    const leave = await getBody(sendLeave(supervisor, employee, period));

    expect(leave.countedDates).toEqual(['2027-01-29', '2027-02-02']);
  });

  it('is counted again at approval', async () => {
    const { company, leave, shifts } = await setUpVacation([18, 19], { isApproved: false });
    await getBody(company.owner.delete(`/shifts/${shifts[0].id}`));

    const approvedLeave = await getBody(sendLeaveAction(company.owner, leave, 'approve'));

    expect(approvedLeave.countedDates).toEqual(['2027-01-19']);
  });
});

describe('an approved leave', () => {
  it('follows a schedule that arrives later', async () => {
    const { addShifts, fetchDays } = await setUpVacation();

    await addShifts([21, 22, 23, 24]);

    expect(await fetchDays()).toEqual([21, 22, 23, 24]);
  });

  it('keeps its past days when the schedule arrives', async () => {
    const { addShifts, fetchDays } = await setUpVacation();
    testServer.clock.setTime('2027-01-20T12:00:00-06:00');

    await addShifts([23, 24]);

    expect(await fetchDays()).toEqual([18, 19, 23, 24]);
  });

  it('follows a shift that moves to another day', async () => {
    const { company, shifts, fetchDays } = await setUpVacation([18, 19]);

    await getBody(company.owner.patch(`/shifts/${shifts[0].id}`, { date: '2027-01-24' }));

    expect(await fetchDays()).toEqual([19, 24]);
  });

  it('keeps a day whose shift is deleted, also when another week is scheduled', async () => {
    const { company, shifts, addShifts, fetchDays } = await setUpVacation([18, 19], {
      endDate: '2027-01-26',
    });

    await getBody(company.owner.delete(`/shifts/${shifts[0].id}`));
    await addShifts([26]);

    expect(await fetchDays()).toEqual([18, 19, 26]);
  });

  it('keeps a day whose shift goes to a substitute', async () => {
    const { company, shifts, fetchDays } = await setUpVacation([18, 19]);
    const { id: employeeId } = await createEmployee(company);

    await getBody(company.owner.patch(`/shifts/${shifts[0].id}`, { employeeId }));

    expect(await fetchDays()).toEqual([18, 19]);
  });

  it('gives up a day that becomes a company holiday', async () => {
    const { company, fetchDays } = await setUpVacation([18, 19]);

    await getBody(company.owner.post('/holidays', { date: '2027-01-19', name: 'Aniversario' }));

    expect(await fetchDays()).toEqual([18]);
  });

  it('gives up a past day that becomes a company holiday', async () => {
    const { company, fetchDays } = await setUpVacation([18, 19]);
    testServer.clock.setTime('2027-01-21T12:00:00-06:00');

    await getBody(company.owner.post('/holidays', { date: '2027-01-19', name: 'Aniversario' }));

    expect(await fetchDays()).toEqual([18]);
  });

  it('follows a change of work days per week', async () => {
    const { company, employee, fetchDays } = await setUpVacation();

    await getBody(company.owner.patch(`/employees/${employee.id}`, { workDaysPerWeek: 4 }));

    expect(await fetchDays()).toEqual([18, 19, 20, 21]);
  });
});

describe('sick leave from the 20th to the 22nd, during a vacation', () => {
  async function setUpSickLeave() {
    const fixture = await setUpVacation();
    const { company, employee } = fixture;
    const period = { type: 'sick', startDate: '2027-01-20', endDate: '2027-01-22' };
    return { ...fixture, sickLeave: await createApprovedLeave(company, { employee, ...period }) };
  }

  it('takes its days from the vacation', async () => {
    const { fetchDays } = await setUpSickLeave();

    expect(await fetchDays()).toEqual([18, 19, 23]);
  });

  it.each([
    ['cancel', [18, 19, 20, 21, 22, 23]],
    ['shorten', [18, 19, 21, 22, 23]],
  ])('returns them on %s', async (action, expectedDays) => {
    const { company, sickLeave, fetchDays } = await setUpSickLeave();
    const body = { reason: 'Alta médica', endDate: '2027-01-20' };

    await getBody(sendLeaveAction(company.owner, sickLeave, action, body));

    expect(await fetchDays()).toEqual(expectedDays);
  });

  it('rejects a second sick leave on those days', async () => {
    const { client, employee } = await setUpSickLeave();

    const response = await sendLeave(client, employee, { type: 'sick', startDate: '2027-01-22' });

    expect(response.body).toMatchObject({ code: 'LEAVE_OVERLAP', parameters: { type: 'sick' } });
  });
});
