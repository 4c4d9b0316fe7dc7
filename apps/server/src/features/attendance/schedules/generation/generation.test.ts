// The clock starts on Tuesday 2027-01-12 at 12:00 in the plant, which is UTC−6.
import { expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import { createShift, markShiftExcused } from '../../../../../test/factories/attendance';
import {
  createScheduleFixture,
  createTemplate,
  sendPattern,
} from '../../../../../test/factories/schedules';
import {
  findShiftOnDate,
  finishRuns,
  listGeneratedShifts,
  listShiftDates,
} from '../../../../../test/schedules';
import { queryAsSystem } from '../../../../../test/sql';
import { testServer } from '../../../../../test/testServer';
import { extendSchedulesJob } from '../jobs';

async function createAssignedFixture(fields = {}) {
  const fixture = await createScheduleFixture();
  const assignment = await getBody(fixture.sendAssignment(fields));
  const shifts = await listGeneratedShifts(fixture.company, fixture.employee);
  const editTemplate = (changes) =>
    getBody(fixture.company.owner.patch(`/shift-templates/${fixture.template.id}`, changes));
  return { ...fixture, assignment, shifts, editTemplate };
}

async function runDailyJobAt(instant) {
  testServer.clock.setTime(instant);
  await extendSchedulesJob.run(testServer.services, undefined);
}

it("generates shifts in the server's job and reports the run's progress", async () => {
  const { company, sendAssignment } = await createScheduleFixture();

  await getBody(sendAssignment({ endDate: '2027-01-19' }));

  await expect
    .poll(async () => (await getBody(company.owner.get('/schedule-runs'))).items, {
      timeout: 10_000,
    })
    .toContainEqual(
      expect.objectContaining({ status: 'finished', processedCount: 1, createdCount: 7 }),
    );
});

it("generates five weeks ahead, through that week's Sunday", async () => {
  const { shifts } = await createAssignedFixture();

  expect(shifts.at(-1).date).toBe('2027-02-21');
});

it('creates the shift in progress for a new assignment, and none that has ended', async () => {
  const { shifts } = await createAssignedFixture({ startDate: '2027-01-04' });

  expect(shifts[0]).toMatchObject({ date: '2027-01-12', status: 'missing' });
});

it("keeps tonight's shift when a new assignment is edited to hours that have started", async () => {
  const { company, employee, template, sendAssignment } = await createScheduleFixture();
  const templatePath = `/shift-templates/${template.id}`;
  await getBody(company.owner.patch(templatePath, { start: '22:00', end: '06:00' }));
  await getBody(sendAssignment({ startDate: '2027-01-12' }));
  await finishRuns(company);

  await getBody(company.owner.patch(templatePath, { start: '06:00', end: '14:00' }));

  expect(await findShiftOnDate(company, employee, '2027-01-12')).toMatchObject({ start: '22:00' });
});

it('creates no shift in progress on the rest day of a replaced assignment', async () => {
  const { company, employee, sendAssignment } = await createScheduleFixture();
  const night = await createTemplate(company, { name: 'Tercero', start: '22:00', end: '06:00' });
  const pattern = await getBody(sendPattern(company, [null, night], { name: 'Alterno' }));
  const dates = { startDate: '2027-01-12', endDate: '2027-01-12' };
  await getBody(sendAssignment({ ...dates, patternId: pattern.id }));

  await getBody(sendAssignment(dates));

  expect(await listShiftDates(company, employee)).toEqual([]);
});

it('adds a week each Monday and keeps the existing rows', async () => {
  const { company, employee, shifts } = await createAssignedFixture();

  await runDailyJobAt('2027-01-18T06:05:00Z');

  const extendedShifts = await listGeneratedShifts(company, employee);
  expect(extendedShifts.slice(0, -7).map(({ id }) => id)).toEqual(shifts.map(({ id }) => id));
});

it('requests one daily run however often the job runs', async () => {
  const { company } = await createAssignedFixture();
  await runDailyJobAt('2027-01-13T06:05:00Z');
  await finishRuns(company);
  const { items } = await getBody(company.owner.get('/schedule-runs'));

  await runDailyJobAt('2027-01-13T20:00:00Z');

  expect((await getBody(company.owner.get('/schedule-runs'))).items).toEqual(items);
});

it('creates no started shift when it catches up after an outage', async () => {
  const { company, employee } = await createAssignedFixture();

  await runDailyJobAt('2027-03-02T18:00:00Z');

  const dates = await listShiftDates(company, employee);
  expect(dates.find((date) => date > '2027-02-21')).toBe('2027-03-03');
});

it('creates each shift once when two processes take the same run', async () => {
  const { company, employee, sendAssignment } = await createScheduleFixture();
  await getBody(sendAssignment({ endDate: '2027-01-15' }));

  await Promise.all([finishRuns(company), finishRuns(company)]);

  expect(await listShiftDates(company, employee)).toHaveLength(3);
});

it('applies a template edit only to shifts that have not started', async () => {
  const { company, employee, editTemplate } = await createAssignedFixture({
    endDate: '2027-01-15',
  });
  testServer.clock.setTime('2027-01-14T12:10:00Z');

  await editTemplate({ start: '07:00' });

  const shifts = await listGeneratedShifts(company, employee);
  expect(shifts.map(({ start }) => start)).toEqual(['06:00', '06:00', '07:00']);
});

it('keeps a future shift that has an adjustment', async () => {
  const { company, employee, assignment, shifts } = await createAssignedFixture();
  await markShiftExcused(company, shifts[2]);

  await getBody(company.owner.delete(`/schedule-assignments/${assignment.id}`));

  expect(await listShiftDates(company, employee)).toEqual([shifts[2].date]);
});

it('deletes the shifts after a new endDate', async () => {
  const { company, employee, assignment } = await createAssignedFixture();

  await company.owner.patch(`/schedule-assignments/${assignment.id}`, { endDate: '2027-01-14' });

  expect(await listShiftDates(company, employee)).toEqual(['2027-01-13', '2027-01-14']);
});

it('keeps the times of a shift that a supervisor edited', async () => {
  const { company, employee, shifts, editTemplate } = await createAssignedFixture();
  await getBody(company.owner.patch(`/shifts/${shifts[1].id}`, { start: '15:00', end: '20:00' }));

  await editTemplate({ start: '07:00' });

  expect(await findShiftOnDate(company, employee, shifts[1].date)).toMatchObject({
    start: '15:00',
  });
});

it('does not restore a shift that a supervisor deleted', async () => {
  const { company, employee, shifts, editTemplate } = await createAssignedFixture();
  await getBody(company.owner.delete(`/shifts/${shifts[1].id}`));

  await editTemplate({ start: '07:00' });

  expect(await listShiftDates(company, employee)).not.toContain(shifts[1].date);
});

it('does not undo the move of a shift to another date', async () => {
  const { company, employee, shifts, editTemplate } = await createAssignedFixture({
    endDate: '2027-01-14',
  });
  await getBody(company.owner.patch(`/shifts/${shifts[0].id}`, { date: '2027-01-16' }));

  await editTemplate({ start: '07:00' });

  expect(await listShiftDates(company, employee)).toEqual(['2027-01-14', '2027-01-16']);
});

it.each([
  [false, ['2027-01-31', '2027-02-02']],
  [true, ['2027-01-31', '2027-02-01', '2027-02-02']],
])(
  'with includesHolidays %s, generates %j around Constitution Day',
  async (includesHolidays, dates) => {
    const range = { startDate: '2027-01-31', endDate: '2027-02-02' };

    const { shifts } = await createAssignedFixture({ ...range, includesHolidays });

    expect(shifts.map(({ date }) => date)).toEqual(dates);
  },
);

it('follows a company holiday that is added and then deleted', async () => {
  const { company, employee } = await createAssignedFixture();

  const holiday = await getBody(
    company.owner.post('/holidays', { date: '2027-01-20', name: 'Feria' }),
  );
  expect(await listShiftDates(company, employee)).not.toContain('2027-01-20');

  await getBody(company.owner.delete(`/holidays/${holiday.id}`));
  expect(await listShiftDates(company, employee)).toContain('2027-01-20');
});

it('skips and reports a later overlap, until its cause is deleted', async () => {
  const { company, plant, employee } = await createAssignedFixture();
  const shift = await createShift(company, { employee, plant, date: '2027-02-23', start: '10:00' });

  await runDailyJobAt('2027-01-18T06:05:00Z');
  expect(await listShiftDates(company, employee)).toContain('2027-02-24');
  expect((await getBody(company.owner.get('/schedule-overlaps'))).items).toMatchObject([
    { employeeName: employee.name, date: '2027-02-23', otherShiftId: shift.id },
  ]);

  await getBody(company.owner.delete(`/shifts/${shift.id}`));
  expect(await findShiftOnDate(company, employee, '2027-02-23')).toMatchObject({ start: '06:00' });
  expect((await getBody(company.owner.get('/schedule-overlaps'))).items).toEqual([]);
});

it('logs one routine audit row for each statement of a run', async () => {
  const { company, editTemplate } = await createAssignedFixture({ endDate: '2027-01-19' });

  await editTemplate({ start: '07:00' });
  await finishRuns(company);

  expect(
    await queryAsSystem(
      `select action, record_count, is_routine from audit_log
       where company_id = $1 and entity = 'shifts' order by id`,
      [company.id],
    ),
  ).toEqual(
    ['insert', 'delete', 'insert'].map((action) => ({ action, recordCount: 7, isRoutine: true })),
  );
});
