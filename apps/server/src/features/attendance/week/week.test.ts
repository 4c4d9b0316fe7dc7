import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture, markShiftWorked } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createEmployee, terminateEmployee } from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import { createPlant } from '../../../../test/factories/plants';
import { createProject } from '../../../../test/factories/projects';

// The tests run at noon on Tuesday, January 12.
const MONDAY = '2027-01-11';
const THURSDAY = '2027-01-14';

function listWeeks({ listItems, plant }, query = '') {
  return listItems(`/employee-weeks?date=${THURSDAY}&plantId=${plant.id}${query}`);
}

async function listNames(fixture, query = '') {
  return (await listWeeks(fixture, query)).map(({ name }) => name);
}

async function listCounts({ listItems, plant }) {
  const days = await listItems(`/week-headcounts?date=${THURSDAY}&plantId=${plant.id}`);
  return days.map(({ scheduledCount }) => scheduledCount);
}

describe('GET /employee-weeks', () => {
  it('returns Monday to Sunday, with the worked and the planned hours', async () => {
    const fixture = await createAttendanceFixture();
    await markShiftWorked(fixture.company, await fixture.addShift({ date: MONDAY }));
    await fixture.addShift({ date: THURSDAY, start: '22:00', end: '06:00' });

    const [week] = await listWeeks(fixture);

    expect(week.days.map(({ status }) => status).join(' ')).toBe(
      'worked rest rest scheduled rest rest rest',
    );
    expect(week.worked).toEqual({ ordinaryMinutes: 8 * 60, overtimeMinutes: 0 });
    // A night workday has 7 hours.
    expect(week.planned).toEqual({ ordinaryMinutes: (8 + 7) * 60, overtimeMinutes: 60 });
  });

  it("lists an employee of the plant's project who has no shift", async () => {
    const fixture = await createAttendanceFixture();
    const project = await createProject(fixture.company, { plant: fixture.plant });
    await createEmployee(fixture.company, { name: 'Abel Ríos Luna', projectId: project.id });

    expect(await listNames(fixture)).toEqual(['Abel Ríos Luna']);
  });

  it('lists an employee who checked in at the plant without a shift', async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addCheckIn({ at: `${MONDAY}T00:10:00-06:00` });

    expect(await listNames(fixture)).toEqual([fixture.employee.name]);
  });

  it('omits an employee whose shifts are at another plant or in another week', async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addShift({ date: THURSDAY, plant: await createPlant(fixture.company) });
    await fixture.addShift({ date: '2027-01-10', start: '23:00', end: '05:00' });

    expect(await listNames(fixture)).toEqual([]);
  });

  it('omits an employee of the project who left before the week', async () => {
    const fixture = await createAttendanceFixture();
    const { id: projectId } = await createProject(fixture.company, { plant: fixture.plant });
    const employee = await createEmployee(fixture.company, { projectId });
    await terminateEmployee(fixture.company, employee, '2027-01-10');

    expect(await listNames(fixture)).toEqual([]);
  });

  it('searches without accents', async () => {
    const fixture = await createAttendanceFixture();
    const employee = await createEmployee(fixture.company, { name: 'Abel Ríos Luna' });
    await fixture.addShift({ date: THURSDAY });
    await fixture.addShift({ date: THURSDAY, employee });

    expect(await listNames(fixture, '&search=rios')).toEqual(['Abel Ríos Luna']);
  });

  it('pages through every employee by name when no plant is given', async () => {
    const { company, employee } = await createAttendanceFixture();
    await createEmployee(company, { name: 'Abel Ríos Luna' });
    const path = `/employee-weeks?date=${MONDAY}&limit=1`;

    const { nextCursor } = await getBody(company.owner.get(path));

    expect(await getBody(company.owner.get(`${path}&cursor=${nextCursor}`))).toMatchObject({
      items: [{ id: employee.id }],
      nextCursor: null,
    });
  });
});

describe('GET /week-headcounts', () => {
  it("counts an employee once a day, and only at the shift's plant", async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addShift({ date: THURSDAY, end: '10:00' });
    await fixture.addShift({ date: THURSDAY, start: '12:00', end: '16:00' });
    await fixture.addShift({ date: MONDAY, plant: await createPlant(fixture.company) });

    expect(await listCounts(fixture)).toEqual([0, 0, 0, 1, 0, 0, 0]);
  });

  it('omits an employee on leave', async () => {
    const fixture = await createAttendanceFixture();
    const { company, employee } = fixture;
    await fixture.addShift({ date: THURSDAY });
    await fixture.addShift({ date: '2027-01-15' });
    await createApprovedLeave(company, { employee, type: 'unpaid', startDate: THURSDAY });

    expect(await listCounts(fixture)).toEqual([0, 0, 0, 0, 1, 0, 0]);
  });

  it('marks a holiday', async () => {
    const { listItems } = await createAttendanceFixture();

    const [monday] = await listItems('/week-headcounts?date=2027-02-03');

    expect(monday).toMatchObject({ date: '2027-02-01', isHoliday: true });
  });
});

it.each(['employee-weeks', 'week-headcounts'])('denies %s without attendance', async (path) => {
  const client = await createMember(await createTestCompany(), { payroll: 'read' });

  expect((await client.get(`/${path}?date=${MONDAY}`)).status).toBe(403);
});

it("shows nothing of another company's plant", async () => {
  const { plant, addShift } = await createAttendanceFixture();
  await addShift({ date: THURSDAY });
  const { owner } = await createTestCompany();

  const response = await owner.get(`/employee-weeks?date=${MONDAY}&plantId=${plant.id}`);

  expect(response.body.items).toEqual([]);
});
