import { expect, it } from 'vitest';
import { createMember } from '../../../../test/factories/companies';
import { createEmployee } from '../../../../test/factories/employees';
import {
  createClockFile,
  createClockFixture,
  sendClockFile,
} from '../../../../test/factories/timeClocks';
import { queryAsUser } from '../../../../test/sql';

const FILE = createClockFile('900', ['2027-01-11 06:00']);

it('returns 403 for an import with attendance: read', async () => {
  const { company, plant } = await createClockFixture();
  const reader = await createMember(company, { attendance: 'read' });

  expect(await sendClockFile(reader, plant, FILE)).toMatchObject({ status: 403 });
});

it('lets a supervisor with only attendance link a user and import', async () => {
  const { company, plant, employee, linkUser } = await createClockFixture();
  const supervisor = await createMember(company, { attendance: 'write' });
  await linkUser('900', employee.id, supervisor);

  const { body } = await sendClockFile(supervisor, plant, FILE);

  expect(body.newCount).toBe(1);
  expect(body.linkedUsers.items[0].employee).toEqual({ id: employee.id, name: employee.name });
});

it("returns 409 for a link to the caller's own employee", async () => {
  const { company, linkUser } = await createClockFixture();
  const { id: employeeId } = await createEmployee(company);
  const supervisor = await createMember(company, { attendance: 'write' }, { employeeId });

  expect(await linkUser('900', employeeId, supervisor)).toMatchObject({
    body: { code: 'OWN_RECORD' },
  });
});

it("returns 404 for another company's plant", async () => {
  const [{ company }, { plant }] = [await createClockFixture(), await createClockFixture()];

  expect(await sendClockFile(company.owner, plant, FILE)).toMatchObject({ status: 404 });
});

it("returns 422 for a link to another company's employee", async () => {
  const [{ linkUser }, { employee }] = [await createClockFixture(), await createClockFixture()];

  expect(await linkUser('900', employee.id)).toMatchObject({ status: 422 });
});

it.each(['time_clock_users', 'time_clock_imports'])(
  'hides %s from an employee and from another company',
  async (table) => {
    const { company, employee, client, linkUser, importFile } = await createClockFixture();
    const { company: otherCompany } = await createClockFixture();
    await linkUser('900', employee.id);
    await importFile(FILE);
    const statement = `select id from ${table}`;

    expect(await queryAsUser(company.owner, statement)).toHaveLength(1);
    expect(await queryAsUser(client, statement)).toEqual([]);
    expect(await queryAsUser(otherCompany.owner, statement)).toEqual([]);
  },
);
