import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import {
  adjustShift,
  createAttendanceFixture,
  sendCheckIn,
} from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import { createPeriod, fetchLines } from '../../../../test/factories/payroll';

/** A Monday. */
const DATE = '2027-01-11';

function requestDay(client, employee, date = DATE) {
  return client.get(`/attendance-days?employeeId=${employee.id}&startDate=${date}&endDate=${date}`);
}

async function fetchDay({ company, employee }, date = DATE) {
  return (await getBody(requestDay(company.owner, employee, date))).items[0];
}

/** Alternates `in` and `out`. */
async function addCheckIns({ addCheckIn }, times, date = DATE) {
  for (const [index, time] of times.entries()) {
    await addCheckIn({ kind: index % 2 === 0 ? 'in' : 'out', at: `${date}T${time}-06:00` });
  }
}

it("returns a worked day's hours and times, without seconds", async () => {
  const fixture = await createAttendanceFixture();
  const breaks = [{ start: '10:00', minutes: 30, isPaid: false }];
  const shift = await fixture.addShift({ date: DATE, end: '15:00', breaks });
  await addCheckIns(fixture, ['06:10:59', '15:45:01']);

  expect(await fetchDay(fixture)).toMatchObject({
    status: 'worked',
    ordinaryMinutes: 480,
    overtimeMinutes: 20,
    breakMinutes: 30,
    proposal: { status: 'pending', minutes: 45 },
    periods: [
      {
        shift: { id: shift.id, start: '06:00', end: '15:00', breaks },
        checkInAt: '2027-01-11T12:10:00.000Z',
        checkOutAt: '2027-01-11T21:45:00.000Z',
      },
    ],
  });
});

it('deducts the time between an out and the next in', async () => {
  const fixture = await createAttendanceFixture();
  await fixture.addShift({ date: DATE });
  await addCheckIns(fixture, [
    '05:30:00',
    '05:40:00',
    '05:55:00',
    '09:00:00',
    '12:00:00',
    '14:00:00',
  ]);

  expect(await fetchDay(fixture)).toMatchObject({ ordinaryMinutes: 5 * 60 });
});

it('takes the hours of an adjustment over those of the check-ins', async () => {
  const fixture = await createAttendanceFixture();
  const shift = await fixture.addShift({ date: DATE });
  await addCheckIns(fixture, ['06:00:00', '09:00:00', '12:00:00']);
  const times = { checkInTime: '06:00', checkOutTime: '13:50' };
  await adjustShift(fixture.company, shift, { type: 'worked', ...times });

  expect(await fetchDay(fixture)).toMatchObject({ ordinaryMinutes: 470, incidents: ['adjusted'] });
});

it('deducts time away also when an adjustment supplies the first check-in', async () => {
  const fixture = await createAttendanceFixture();
  const shift = await fixture.addShift({ date: DATE });
  await fixture.addCheckIn({ kind: 'out', at: `${DATE}T09:00:00-06:00` });
  await addCheckIns(fixture, ['12:00:00', '14:00:00']);
  await adjustShift(fixture.company, shift, { type: 'worked', checkInTime: '06:00' });

  expect(await fetchDay(fixture)).toMatchObject({ ordinaryMinutes: 5 * 60 });
});

it("dates work without a shift by the plant's clock at its check-in", async () => {
  const fixture = await createAttendanceFixture({ timeZone: 'America/Tijuana' });
  await fixture.addCheckIn({ kind: 'in', at: '2027-01-10T23:30:00-08:00' });
  await fixture.addCheckIn({ kind: 'out', at: '2027-01-11T04:30:00-08:00' });

  expect(await fetchDay(fixture, '2027-01-10')).toMatchObject({
    status: 'worked',
    isSunday: true,
    ordinaryMinutes: 300,
  });
});

it.each([
  [['2027-01-13'], 'unscheduled'],
  [['2027-01-04', '2027-01-13'], 'rest'],
  [['2027-01-03', '2027-01-13'], 'unscheduled'],
])('with shifts on %j, Monday January 11 is %s', async (dates, status) => {
  const fixture = await createAttendanceFixture();
  for (const date of dates) await fixture.addShift({ date });

  expect(await fetchDay(fixture)).toMatchObject({ status });
});

it('ignores a mock location without a shift', async () => {
  const fixture = await createAttendanceFixture();
  await sendCheckIn(fixture.client, fixture.plant, { at: `${DATE}T12:00:00Z`, isMocked: true });

  expect(await fetchDay(fixture)).toMatchObject({ status: 'unscheduled', periods: [] });
});

it('pays a company holiday whose shift was missed', async () => {
  const { company, addShift } = await createAttendanceFixture();
  await addShift({ date: DATE });
  await company.owner.post('/holidays', { date: DATE, name: 'Aniversario' });

  const [line] = await fetchLines(company, await createPeriod(company));

  expect(line.gross).toBe('6000.00');
});

it('returns an employee their own day', async () => {
  const { client, employee, addShift } = await createAttendanceFixture();
  await addShift({ date: DATE });

  expect((await requestDay(client, employee)).body.items).toMatchObject([{ status: 'absent' }]);
});

it("returns 404 for a colleague's day", async () => {
  const { company, client } = await createAttendanceFixture();

  expect((await requestDay(client, await createEmployee(company))).status).toBe(404);
});

it("returns 404 for another company's employee", async () => {
  const { employee } = await createAttendanceFixture();

  expect((await requestDay((await createTestCompany()).owner, employee)).status).toBe(404);
});

it('returns 403 to a member without attendance', async () => {
  const { company, employee } = await createAttendanceFixture();
  const member = await createMember(company, { employees: 'write' });

  expect((await requestDay(member, employee)).status).toBe(403);
});

it('rejects a range of over 366 days', async () => {
  const { company, employee } = await createAttendanceFixture();

  const response = await company.owner.get(
    `/attendance-days?employeeId=${employee.id}&startDate=2026-01-01&endDate=2027-01-02`,
  );

  expect(response.body.errors.endDate.code).toBe('DATE_RANGE_TOO_LONG');
});
