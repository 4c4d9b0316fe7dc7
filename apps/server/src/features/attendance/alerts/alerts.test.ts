import { describe, expect, it } from 'vitest';
import { createAttendanceFixture, markShiftExcused } from '../../../../test/factories/attendance';
import { createEmployee } from '../../../../test/factories/employees';
import { createPlant } from '../../../../test/factories/plants';
import { testServer } from '../../../../test/testServer';
import { generateAlertsJob } from './jobs';

function runJobAt(instant) {
  testServer.clock.setTime(instant);
  return generateAlertsJob.run(testServer.services);
}

describe('the alert job, for a shift on January 13 from 06:00 to 14:00', () => {
  const date = '2027-01-13';

  it.each([
    ['06:14:59', null, []],
    ['06:15:00', null, [{ type: 'late', severity: 'warning' }]],
    ['06:16:00', '06:15:00', []],
    ['06:16:00', '06:15:30', [{ type: 'late' }]],
    ['14:00:00', null, [{ type: 'absent', severity: 'critical' }]],
    ['15:59:59', '06:00:00', []],
    ['16:00:00', '06:00:00', [{ type: 'missingCheckout', severity: 'info' }]],
  ])('at %s, with the check-in %s, leaves open %j', async (time, checkInTime, expectedAlerts) => {
    const { addShift, addCheckIn, listItems } = await createAttendanceFixture();
    await addShift({ date });
    testServer.clock.setTime(`${date}T${time}-06:00`);
    if (checkInTime) await addCheckIn({ at: `${date}T${checkInTime}-06:00` });

    await generateAlertsJob.run(testServer.services);

    expect(await listItems('/alerts?status=open')).toMatchObject(expectedAlerts);
  });

  it('replaces the late alert with absent', async () => {
    const { addShift, listItems } = await createAttendanceFixture();
    await addShift({ date });

    await runJobAt('2027-01-13T06:20:00-06:00');
    await runJobAt('2027-01-13T14:01:00-06:00');

    expect(await listItems('/alerts')).toMatchObject([
      { type: 'absent', status: 'open' },
      { type: 'late', status: 'resolved' },
    ]);
  });

  it('raises late only in Monterrey at 12:20 UTC', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    for (const name of ['Monterrey', 'Hermosillo', 'Tijuana']) {
      const plant = await createPlant(company, { name, timeZone: `America/${name}` });
      await addShift({ date, plant, employee: await createEmployee(company) });
    }

    await runJobAt('2027-01-13T12:20:00Z');

    expect(await listItems('/alerts')).toMatchObject([{ type: 'late', plantName: 'Monterrey' }]);
  });

  it('raises nothing for an excused shift, or for the next day with no shift', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    await markShiftExcused(company, await addShift({ date }));

    await runJobAt('2027-01-15T00:00:00-06:00');

    expect(await listItems('/alerts')).toEqual([]);
  });

  it('raises the alerts that came due during a three-day outage', async () => {
    const { addShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date });
    await runJobAt('2027-01-13T05:00:00-06:00');

    await runJobAt('2027-01-16T05:00:00-06:00');

    expect(await listItems('/alerts')).toMatchObject([{ type: 'absent', dueAt: shift.endsAt }]);
  });

  it('creates one alert when several runs are concurrent', async () => {
    const { addShift, listItems } = await createAttendanceFixture();
    await addShift({ date });

    await Promise.all(Array(4).fill('2027-01-13T06:20:00-06:00').map(runJobAt));

    expect(await listItems('/alerts')).toHaveLength(1);
  });

  it('does not reopen an alert that a supervisor resolved', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    await addShift({ date });
    await runJobAt('2027-01-13T06:20:00-06:00');
    const [alert] = await listItems('/alerts');
    await company.owner.post(`/alerts/${alert.id}/resolve`, { note: 'Viene en camino' });

    await runJobAt('2027-01-13T06:21:00-06:00');

    expect(await listItems('/alerts')).toMatchObject([{ id: alert.id, status: 'resolved' }]);
  });

  it.each([
    ['05:58', '09:00', []],
    ['05:58', '15:00', []],
    ['06:40', '15:00', [{ type: 'late' }]],
  ])(
    'is corrected by a check-in at %s uploaded at %s',
    async (time, uploadTime, expectedAlerts) => {
      const { addShift, addCheckIn, listItems } = await createAttendanceFixture();
      await addShift({ date });
      const sentAt = `${date}T${uploadTime}:00-06:00`;
      await runJobAt('2027-01-13T06:20:00-06:00');
      await runJobAt(sentAt);
      expect(await listItems('/alerts?status=open')).toHaveLength(1);

      await addCheckIn({ at: `${date}T${time}:00-06:00`, sentAt });

      expect(await listItems('/alerts?status=open')).toMatchObject(expectedAlerts);
    },
  );
});

describe('shifts saved in the past', () => {
  it('have their alerts at once, listed by severity', async () => {
    const { employee, addShift, addCheckIn, listItems } = await createAttendanceFixture();
    await addCheckIn({ at: '2027-01-11T06:00:00-06:00' });

    for (const date of ['2027-01-10', '2027-01-11', '2027-01-12']) await addShift({ date });

    expect(await listItems('/alerts')).toMatchObject([
      { severity: 'critical', date: '2027-01-10', employeeId: employee.id, status: 'open' },
      { severity: 'warning', date: '2027-01-12' },
      { severity: 'info', date: '2027-01-11' },
    ]);
  });

  it('lose their alerts when moved to a future date', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date: '2027-01-11' });

    await company.owner.patch(`/shifts/${shift.id}`, { date: '2027-01-18' });

    expect(await listItems('/alerts')).toEqual([]);
  });
});

describe('POST /alerts/{id}/resolve', () => {
  async function createAlert(date) {
    const { company, addShift, addCheckIn, getShift, listItems } = await createAttendanceFixture();
    const shift = await addShift({ date });
    const [alert] = await listItems('/alerts');
    return {
      addCheckIn,
      sendResolution: (body) => company.owner.post(`/alerts/${alert.id}/resolve`, body),
      getShiftStatus: async () => (await getShift(shift)).status,
    };
  }

  it.each([
    [undefined, 'absent'],
    [true, 'excused'],
  ])('with isExcused %s leaves the shift %s', async (isExcused, expectedStatus) => {
    const { sendResolution, getShiftStatus } = await createAlert('2027-01-11');

    const response = await sendResolution({ note: 'Avisó', isExcused });

    expect(response.body).toMatchObject({ type: 'absent', status: 'resolved', note: 'Avisó' });
    expect(await getShiftStatus()).toBe(expectedStatus);
  });

  it('rejects a blank note', async () => {
    const { sendResolution } = await createAlert('2027-01-12');

    expect((await sendResolution({ note: ' ' })).body.errors).toHaveProperty('note');
  });

  it('excuses the shift of a late alert without a check-in', async () => {
    const { sendResolution, getShiftStatus } = await createAlert('2027-01-12');

    await sendResolution({ note: 'Enfermedad', isExcused: true });

    expect(await getShiftStatus()).toBe('excused');
  });

  it('rejects isExcused once the employee has checked in', async () => {
    const { sendResolution, addCheckIn } = await createAlert('2027-01-12');
    await addCheckIn({ at: '2027-01-12T07:00:00-06:00' });

    const response = await sendResolution({ note: 'Tráfico', isExcused: true });

    expect(response.body.errors).toHaveProperty('isExcused');
  });

  it('returns 409 for a resolved alert', async () => {
    const { sendResolution } = await createAlert('2027-01-12');
    await sendResolution({ note: 'Tráfico' });

    expect(await sendResolution({ note: 'Otra nota' })).toMatchObject({ status: 409 });
  });
});
