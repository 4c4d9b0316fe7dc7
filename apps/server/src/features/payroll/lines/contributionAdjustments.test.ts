import { serializeMoney, sumValues } from '@workforce/domain/money';
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { markShiftExcused } from '../../../../test/factories/attendance';
import { setWage } from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import {
  createCreditFields,
  sendLineChanges,
  sendPeriodAction,
} from '../../../../test/factories/payroll';
import {
  createPayrollFixture,
  getExtraAmounts,
} from '../../../../test/factories/payrollAttendance';

const firstWeek = { start: '2027-01-04', end: '2027-01-10' };
const secondWeek = { start: '2027-01-11', end: '2027-01-17' };
const thirdWeek = { start: '2027-01-18', end: '2027-01-24' };
const weekWithCutoff = { ...firstWeek, attendanceCutoffDate: '2027-01-07', status: 'approved' };

/** The employee's SBC is 419.72, and their credit takes 20% of it for each paid day. */
async function createBorrowerFixture() {
  const fixture = await createPayrollFixture();
  const { company, employee } = fixture;
  await getBody(
    company.owner.patch(`/employees/${employee.id}`, createCreditFields('percentage', '20')),
  );
  return fixture;
}

function fetchCost(company, { periodId, id }) {
  return getBody(company.owner.get(`/payroll-periods/${periodId}/lines/${id}/employer-cost`));
}

async function sumContributions(company, lines) {
  const costs = await Promise.all(lines.map((line) => fetchCost(company, line)));
  const sumField = (rows, name) => serializeMoney(sumValues(rows.map((row) => row[name])));
  return {
    imss: sumField(lines, 'imss'),
    infonavit: sumField(lines, 'infonavit'),
    employerCost: sumField(costs, 'employerCost'),
  };
}

function listRevisedAmounts({ items }, concept) {
  const { parts } = items.find((item) => item.concept === concept);
  return parts.filter(({ name }) => name === 'revisedPeriod').map(({ amount }) => amount);
}

it.each([
  ['an absence', ({ addShift }) => addShift({ date: '2027-01-08' })],
  [
    'a sick leave',
    ({ company, employee }) =>
      createApprovedLeave(company, {
        employee,
        type: 'sick',
        startDate: '2027-01-08',
        endDate: '2027-01-09',
      }),
  ],
  [
    'a raise',
    ({ company, employee }) =>
      setWage(company, employee, { validFrom: '2027-01-06', dailyWage: '520.00' }),
  ],
])(
  'contributes as much in total for %s that is entered late as on time',
  async (_name, enterChange) => {
    const onTime = await createBorrowerFixture();
    await enterChange(onTime);
    const onTimeLines = [
      await onTime.addLine({ ...firstWeek, status: 'approved' }),
      await onTime.addLine(secondWeek),
    ];
    const late = await createBorrowerFixture();
    const approvedLine = await late.addLine({ ...firstWeek, status: 'approved' });

    await enterChange(late);

    const lateLines = [approvedLine, await late.addLine(secondWeek)];
    expect(await sumContributions(late.company, lateLines)).toEqual(
      await sumContributions(onTime.company, onTimeLines),
    );
  },
);

describe('an absence after the cutoff', () => {
  async function createMissedShift() {
    const fixture = await createBorrowerFixture();
    const shift = await fixture.addShift({ date: '2027-01-08' });
    await fixture.addLine(weekWithCutoff);
    return { ...fixture, shift };
  }

  it("reduces the next line's credit payment by one day", async () => {
    const { addLine } = await createMissedShift();

    // 20% × 419.72 × 6 days is 503.66, and × 7 days 587.61.
    expect(listRevisedAmounts(await addLine(secondWeek), 'infonavit')).toEqual(['-83.95']);
  });

  it('is withheld again once it is excused', async () => {
    const { company, shift, addLine } = await createMissedShift();
    await addLine({ ...secondWeek, status: 'approved' });

    await markShiftExcused(company, shift);

    expect(listRevisedAmounts(await addLine(thirdWeek), 'infonavit')).toEqual(['83.95']);
  });

  it("is a part of the next line's employer cost", async () => {
    const { company, addLine } = await createMissedShift();

    const { items } = await fetchCost(company, await addLine(secondWeek));

    // 2% of one day's SBC.
    expect(items.find(({ name }) => name === 'retirement').revisedParts).toMatchObject([
      { amount: '-8.39', facts: { from: firstWeek.start, to: firstWeek.end } },
    ]);
  });
});

it('pays the withholdings back apart on a line that has none', async () => {
  const { company, employee, addLine } = await createBorrowerFixture();
  await addLine(weekWithCutoff);

  await createApprovedLeave(company, {
    employee,
    type: 'sick',
    startDate: '2027-01-09',
    endDate: secondWeek.end,
  });

  // Seven days less five, each rounded: of 10.24 a day for IMSS, and 83.944 for the credit.
  expect(getExtraAmounts(await addLine(secondWeek))).toMatchObject({
    imssRefund: '20.47',
    infonavitRefund: '167.89',
  });
});

it('does not revise a withholding that the clerk entered', async () => {
  const { company, addShift, addLine } = await createBorrowerFixture();
  await addShift({ date: '2027-01-08' });
  const line = await addLine({ ...weekWithCutoff, status: 'calculated' });
  await getBody(sendLineChanges(company.owner, line, { infonavit: '100.00' }));
  await getBody(sendPeriodAction(company.owner, { id: line.periodId }, 'approve'));

  expect(listRevisedAmounts(await addLine(secondWeek), 'infonavit')).toEqual([]);
});
