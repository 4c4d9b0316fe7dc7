// Cases that cross shifts, alerts, day results and payroll.
import { describe, expect, it } from 'vitest';
import { getBody } from '../../../test/client';
import { createAttendanceFixture } from '../../../test/factories/attendance';
import { createApprovedLeave } from '../../../test/factories/leaves';
import { createPeriod, fetchLines } from '../../../test/factories/payroll';
import { startTestServer } from '../../../test/startTestServer';
import { testServer } from '../../../test/testServer';
import { generateAlertsJob } from './alerts/jobs';

async function getDayResult({ client, employee }, date) {
  const query = new URLSearchParams({ employeeId: employee.id, startDate: date, endDate: date });
  return (await getBody(client.get(`/attendance-days?${query}`))).items[0];
}

async function checkInAndOut({ addCheckIn }, checkInAt, checkOutAt) {
  testServer.clock.setTime(checkInAt);
  await addCheckIn({ at: checkInAt });
  testServer.clock.setTime(checkOutAt);
  await addCheckIn({ kind: 'out', at: checkOutAt });
}

describe('a night shift', () => {
  it('on January 12, worked from 21:55 to 05:08, gives its 7 hours to that date', async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addShift({ date: '2027-01-12', start: '22:00', end: '05:00' });
    await fixture.addShift({ date: '2027-01-13', start: '18:00', end: '02:00' });

    await checkInAndOut(fixture, '2027-01-12T21:55:00-06:00', '2027-01-13T05:08:00-06:00');

    expect(await getDayResult(fixture, '2027-01-12')).toMatchObject({
      status: 'worked',
      ordinaryMinutes: 7 * 60,
      incidents: [],
    });
    expect(await getDayResult(fixture, '2027-01-13')).toMatchObject({ status: 'scheduled' });
  });

  it('in Tijuana from January 10 at 22:30 is worked on that date, a Sunday', async () => {
    const fixture = await createAttendanceFixture({ timeZone: 'America/Tijuana' });
    await fixture.addShift({ date: '2027-01-10', start: '22:30', end: '05:30' });

    await checkInAndOut(fixture, '2027-01-10T22:30:00-08:00', '2027-01-11T05:30:00-08:00');

    expect(await getDayResult(fixture, '2027-01-10')).toMatchObject({
      status: 'worked',
      isSunday: true,
      ordinaryMinutes: 7 * 60,
    });
  });

  it.each([
    ['2027-03-13', 6, '2027-03-13T22:00:00-07:00', '2027-03-14T05:00:00-06:00'],
    ['2027-11-06', 8, '2027-11-06T22:00:00-06:00', '2027-11-07T05:00:00-07:00'],
  ])(
    'in Ciudad Juárez from 22:00 to 05:00 on %s counts %i hours',
    async (date, hours, from, to) => {
      const fixture = await createAttendanceFixture({ timeZone: 'America/Ciudad_Juarez' });
      await fixture.addShift({ date, start: '22:00', end: '05:00' });

      await checkInAndOut(fixture, from, to);

      const { ordinaryMinutes, overtimeMinutes } = await getDayResult(fixture, date);
      expect(ordinaryMinutes + overtimeMinutes).toBe(hours * 60);
    },
  );
});

describe('the week of February 1, with a holiday, a vacation day on a shift, and two rest days', () => {
  async function createWeek() {
    const fixture = await createAttendanceFixture();
    const { company, employee, addShift } = fixture;
    await addShift({ date: '2027-02-02' });
    await createApprovedLeave(company, { employee, startDate: '2027-02-02' });
    for (const date of ['2027-02-03', '2027-02-04', '2027-02-05']) {
      await checkInAndOut(fixture, `${date}T06:00:00-06:00`, `${date}T14:00:00-06:00`);
      await addShift({ date });
    }
    testServer.clock.setTime('2027-02-08T12:00:00-06:00');
    return fixture;
  }

  it('has no alert', async () => {
    const { listItems } = await createWeek();

    await generateAlertsJob.run(testServer.services);

    expect(await listItems('/alerts')).toEqual([]);
  });

  it.each([
    ['2027-02-01', 'holiday'],
    ['2027-02-02', 'leave'],
    ['2027-02-07', 'rest'],
  ])('gives %s the status %s', async (date, status) => {
    expect(await getDayResult(await createWeek(), date)).toMatchObject({ status });
  });

  it('pays all seven days', async () => {
    const { company } = await createWeek();
    const fields = { start: '2027-02-01', end: '2027-02-07', status: 'calculated' };

    const period = await createPeriod(company, fields);

    expect(await fetchLines(company, period)).toMatchObject([{ daysWorked: '7' }]);
  });
});

describe('a flagged check-in', () => {
  it("from an online phone that is 42 minutes behind has the server's time", async () => {
    const { addCheckIn, listItems } = await createAttendanceFixture();

    await addCheckIn({ at: '2027-01-12T17:18:00Z', sentAt: '2027-01-12T17:18:00Z' });

    expect(await listItems('/check-ins')).toMatchObject([
      { at: '2027-01-12T18:00:00.000Z', isFlagged: true, isCounted: true },
    ]);
  });

  it('with a mock location makes a worked day only once it is accepted', async () => {
    const fixture = await createAttendanceFixture();
    const shift = await fixture.addShift({ date: '2027-01-11' });
    const { id } = await fixture.addCheckIn({ at: shift.startsAt, isMocked: true });
    expect(await getDayResult(fixture, shift.date)).toMatchObject({ status: 'absent' });

    await fixture.company.owner.post(`/check-ins/${id}/accept`, { reason: 'La vi en la línea' });

    expect(await getDayResult(fixture, shift.date)).toMatchObject({ status: 'worked' });
  });
});

it('creates each alert once when two servers run the job on one database', async () => {
  const { addShift, listItems } = await createAttendanceFixture();
  await addShift({ date: '2027-12-01' });
  await addShift({ date: '2027-12-02' });
  const secondServer = await startTestServer(testServer.databaseUrl);
  const servers = [testServer, secondServer];
  for (const { clock } of servers) clock.setTime('2027-12-02T06:20:00-06:00');

  await Promise.all(servers.map(({ services }) => generateAlertsJob.run(services))).finally(() =>
    secondServer.api.close(),
  );

  expect(await listItems('/alerts')).toMatchObject([{ type: 'absent' }, { type: 'late' }]);
});
