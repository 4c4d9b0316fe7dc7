import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import {
  createApprovedLeave,
  createLeave,
  sendLeaveAction,
} from '../../../../test/factories/leaves';
import { createPeriod, fetchLines } from '../../../../test/factories/payroll';
import { testServer } from '../../../../test/testServer';
import { generateAlertsJob } from '../alerts/jobs';

describe('vacation on the day of a shift', () => {
  const date = '2027-01-13';

  async function setUpMissedShift(isApproved) {
    const fixture = await createAttendanceFixture();
    const { company, employee, addShift } = fixture;
    await addShift({ date });
    const leave = await createLeave(company, { employee, startDate: date, isApproved });
    testServer.clock.setTime('2027-01-13T05:00:00-06:00');
    await generateAlertsJob.run(testServer.services);
    testServer.clock.setTime('2027-01-13T15:00:00-06:00');
    await generateAlertsJob.run(testServer.services);
    return { ...fixture, leave };
  }

  it('raises no alert', async () => {
    const { listItems } = await setUpMissedShift(true);

    expect(await listItems('/alerts')).toEqual([]);
  });

  it('is a paid day', async () => {
    const { company } = await setUpMissedShift(true);

    const [line] = await fetchLines(company, await createPeriod(company, { status: 'calculated' }));

    expect(Number(line.daysWorked)).toBe(15);
  });

  it('resolves the absent alert when it is approved afterwards', async () => {
    const { company, leave, listItems } = await setUpMissedShift(false);
    expect(await listItems('/alerts?status=open')).toMatchObject([{ type: 'absent' }]);

    await getBody(sendLeaveAction(company.owner, leave, 'approve'));

    expect(await listItems('/alerts')).toMatchObject([{ type: 'absent', status: 'resolved' }]);
  });

  it('raises the absent alert when it is cancelled afterwards', async () => {
    const { company, leave, listItems } = await setUpMissedShift(true);

    await getBody(sendLeaveAction(company.owner, leave, 'cancel', { reason: 'Error de captura' }));

    expect(await listItems('/alerts?status=open')).toMatchObject([{ type: 'absent' }]);
  });
});

describe('a payroll line of 15 days at 400.00, with leave from Friday to Monday', () => {
  it.each([
    ['paid', '6000.00'],
    // (15 − 3 working days × 7/6) × 400
    ['unpaid', '4600.00'],
    // (15 − 4 calendar days) × 400
    ['sick', '4400.00'],
  ])('for %s leave has a gross of %s', async (type, expectedGross) => {
    const { company, employee } = await createAttendanceFixture();
    const period = { startDate: '2027-01-08', endDate: '2027-01-11' };
    await createApprovedLeave(company, { employee, type, ...period });

    const [line] = await fetchLines(company, await createPeriod(company, { status: 'calculated' }));

    expect(line.gross).toBe(expectedGross);
  });
});
