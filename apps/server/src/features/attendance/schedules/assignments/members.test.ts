import { expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import {
  createEmployee,
  rehireEmployee,
  terminateEmployee,
} from '../../../../../test/factories/employees';
import {
  createPresetPattern,
  createScheduleFixture,
} from '../../../../../test/factories/schedules';
import { findShiftOnDate, finishRuns, listShiftDates } from '../../../../../test/schedules';

const FOUR_DAYS = { startDate: '2027-01-13', endDate: '2027-01-16' };

/** Ana, Beto and Sofía are in crews A, B and C of the weekly rotation. */
async function createRotationFixture() {
  const fixture = await createScheduleFixture();
  const { company, project, sendAssignment } = fixture;
  const ana = await createEmployee(company, { name: 'Ana Ríos', projectId: project.id });
  const beto = await createEmployee(company, { name: 'Beto Luna', projectId: project.id });
  const { id: patternId } = await createPresetPattern(company, 'weeklyRotation');
  const assignment = await getBody(sendAssignment({ patternId, crewCount: 3 }));
  const path = `/schedule-assignments/${assignment.id}`;

  async function listCrews(query = '') {
    await finishRuns(company);
    const { items } = await getBody(company.owner.get(`${path}/members${query}`));
    return items.map(({ name, crewIndex }) => [name.split(' ')[0], crewIndex]);
  }
  return { ...fixture, ana, beto, assignment, path, listCrews };
}

it('starts each crew on a different week of the rotation', async () => {
  const { company, ana, beto, employee } = await createRotationFixture();

  const shifts = await Promise.all(
    [ana, beto, employee].map((member) => findShiftOnDate(company, member, '2027-01-18')),
  );

  expect(shifts.map(({ start }) => start)).toEqual(['14:00', '22:00', '06:00']);
});

it('puts a newcomer to the project in the smallest crew, and moves nobody', async () => {
  const { company, project, beto, path, listCrews } = await createRotationFixture();
  await getBody(
    company.owner.post(`${path}/move-members`, { employeeIds: [beto.id], crewIndex: 0 }),
  );

  await createEmployee(company, { name: 'Abel Mora', projectId: project.id });

  expect(await listCrews()).toEqual([
    ['Abel', 1],
    ['Ana', 0],
    ['Beto', 0],
    ['Sofía', 2],
  ]);
});

it("gives a moved employee the new crew's shifts", async () => {
  const { company, ana, path } = await createRotationFixture();
  await finishRuns(company);

  await getBody(
    company.owner.post(`${path}/move-members`, { employeeIds: [ana.id], crewIndex: 1 }),
  );

  expect(await findShiftOnDate(company, ana, '2027-01-13')).toMatchObject({ start: '14:00' });
});

it('returns 422 for a move to a crew that the assignment lacks', async () => {
  const { company, ana, path } = await createRotationFixture();

  const response = await company.owner.post(`${path}/move-members`, {
    employeeIds: [ana.id],
    crewIndex: 3,
  });

  expect(response).toMatchObject({ status: 422, body: { errors: { crewIndex: {} } } });
});

it('splits the members again when crewCount changes', async () => {
  const { company, path } = await createRotationFixture();

  const assignment = await getBody(company.owner.patch(path, { crewCount: 2 }));

  expect(assignment.crewSizes).toEqual([2, 1]);
});

it.each([
  ['?crewIndex=1', [['Beto', 1]]],
  ['?search=sofia', [['Sofía', 2]]],
])('filters the members by %s', async (query, expectedCrews) => {
  const { listCrews } = await createRotationFixture();

  expect(await listCrews(query)).toEqual(expectedCrews);
});

it('removes from the crews an employee who leaves the project', async () => {
  const { company, project, ana, listCrews } = await createRotationFixture();

  await getBody(company.owner.post(`/projects/${project.id}/unassign`, { employeeIds: [ana.id] }));

  expect(await listCrews()).toEqual([
    ['Beto', 1],
    ['Sofía', 2],
  ]);
});

it("follows the dates of an employee's time in the project", async () => {
  const { company, project, sendAssignment } = await createScheduleFixture();
  const newcomer = await createEmployee(company);
  await getBody(sendAssignment());
  const employeeIds = [newcomer.id];

  await company.owner.post(`/projects/${project.id}/assign`, {
    employeeIds,
    validFrom: '2027-01-20',
  });
  await company.owner.post(`/projects/${project.id}/unassign`, {
    employeeIds,
    validFrom: '2027-01-22',
  });

  expect(await listShiftDates(company, newcomer)).toEqual(['2027-01-20', '2027-01-21']);
});

it('starts a new hire on the hire date', async () => {
  const { company, project, sendAssignment } = await createScheduleFixture();
  await getBody(sendAssignment(FOUR_DAYS));

  const hire = await createEmployee(company, { projectId: project.id, hireDate: '2027-01-15' });

  expect(await listShiftDates(company, hire)).toEqual(['2027-01-15', '2027-01-16']);
});

it('restores the shifts when a termination is cancelled', async () => {
  const { company, employee, sendAssignment } = await createScheduleFixture();
  await getBody(sendAssignment(FOUR_DAYS));
  await finishRuns(company);
  await terminateEmployee(company, employee, '2027-01-13');
  expect(await listShiftDates(company, employee)).toEqual(['2027-01-13']);

  await getBody(company.owner.post(`/employees/${employee.id}/cancel-termination`));

  expect(await listShiftDates(company, employee)).toHaveLength(4);
});

it('resumes on the date of a rehire', async () => {
  const { company, project, employee, sendAssignment } = await createScheduleFixture();
  await getBody(sendAssignment(FOUR_DAYS));
  await terminateEmployee(company, employee, '2027-01-11');
  await finishRuns(company);

  const terms = { hireDate: '2027-01-16', dailyWage: '400.00', projectId: project.id };
  await rehireEmployee(company, employee, terms);

  expect(await listShiftDates(company, employee)).toEqual(['2027-01-16']);
});

it('adds and removes the members of a selection', async () => {
  const { company, employee, sendAssignment } = await createScheduleFixture();
  const newcomer = await createEmployee(company);
  const { id } = await getBody(sendAssignment({ ...FOUR_DAYS, employeeIds: [employee.id] }));
  await finishRuns(company);

  await company.owner.post(`/schedule-assignments/${id}/add-members`, {
    employeeIds: [newcomer.id],
  });
  await company.owner.post(`/schedule-assignments/${id}/remove-members`, {
    employeeIds: [employee.id],
  });

  expect(await listShiftDates(company, newcomer)).toHaveLength(4);
  expect(await listShiftDates(company, employee)).toEqual([]);
});

it("returns 409 for adding a member to a project's assignment", async () => {
  const { company, ana, path } = await createRotationFixture();

  expect(await company.owner.post(`${path}/add-members`, { employeeIds: [ana.id] })).toMatchObject({
    status: 409,
    body: { code: 'MEMBERS_FOLLOW_PROJECT' },
  });
});
