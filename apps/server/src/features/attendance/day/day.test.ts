import { describe, expect, it } from 'vitest';
import { createAttendanceFixture, markShiftExcused } from '../../../../test/factories/attendance';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { createEmployee, validIdentifiers } from '../../../../test/factories/employees';
import { createApprovedLeave } from '../../../../test/factories/leaves';
import { createPlant } from '../../../../test/factories/plants';
import { createPlantShiftFixture } from '../../../../test/factories/plantShifts';
import { testServer } from '../../../../test/testServer';

// The clock reads 12:00 on this date.
const date = '2027-01-12';

async function createMixedShift() {
  const names = ['Ana Missing', 'Beto Late', 'Cira Left', 'Dino Excused', 'Eva Leave'];
  const fixture = await createPlantShiftFixture(names, { date });
  const { company, employees, shifts, takeRollCall } = fixture;
  await takeRollCall({ shiftIds: [shifts[1].id], timeType: 'now' });
  await takeRollCall({ shiftIds: [shifts[2].id] });
  await takeRollCall({ shiftIds: [shifts[2].id], kind: 'out' });
  await markShiftExcused(company, shifts[3]);
  await createApprovedLeave(company, { employee: employees[4], type: 'unpaid', startDate: date });
  return fixture;
}

describe('GET /plant-attendance', () => {
  it('counts each status of a plant shift', async () => {
    const { listForKey } = await createMixedShift();

    expect(await listForKey('/plant-attendance')).toMatchObject([
      {
        scheduledCount: 4,
        presentCount: 2,
        missingCount: 1,
        excusedCount: 1,
        leaveCount: 1,
        lateCount: 1,
        insideCount: 1,
      },
    ]);
  });

  it('has one item for each plant and hours, across pages', async () => {
    const { company, addShift, listItems } = await createAttendanceFixture();
    const plant = await createPlant(company, { name: 'Planta Sur' });
    await addShift({ date, start: '22:00', end: '05:00' });
    await addShift({ date, plant, employee: await createEmployee(company) });
    await addShift({ date, employee: await createEmployee(company) });
    await addShift({ date });

    const { body } = await company.owner.get(`/plant-attendance?date=${date}&limit=2`);
    const secondPage = await listItems(`/plant-attendance?date=${date}&cursor=${body.nextCursor}`);

    expect([...body.items, ...secondPage]).toMatchObject([
      { plantName: 'Planta Apodaca', start: '06:00', scheduledCount: 2 },
      { plantName: 'Planta Sur', start: '06:00', scheduledCount: 1 },
      { plantName: 'Planta Apodaca', start: '22:00', scheduledCount: 1 },
    ]);
  });

  it.each([
    ['05:00', 1],
    ['06:15', 1],
    ['08:00', 0],
  ])("with includeInProgress at %s lists last night's shift %i times", async (time, count) => {
    const { addShift, listItems } = await createAttendanceFixture();
    await addShift({ date, start: '22:00', end: '06:00' });
    testServer.clock.setTime(`2027-01-13T${time}:00-06:00`);

    const items = await listItems('/plant-attendance?date=2027-01-13&includeInProgress=true');

    expect(items).toHaveLength(count);
  });
});

describe('GET /shift-attendees', () => {
  it.each([
    [{ group: 'missing' }, ['Ana Missing']],
    [{ group: 'late' }, ['Beto Late']],
    [{ group: 'inside' }, ['Beto Late']],
    [{ group: 'leave' }, ['Dino Excused', 'Eva Leave']],
    [{ search: 'círa' }, ['Cira Left']],
    [{ end: '15:00' }, []],
  ])('with %j lists %j', async (query, expectedNames) => {
    const { listForKey } = await createMixedShift();

    const attendees = await listForKey('/shift-attendees', query);

    expect(attendees.map(({ employeeName }) => employeeName)).toEqual(expectedNames);
  });

  it('has the note of a resolved alert', async () => {
    const { company, listForKey } = await createPlantShiftFixture(['Ana Luna'], { date });
    const [{ alert }] = await listForKey('/shift-attendees');

    await company.owner.post(`/alerts/${alert.id}/resolve`, { note: 'Viene en camino' });

    expect(await listForKey('/shift-attendees')).toMatchObject([
      { alert: { type: 'late', status: 'resolved', note: 'Viene en camino' } },
    ]);
  });
});

describe.each([
  '/plant-attendance',
  '/shift-attendees',
  '/roll-call-candidates',
  '/open-alert-groups',
  '/alerts',
])('GET %s', (path) => {
  async function createShiftWithPhone() {
    const { company, client, key, addShift } = await createPlantShiftFixture([], { date });
    const fields = { phone: '8112345678', dailyWage: '417.35', ...validIdentifiers };
    await addShift({ date, employee: await createEmployee(company, fields) });
    return { company, client, url: `${path}?${new URLSearchParams({ ...key, kind: 'in' })}` };
  }

  it('shows attendance: read no wage or identifier', async () => {
    const { company, url } = await createShiftWithPhone();
    const supervisor = await createMember(company, { attendance: 'read' });

    const { body } = await supervisor.get(url);

    expect(body.items).toHaveLength(1);
    for (const value of ['417.35', ...Object.values(validIdentifiers)]) {
      expect(JSON.stringify(body)).not.toContain(value);
    }
  });

  it('returns 403 to an employee, and to payroll', async () => {
    const { company, client, url } = await createShiftWithPhone();
    const payrollClerk = await createMember(company, { payroll: 'approve' });

    expect(await client.get(url)).toMatchObject({ status: 403 });
    expect(await payrollClerk.get(url)).toMatchObject({ status: 403 });
  });

  it("lists nothing for another company's plantId", async () => {
    const { url } = await createShiftWithPhone();
    const otherCompany = await createTestCompany();

    expect((await otherCompany.owner.get(url)).body.items).toEqual([]);
  });
});
