import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { markShiftExcused } from '../../../../test/factories/attendance';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee, setWage, terminateEmployee } from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import {
  createPeriod,
  fetchLines,
  sendLineChanges,
  sendPeriodAction,
} from '../../../../test/factories/payroll';
import {
  createPayrollFixture,
  getExtraAmounts,
} from '../../../../test/factories/payrollAttendance';
import { testServer } from '../../../../test/testServer';

const firstWeek = { start: '2027-01-04', end: '2027-01-10' };
const secondWeek = { start: '2027-01-11', end: '2027-01-17' };
const thirdWeek = { start: '2027-01-18', end: '2027-01-24' };

async function sendLineAction(company, line, action) {
  await getBody(sendPeriodAction(company.owner, { id: line.periodId }, action));
  return (await fetchLines(company, { id: line.periodId }))[0];
}

describe('a raise of 20.00 a day, backdated over a closed week', () => {
  async function createBackdatedRaise() {
    const fixture = await createPayrollFixture();
    const closedLine = await fixture.addLine({ ...firstWeek, status: 'closed' });
    await setWage(fixture.company, fixture.employee, {
      validFrom: firstWeek.start,
      dailyWage: '420.00',
    });
    return { ...fixture, closedLine };
  }

  it('leaves that week unchanged', async () => {
    const { company, addLine, closedLine } = await createBackdatedRaise();

    await addLine({ ...secondWeek, status: 'approved' });

    expect(await fetchLines(company, { id: closedLine.periodId })).toEqual([closedLine]);
  });

  it('is one adjustment of 140.00 in the next period, however often it is recalculated', async () => {
    const { company, addLine } = await createBackdatedRaise();
    const line = await addLine(secondWeek);

    await sendLineAction(company, line, 'calculate');

    const recalculatedLine = await sendLineAction(company, line, 'calculate');

    expect(getExtraAmounts(recalculatedLine)).toEqual({ retroactivePay: '140.00' });
  });

  it('gives the same line when it is recalculated', async () => {
    const { company, addLine } = await createBackdatedRaise();
    const line = await addLine(secondWeek);

    expect(await sendLineAction(company, line, 'calculate')).toEqual(line);
  });

  it('is found by a clerk with no other module', async () => {
    const { company } = await createBackdatedRaise();
    const period = await createPeriod(company, secondWeek);

    const response = await sendPeriodAction(
      await createMember(company, { payroll: 'write' }),
      period,
      'calculate',
    );

    expect(response.body.grossTotal).toBe('3080.00');
  });

  it.each(['calculated', 'approved'])(
    'does not return after a period that is %s',
    async (status) => {
      const { addLine } = await createBackdatedRaise();
      await addLine({ ...secondWeek, status });

      expect(getExtraAmounts(await addLine(thirdWeek))).toEqual({});
    },
  );

  it('is paid later if the period that had it is deleted', async () => {
    const { company, addLine } = await createBackdatedRaise();
    const line = await addLine(secondWeek);
    await addLine({ ...thirdWeek, status: 'approved' });
    await company.owner.delete(`/payroll-periods/${line.periodId}`);

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({ retroactivePay: '140.00' });
  });

  it('is followed by only the difference of a second raise', async () => {
    const { company, employee, addLine } = await createBackdatedRaise();
    await addLine({ ...secondWeek, status: 'approved' });

    await setWage(company, employee, { validFrom: firstWeek.start, dailyWage: '430.00' });

    expect(getExtraAmounts(await addLine(thirdWeek))).toEqual({ retroactivePay: '140.00' }); // 10 × 14
  });

  it('is not paid once it is waived', async () => {
    const { company, addLine } = await createBackdatedRaise();
    const line = await addLine(secondWeek);

    await getBody(sendLineChanges(company.owner, line, { waivesAdjustment: true }));

    expect((await sendLineAction(company, line, 'approve')).gross).toBe('2940.00');
  });

  it('does not return once it is waived', async () => {
    const { company, addLine } = await createBackdatedRaise();
    const line = await addLine(secondWeek);
    await getBody(sendLineChanges(company.owner, line, { waivesAdjustment: true }));
    await sendLineAction(company, line, 'approve');

    expect(getExtraAmounts(await addLine(thirdWeek))).toEqual({});
  });

  it('is paid once if two periods are approved at the same time', async () => {
    const { company, addLine } = await createBackdatedRaise();
    const lines = [await addLine(thirdWeek), await addLine(secondWeek)];

    const responses = await Promise.all(
      lines.map(({ periodId }) => sendPeriodAction(company.owner, { id: periodId }, 'approve')),
    );

    expect(responses.filter(({ status }) => status === 200).length).toBeLessThan(2);
  });
});

it('recovers an overpaid wage over the next periods, within the cap', async () => {
  const { company, employee, addLine } = await createPayrollFixture();
  await addLine({ ...firstWeek, status: 'closed' });
  await setWage(company, employee, { validFrom: firstWeek.start, dailyWage: '385.00' });

  const lines = [await addLine({ ...secondWeek, status: 'approved' }), await addLine(thirdWeek)];

  // 15 × 7 = 105.00, and the cap is 30% × (385 − 348.12) × 7.
  expect(lines.map(getExtraAmounts)).toEqual([{ overpayment: '77.45' }, { overpayment: '27.55' }]);
});

describe('in a closed week', () => {
  async function closeWeekWithAbsence() {
    const fixture = await createPayrollFixture();
    const shift = await fixture.addShift({ date: '2027-01-08' });
    await fixture.addLine({ ...firstWeek, status: 'closed' });
    return { ...fixture, shift };
  }

  it('an excused absence is paid back with its share of the rest day', async () => {
    const { company, shift, addLine } = await closeWeekWithAbsence();

    await markShiftExcused(company, shift);

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({ retroactivePay: '466.67' });
  });

  it('a check-in that is uploaded late pays the absence back', async () => {
    const { addCheckIn, addLine } = await closeWeekWithAbsence();

    await addCheckIn({ at: '2027-01-08T12:00:00Z' });

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({ retroactivePay: '466.67' });
  });

  it('a vacation that replaces the absence pays the day and its premium', async () => {
    const { company, employee, addLine } = await closeWeekWithAbsence();

    await createApprovedLeave(company, { employee, startDate: '2027-01-08' });

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({ retroactivePay: '566.67' });
  });

  it('a holiday that is declared later pays the absence back', async () => {
    const { company, addLine } = await closeWeekWithAbsence();

    await getBody(company.owner.post('/holidays', { date: '2027-01-08', name: 'Aniversario' }));

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({ retroactivePay: '466.67' });
  });

  it('a later change of settings or of the work week adjusts nothing', async () => {
    const { company, employee, addLine } = await closeWeekWithAbsence();
    await company.owner.patch('/payroll-settings', { deductsRestDayShare: false });
    await company.owner.patch(`/employees/${employee.id}`, { workDaysPerWeek: 5 });

    await setWage(company, employee, { validFrom: firstWeek.start, dailyWage: '400.00' });

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({});
  });
});

it.each([
  ['2027-01-09', '800.00'],
  ['2025-01-09', '0.00'],
])(
  'pays an employee hired on %s, and entered after the week closed, %s',
  async (hireDate, expected) => {
    const { company, addLine } = await createPayrollFixture();
    await addLine({ ...firstWeek, status: 'closed' });
    await createEmployee(company, { name: 'Abel Acosta', hireDate });

    expect((await addLine(secondWeek)).otherEarnings).toBe(expected);
  },
);

it('pays the days of a termination that is cancelled after the week closed', async () => {
  const { company, employee, addLine } = await createPayrollFixture();
  await terminateEmployee(company, employee, '2027-01-08');
  await addLine({ ...firstWeek, status: 'closed' });

  await getBody(company.owner.post(`/employees/${employee.id}/cancel-termination`));

  expect((await addLine(secondWeek)).otherEarnings).toBe('800.00');
});

describe('after the attendanceCutoffDate', () => {
  const weekWithCutoff = { ...firstWeek, attendanceCutoffDate: '2027-01-07', status: 'approved' };

  it('a missed Sunday shift is paid as scheduled', async () => {
    const { addShift, addLine } = await createPayrollFixture();
    await addShift({ date: '2027-01-10' });

    expect(await addLine(weekWithCutoff)).toMatchObject({ daysWorked: '7', gross: '2900.00' });
  });

  it('the next period takes that shift and its premium back', async () => {
    const { addShift, addLine } = await createPayrollFixture();
    await addShift({ date: '2027-01-10' });
    await addLine(weekWithCutoff);

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({ unworkedTime: '566.67' });
  });

  it('a sick leave that starts then is deducted in the next period', async () => {
    const { company, employee, addLine } = await createPayrollFixture();
    await createApprovedLeave(company, {
      employee,
      type: 'sick',
      startDate: '2027-01-08',
      endDate: '2027-01-09',
    });
    await addLine(weekWithCutoff);

    expect(getExtraAmounts(await addLine(secondWeek))).toEqual({ unworkedTime: '800.00' });
  });

  it('a sick leave that has started runs on', async () => {
    const { company, employee, addLine } = await createPayrollFixture();
    await createApprovedLeave(company, {
      employee,
      type: 'sick',
      startDate: '2027-01-07',
      endDate: '2027-01-09',
    });

    expect((await addLine(weekWithCutoff)).daysWorked).toBe('4');
  });
});

it('takes back a shift that was still ahead at the approval, and was then missed', async () => {
  const { addShift, addLine } = await createPayrollFixture();
  await addShift({ date: '2027-01-15' });
  await addLine({ ...secondWeek, status: 'approved' });
  testServer.clock.setTime('2027-01-24T18:00:00Z');

  expect(getExtraAmounts(await addLine(thirdWeek))).toEqual({ unworkedTime: '466.67' });
});
