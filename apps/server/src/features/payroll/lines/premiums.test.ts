import { listDates } from '@workforce/domain/calendar';
import { describe, expect, it } from 'vitest';
import { adjustShift } from '../../../../test/factories/attendance';
import { getBody } from '../../../../test/client';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import { createDecision } from '../../../../test/factories/overtime';
import {
  createPayrollFixture,
  getExtraAmounts,
} from '../../../../test/factories/payrollAttendance';
import { testServer } from '../../../../test/testServer';

const week = { start: '2027-01-04', end: '2027-01-10' };

it('pays the 2 hours by which a 48-hour schedule exceeds the week of 2027', async () => {
  const { addWorkedShifts, addLine } = await createPayrollFixture();
  await addWorkedShifts(listDates('2027-01-04', '2027-01-09'));

  expect(getExtraAmounts(await addLine(week))).toEqual({ doubleOvertime: '200.00' });
});

it("counts the week's hours from before the period", async () => {
  const { addWorkedShifts, addLine } = await createPayrollFixture();
  await addWorkedShifts(listDates('2027-01-04', '2027-01-09'));

  const line = await addLine({ start: '2027-01-08', end: '2027-01-14' });

  expect(getExtraAmounts(line)).toEqual({ doubleOvertime: '200.00' });
});

it('pays double and triple overtime for shifts of 12 hours', async () => {
  const { addWorkedShifts, addLine } = await createPayrollFixture();
  await addWorkedShifts(listDates('2027-01-04', '2027-01-06'), { end: '18:00' });

  expect(getExtraAmounts(await addLine(week))).toEqual({
    doubleOvertime: '900.00',
    tripleOvertime: '450.00',
  });
});

it("lists a draft's line whose overtime is from a day and a night shift", async () => {
  const { addWorkedShifts, addLine } = await createPayrollFixture();
  await addWorkedShifts(['2027-01-04'], { end: '15:00' });
  await addWorkedShifts(['2027-01-05'], { start: '22:00', end: '06:00' });

  const line = await addLine({ ...week, status: 'draft' });

  expect(getExtraAmounts(line)).toEqual({ doubleOvertime: '214.29' }); // 2 × (400 / 8 + 400 / 7)
});

describe('two hours past the end of a shift', () => {
  async function createOverrun() {
    const fixture = await createPayrollFixture();
    const shift = await fixture.addShift({ date: '2027-01-05' });
    await getBody(
      adjustShift(fixture.company, shift, {
        type: 'worked',
        checkInTime: '06:00',
        checkOutTime: '16:00',
      }),
    );
    return fixture;
  }

  it('are not paid without approval', async () => {
    const { addLine } = await createOverrun();

    expect(getExtraAmounts(await addLine(week))).toEqual({});
  });

  it('are paid as far as they are approved', async () => {
    const { company, employee, addLine } = await createOverrun();
    const proposal = createDecision(
      { employeeId: employee.id, date: '2027-01-05', minutes: 120 },
      90,
    );
    await getBody(
      company.owner.post('/overtime-decisions', { proposals: [proposal], reason: 'Inventario' }),
    );

    expect(getExtraAmounts(await addLine(week))).toEqual({ doubleOvertime: '150.00' });
  });
});

it('pays the premium for a scheduled Sunday', async () => {
  const { addWorkedShifts, addLine } = await createPayrollFixture();
  await addWorkedShifts(['2027-01-10']);

  expect(getExtraAmounts(await addLine(week))).toEqual({ sundayPremium: '100.00' });
});

it('pays a seventh worked day as a rest day', async () => {
  const { addWorkedShifts, addLine } = await createPayrollFixture();
  await addWorkedShifts(listDates('2027-01-04', '2027-01-10'), { end: '13:00' });

  expect(getExtraAmounts(await addLine(week))).toEqual({
    restDayWork: '800.00',
    sundayPremium: '100.00',
  });
});

it.each([
  ['06:05', '14:00', '800.00'],
  ['06:00', '09:00', '300.00'],
])('pays for a holiday from %s to %s %s', async (checkInTime, checkOutTime, holidayWork) => {
  const { company, addShift, addLine } = await createPayrollFixture();
  const shift = await addShift({ date: '2027-01-01' });
  await getBody(adjustShift(company, shift, { type: 'worked', checkInTime, checkOutTime }));

  expect(getExtraAmounts(await addLine())).toEqual({ holidayWork });
});

it('pays vacation days with their premium', async () => {
  const { company, employee, addLine } = await createPayrollFixture();
  await createApprovedLeave(company, { employee, startDate: '2027-01-04', endDate: '2027-01-06' });

  expect(await addLine(week)).toMatchObject({ daysWorked: '7', gross: '3100.00' });
});

it('pays a shift in progress the same at any minute', async () => {
  const { addShift, addCheckIn, addLine } = await createPayrollFixture();
  await addShift({ date: '2027-01-12', end: '18:00' });
  testServer.clock.setTime('2027-01-12T13:00:00Z');
  await addCheckIn({ at: '2027-01-12T12:00:00Z' });

  expect(getExtraAmounts(await addLine())).toEqual({ doubleOvertime: '400.00' });
});

it('does not pay the premium of a future Sunday on which the employee is on sick leave', async () => {
  const { company, employee, addShift, addLine } = await createPayrollFixture();
  await addShift({ date: '2027-01-17' });
  await createApprovedLeave(company, {
    employee,
    type: 'sick',
    startDate: '2027-01-12',
    endDate: '2027-01-17',
  });

  expect(await addLine({ start: '2027-01-11', end: '2027-01-17' })).toMatchObject({
    gross: '400.00',
  });
});
