import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import { createShift } from '../../../../../test/factories/attendance';
import { createMember } from '../../../../../test/factories/companies';
import {
  createScheduleFixture,
  createTemplate,
  sendPattern,
} from '../../../../../test/factories/schedules';
import { finishRuns, listGeneratedShifts } from '../../../../../test/schedules';
import { queryAsUser } from '../../../../../test/sql';

async function createDailyPattern(company, start, end) {
  const template = await createTemplate(company, { name: start, start, end });
  return getBody(sendPattern(company, [template], { name: start }));
}

it('lets a supervisor with only attendance assign a project', async () => {
  const { company, project, sendAssignment } = await createScheduleFixture();
  const supervisor = await createMember(company, { attendance: 'write' });

  expect(await sendAssignment({}, supervisor)).toMatchObject({
    status: 201,
    body: { projectName: project.name, crewSizes: [1], isEnded: false },
  });
});

it('returns the first result for a repeated id', async () => {
  const { sendAssignment } = await createScheduleFixture();
  const id = randomUUID();

  const [first, second] = await Promise.all([sendAssignment({ id }), sendAssignment({ id })]);

  expect([first.status, second.body]).toEqual([201, first.body]);
});

it("prefers an employee's selection to the project, and then returns to the project", async () => {
  const { company, employee, sendAssignment } = await createScheduleFixture();
  const { id: patternId } = await createDailyPattern(company, '14:00', '22:00');
  const dates = { startDate: '2027-01-14', endDate: '2027-01-14' };
  await getBody(sendAssignment({ ...dates, patternId, employeeIds: [employee.id] }));

  await getBody(sendAssignment({ endDate: '2027-01-15' }));

  const shifts = await listGeneratedShifts(company, employee);
  expect(shifts.map(({ start }) => start)).toEqual(['06:00', '14:00', '06:00']);
});

it("returns 409 naming an overlap with the employee's own shift", async () => {
  const { company, plant, employee, sendAssignment } = await createScheduleFixture();
  await createShift(company, { employee, plant, date: '2027-01-19', start: '22:00', end: '07:00' });

  expect(await sendAssignment()).toMatchObject({
    status: 409,
    body: {
      code: 'SCHEDULE_OVERLAP',
      parameters: { employeeName: employee.name, date: '2027-01-20', otherHours: '22:00–07:00' },
    },
  });
});

it('returns 409 for an overlap at the change from one assignment to the next', async () => {
  const { company, sendAssignment } = await createScheduleFixture();
  const { id: patternId } = await createDailyPattern(company, '19:00', '07:00');
  await getBody(sendAssignment({ patternId }));

  expect(await sendAssignment({ startDate: '2027-04-05' })).toMatchObject({
    status: 409,
    body: { parameters: { date: '2027-04-05', otherDate: '2027-04-04' } },
  });
});

it('accepts an existing shift with the same plant and times in place of a generated one', async () => {
  const { company, plant, employee, sendAssignment } = await createScheduleFixture();
  const shift = await createShift(company, { employee, plant, date: '2027-01-13' });

  await getBody(sendAssignment({ endDate: '2027-01-13' }));

  expect(await listGeneratedShifts(company, employee)).toEqual([shift]);
});

it.each([
  ['endDate', { endDate: '2027-01-12' }],
  ['crewCount', { crewCount: 2 }],
  ['employeeIds', { employeeIds: [] }],
  ['employeeIds', { employeeIds: [randomUUID()] }],
  ['patternId', { patternId: randomUUID() }],
  ['plantId', { plantId: randomUUID() }],
  ['projectId', { projectId: randomUUID() }],
])('returns 422 at %s for %j', async (field, fields) => {
  const { sendAssignment } = await createScheduleFixture();

  const response = await sendAssignment(fields);

  expect([response.status, Object.keys(response.body.errors)]).toEqual([422, [field]]);
});

it('pages the current assignments, latest first, before the ended', async () => {
  const { company, sendAssignment } = await createScheduleFixture();
  const earlier = await getBody(sendAssignment());
  const later = await getBody(sendAssignment());
  const ended = await getBody(sendAssignment({ startDate: '2027-01-04', endDate: '2027-01-11' }));

  const first = await getBody(company.owner.get('/schedule-assignments?limit=1'));
  const rest = await getBody(company.owner.get(`/schedule-assignments?cursor=${first.nextCursor}`));

  expect([...first.items, ...rest.items]).toEqual([later, earlier, ended]);
});

it("marks a project's assignment as replaced once a later one has started", async () => {
  const { company, sendAssignment } = await createScheduleFixture();
  await getBody(sendAssignment({ startDate: '2027-01-04' }));
  await getBody(sendAssignment({ startDate: '2027-01-12' }));
  await getBody(sendAssignment({ startDate: '2027-01-18' }));

  const { items } = await getBody(company.owner.get('/schedule-assignments'));

  expect(items.map(({ isReplaced }) => isReplaced)).toEqual([false, false, true]);
});

it('returns 403 to a member whose level is read', async () => {
  const { company, sendAssignment } = await createScheduleFixture();

  const response = await sendAssignment({}, await createMember(company, { attendance: 'read' }));

  expect(response.status).toBe(403);
});

it.each([
  'shift_templates',
  'shift_patterns',
  'schedule_assignments',
  'schedule_members',
  'schedule_runs',
  'schedule_exceptions',
])('hides %s from another company and from a member without attendance', async (table) => {
  const { company, employee, sendAssignment } = await createScheduleFixture();
  await getBody(sendAssignment());
  const [shift] = await listGeneratedShifts(company, employee);
  await getBody(company.owner.delete(`/shifts/${shift.id}`));
  await finishRuns(company);
  const clerk = await createMember(company, { payroll: 'approve' });
  const otherOwner = (await createScheduleFixture()).company.owner;
  const listRows = (client) =>
    queryAsUser(client, `select id from ${table} where company_id = $1`, [company.id]);

  expect(await listRows(company.owner)).not.toEqual([]);
  expect([await listRows(clerk), await listRows(otherOwner)]).toEqual([[], []]);
});
