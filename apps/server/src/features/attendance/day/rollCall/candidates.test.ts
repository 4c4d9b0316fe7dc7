import { describe, expect, it } from 'vitest';
import { adjustShift, markShiftExcused } from '../../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../../test/factories/companies';
import { createPlantShiftFixture } from '../../../../../test/factories/plantShifts';

const date = '2027-01-12';

it.each([
  ['in', ['Ana Missing']],
  ['out', ['Beto Inside']],
])('lists as candidates for an %s %j', async (kind, expectedNames) => {
  const names = ['Ana Missing', 'Beto Inside', 'Cira Excused', 'Dino Adjusted'];
  const fixture = await createPlantShiftFixture(names, { date });
  const { company, shifts, takeRollCall, listForKey } = fixture;
  await takeRollCall({ shiftIds: [shifts[1].id] });
  await markShiftExcused(company, shifts[2]);
  await adjustShift(company, shifts[3], { type: 'absent' });

  const candidates = await listForKey('/roll-call-candidates', { kind });

  expect(candidates.map(({ employeeName }) => employeeName)).toEqual(expectedNames);
});

it('says which candidates have an account', async () => {
  const { employee, addShift, listForKey } = await createPlantShiftFixture(['Ana Luna'], { date });
  await addShift({ date });

  expect(await listForKey('/roll-call-candidates', { kind: 'in' })).toMatchObject([
    { employeeName: 'Ana Luna', hasAccount: false },
    { employeeName: employee.name, hasAccount: true },
  ]);
});

describe('a supervisor who works the same shift', () => {
  async function createSupervisedShift() {
    const fixture = await createPlantShiftFixture(['Ana Luna', 'Raúl Garza'], { date });
    const employeeId = fixture.employees[1].id;
    const supervisor = await createMember(fixture.company, { attendance: 'write' }, { employeeId });
    return { ...fixture, supervisor };
  }

  it('is not a candidate in their own list', async () => {
    const { key, supervisor } = await createSupervisedShift();

    const query = new URLSearchParams({ ...key, kind: 'in' });
    const { body } = await supervisor.get(`/roll-call-candidates?${query}`);

    expect(body.items).toMatchObject([{ employeeName: 'Ana Luna' }]);
  });

  it('cannot mark themselves', async () => {
    const { supervisor, sendRollCall } = await createSupervisedShift();

    expect((await sendRollCall({}, supervisor)).body.code).toBe('OWN_RECORD');
  });
});

it('returns 403 for a roll call with attendance: read', async () => {
  const { company, sendRollCall } = await createPlantShiftFixture(['Ana Luna'], { date });
  const reader = await createMember(company, { attendance: 'read' });

  expect(await sendRollCall({}, reader)).toMatchObject({ status: 403 });
});

it("saves no roll call for another company's shifts", async () => {
  const { sendRollCall, listItems } = await createPlantShiftFixture(['Ana Luna'], { date });
  const otherCompany = await createTestCompany();

  expect(await sendRollCall({}, otherCompany.owner)).toMatchObject({ status: 409 });
  expect(await listItems('/check-ins')).toEqual([]);
});
