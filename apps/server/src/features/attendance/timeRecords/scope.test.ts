import { describe, expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import {
  createEmployee,
  createLinkedEmployee,
  terminateEmployee,
  validIdentifiers,
} from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import { createPlant } from '../../../../test/factories/plants';
import { createProject } from '../../../../test/factories/projects';
import {
  downloadTimeRecord,
  readTimeRecordRows,
  requestTimeRecord,
} from '../../../../test/factories/timeRecords';
import { queryAsSystem } from '../../../../test/sql';

const MONDAY = '2027-01-11';
/** Today. */
const TUESDAY = '2027-01-12';
const { curp } = validIdentifiers;

function readRows({ company, plant }, fields = {}) {
  return readTimeRecordRows(company.owner, { plantId: plant.id, ...fields });
}

describe("a plant's record", () => {
  it('has a former employee through their last day', async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addShift({ date: '2027-01-04' });
    await terminateEmployee(fixture.company, fixture.employee, '2027-01-05');

    const rows = await readRows(fixture, { startDate: '2027-01-04' });

    expect(rows.map((row) => row.Fecha)).toEqual(['2027-01-04', '2027-01-05']);
  });

  it.each(['2027-01-04', '2027-01-06'])(
    'has the unscheduled check-ins after a backdated termination, from %s',
    async (startDate) => {
      const fixture = await createAttendanceFixture();
      await fixture.addCheckIn({ at: '2027-01-06T22:00:00-06:00' });
      await fixture.addCheckIn({ kind: 'out', at: '2027-01-07T06:00:00-06:00' });
      await terminateEmployee(fixture.company, fixture.employee, '2027-01-05');

      expect((await readRows(fixture, { startDate })).at(-1)).toMatchObject({
        Fecha: '2027-01-06',
        Resultado: 'Checadas fuera de la relación laboral',
        'Checadas originales': expect.stringMatching(
          /^Entrada 06\/01\/2027 22:00.*Salida 07\/01\/2027 06:00/,
        ),
      });
    },
  );

  it("keeps the check-out of a last night shift on the employment's last day", async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addShift({ date: '2027-01-05', start: '22:00', end: '06:00' });
    await fixture.addCheckIn({ at: '2027-01-05T22:00:00-06:00' });
    await fixture.addCheckIn({ kind: 'out', at: '2027-01-06T06:00:00-06:00' });
    await terminateEmployee(fixture.company, fixture.employee, '2027-01-05');

    expect(await readRows(fixture, { startDate: '2027-01-05' })).toMatchObject([
      { Fecha: '2027-01-05', Salida: '2027-01-06 06:00' },
    ]);
  });

  it("has a day at another plant, under that plant's name", async () => {
    const fixture = await createAttendanceFixture();
    const plant = await createPlant(fixture.company, { name: 'Planta Saltillo' });
    await fixture.addShift({ date: MONDAY });
    await fixture.addShift({ date: TUESDAY, plant });

    const rows = await readRows(fixture, { endDate: TUESDAY });

    expect(rows.map((row) => row.Planta)).toEqual(['Planta Apodaca', 'Planta Saltillo']);
  });

  it("has an employee of the plant's project with only leave", async () => {
    const fixture = await createAttendanceFixture();
    const { company, plant } = fixture;
    const { id: projectId } = await createProject(company, { plant });
    const employee = await createEmployee(company, { name: 'Abel Ríos Luna', projectId });
    await createApprovedLeave(company, { employee, type: 'sick', startDate: MONDAY });

    expect(await readRows(fixture)).toMatchObject([
      { Nombre: 'Abel Ríos Luna', Resultado: 'Incapacidad' },
    ]);
  });

  it('has every employee once and by name, across batches', async () => {
    const fixture = await createAttendanceFixture();
    const { id: projectId } = await createProject(fixture.company, { plant: fixture.plant });
    const names = ['Ana', 'Beto', 'Cleo', 'Dora', 'Eva', 'Fito', 'Gil'].map(
      (name) => `${name} Paz`,
    );
    for (const name of names.toReversed()) {
      await createEmployee(fixture.company, { name, projectId, hireDate: TUESDAY });
    }

    // A year's batch has six employees.
    const rows = await readRows(fixture, { startDate: '2026-01-13', endDate: TUESDAY });

    expect(rows.map((row) => row.Nombre)).toEqual(names);
  });

  it('ends today', async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addShift({ date: MONDAY });

    expect((await readRows(fixture, { endDate: '2027-01-17' })).at(-1).Fecha).toBe(TUESDAY);
  });
});

describe('the CURP', () => {
  async function downloadAs(accessLevels) {
    const { company, plant, addShift } = await createAttendanceFixture();
    await addShift({ date: MONDAY, employee: await createEmployee(company, { curp }) });
    const client = await createMember(company, { attendance: 'read', ...accessLevels });
    return (await downloadTimeRecord(client, { plantId: plant.id })).toString();
  }

  it.each(['employees', 'payroll'])('is there for a reader of %s', async (module) => {
    expect(await downloadAs({ [module]: 'read' })).toContain(curp);
  });

  it('is omitted with only attendance, and the file says who can export it', async () => {
    const text = await downloadAs({});

    expect(text).not.toContain(curp);
    expect(text).toContain('puede consultar Personal o Nómina');
  });

  it("is in an employee's own record", async () => {
    const { employee, client } = await createLinkedEmployee(await createTestCompany(), { curp });

    expect(await readTimeRecordRows(client, { employeeId: employee.id })).toMatchObject([
      { CURP: curp },
    ]);
  });
});

describe('access', () => {
  it("returns 403 to an employee for the plant's record", async () => {
    const { client, plant } = await createAttendanceFixture();

    expect((await requestTimeRecord(client, { plantId: plant.id })).status).toBe(403);
  });

  it("returns 404 to an employee for a colleague's record", async () => {
    const { client, company } = await createAttendanceFixture();
    const colleague = await createEmployee(company);

    expect((await requestTimeRecord(client, { employeeId: colleague.id })).status).toBe(404);
  });

  it.each(['plant', 'employee'])("returns 404 for another company's %s", async (entity) => {
    const fixture = await createAttendanceFixture();
    const { owner } = await createTestCompany();

    const response = await requestTimeRecord(owner, { [`${entity}Id`]: fixture[entity].id });

    expect(response.status).toBe(404);
  });
});

it.each([
  ['plantId', { plantId: undefined }],
  ['endDate', { endDate: '2027-01-10' }],
  ['endDate', { startDate: '2026-01-01' }],
  ['startDate', { startDate: '2027-01-13', endDate: '2027-01-14' }],
  ['startDate', { startDate: 'ayer' }],
])('rejects %s for %j', async (field, fields) => {
  const { company, plant } = await createAttendanceFixture();

  const response = await requestTimeRecord(company.owner, { plantId: plant.id, ...fields });

  expect(response).toMatchObject({ status: 422, body: { errors: { [field]: {} } } });
});

it('returns 409 for a plant without employees in the range', async () => {
  const { company, plant } = await createAttendanceFixture();

  const response = await requestTimeRecord(company.owner, { plantId: plant.id });

  expect(response).toMatchObject({ status: 409, body: { code: 'TIME_RECORD_EMPTY' } });
});

it('schedules the deletion of the file for after its URL expires', async () => {
  const { client, employee } = await createAttendanceFixture();

  const { url } = await getBody(requestTimeRecord(client, { employeeId: employee.id }));

  const jobs = await queryAsSystem(
    `select from graphile_worker._private_jobs
     where $1 like '/files/' || (payload ->> 'key') || '?%' and run_at > now() + '5 minutes'`,
    [url],
  );
  expect(jobs).toHaveLength(1);
});
