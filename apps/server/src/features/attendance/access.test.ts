import { beforeAll, describe, expect, it } from 'vitest';
import { createAttendanceFixture, markShiftExcused } from '../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../test/factories/companies';
import { createLinkedEmployee, createEmployee } from '../../../test/factories/employees';
import { queryAsSystem, queryAsUser } from '../../../test/sql';
import { DEFAULT_TEST_TIME, testServer } from '../../../test/testServer';

const relations = ['shifts', 'shift_attendance', 'check_ins', 'attendance_adjustments', 'alerts'];

let fixture;
let shift;

// One row in each relation. No test changes them.
beforeAll(async () => {
  testServer.clock.setTime(DEFAULT_TEST_TIME);
  fixture = await createAttendanceFixture();
  shift = await fixture.addShift({ date: '2027-01-12' });
  await fixture.addCheckIn({ at: shift.startsAt });
  await markShiftExcused(fixture.company, shift);
});

async function listReadableRelations(client) {
  const readableRelations = [];
  for (const relation of relations) {
    const rows = await queryAsUser(client, `select id from ${relation}`);
    if (rows.length > 0) readableRelations.push(relation);
  }
  return readableRelations;
}

describe('the select policies', () => {
  const relationsExceptAlerts = relations.slice(0, -1);

  it.each([
    [{ attendance: 'read' }, relations],
    [{ payroll: 'read' }, relationsExceptAlerts],
    [{ employees: 'approve', projects: 'approve', dashboard: 'read' }, []],
  ])('show a member with %j: %j', async (accessLevels, expectedRelations) => {
    const member = await createMember(fixture.company, accessLevels);

    expect(await listReadableRelations(member)).toEqual(expectedRelations);
  });

  it('show an employee their own records', async () => {
    expect(await listReadableRelations(fixture.client)).toEqual(relationsExceptAlerts);
  });

  it('show nothing to a colleague', async () => {
    const { client } = await createLinkedEmployee(fixture.company);

    expect(await listReadableRelations(client)).toEqual([]);
  });

  it("show nothing to another company's employee with the same id", async () => {
    const { client } = await createLinkedEmployee(await createTestCompany(), {
      id: fixture.employee.id,
    });

    expect(await listReadableRelations(client)).toEqual([]);
  });
});

describe('the write policies', () => {
  it.each([
    `update shifts set end_time = '15:00' returning id`,
    'delete from shifts returning id',
    `update alerts set note = 'Nota' returning id`,
  ])('match no row for attendance: read in "%s"', async (statement) => {
    const reader = await createMember(fixture.company, { attendance: 'read' });

    expect(await queryAsUser(reader, statement)).toEqual([]);
  });

  it('reject a check-in for another employee, also from an owner', async () => {
    const columns = 'company_id, employee_id, plant_id, kind, at, lat, lng, accuracy_m, distance_m';
    const statement = `insert into check_ins (${columns}) select ${columns} from check_ins`;

    await expect(queryAsUser(fixture.company.owner, statement)).rejects.toThrow(
      'row-level security',
    );
  });

  it.each([
    ['shifts', 'company_id, employee_id, plant_id, date, start_time, end_time'],
    ['attendance_adjustments', 'company_id, employee_id, shift_id, type, reason, author_name'],
  ])("reject an employee's insert into %s", async (table, columns) => {
    const statement = `insert into ${table} (${columns}) select ${columns} from ${table}`;

    await expect(queryAsUser(fixture.client, statement)).rejects.toThrow('row-level security');
  });
});

describe('final rows', () => {
  it.each([
    'update check_ins set at = now()',
    'update check_ins set is_mocked = false',
    'delete from check_ins',
    `update attendance_adjustments set reason = 'Otra'`,
    'delete from attendance_adjustments',
  ])(`reject "%s", also from the database's owner`, async (statement) => {
    await expect(queryAsSystem(statement)).rejects.toThrow('RECORD_IS_FINAL');
  });
});

describe('the routes', () => {
  it("return 404 for a colleague's shift to an employee who also has payroll", async () => {
    const { id: employeeId } = await createEmployee(fixture.company);
    const clerk = await createMember(fixture.company, { payroll: 'write' }, { employeeId });

    expect(await clerk.get(`/shifts/${shift.id}`)).toMatchObject({ status: 404 });
  });

  it('return 403 for every write with attendance: read', async () => {
    const reader = await createMember(fixture.company, { attendance: 'read' });

    const responses = await Promise.all([
      reader.post('/shifts', {}),
      reader.post('/shift-schedules', {}),
      reader.patch(`/shifts/${shift.id}`, {}),
      reader.delete(`/shifts/${shift.id}`),
      reader.post(`/shifts/${shift.id}/adjustments`, {}),
      reader.post(`/check-ins/${shift.id}/accept`, {}),
      reader.post(`/alerts/${shift.id}/resolve`, {}),
    ]);

    expect(responses.map(({ status }) => status)).toEqual(Array(7).fill(403));
  });

  it.each(['/shifts', '/alerts'])(
    'give a supervisor the name but no identifier in %s',
    async (path) => {
      const supervisor = await createMember(fixture.company, { attendance: 'approve' });

      const { body } = await supervisor.get(path);

      expect(body.items).toMatchObject([{ employeeName: fixture.employee.name }]);
      expect(JSON.stringify(body)).not.toMatch(/wage|curp|nss|clabe/i);
    },
  );
});
