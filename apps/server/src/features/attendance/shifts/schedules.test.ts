import { describe, expect, it } from 'vitest';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createEmployee, terminateEmployee } from '../../../../test/factories/employees';

/** Monday January 18 to Sunday January 24. */
function sendSchedule({ company, plant, employee }, fields = {}) {
  return company.owner.post('/shift-schedules', {
    plantId: plant.id,
    employeeIds: [employee.id],
    startDate: '2027-01-18',
    endDate: '2027-01-24',
    start: '06:00',
    end: '14:00',
    ...fields,
  });
}

describe('POST /shift-schedules', () => {
  it('creates a shift for each employee on each chosen weekday', async () => {
    const fixture = await createAttendanceFixture();
    const employeeIds = [fixture.employee.id, (await createEmployee(fixture.company)).id];

    const response = await sendSchedule(fixture, { employeeIds, weekdays: [1, 7] });

    expect(response).toMatchObject({ status: 201, body: { createdCount: 4, skippedCount: 0 } });
    expect(await fixture.listItems(`/shifts?employeeId=${employeeIds[1]}`)).toMatchObject([
      { date: '2027-01-24' },
      { date: '2027-01-18' },
    ]);
  });

  it('creates nothing on a repeat, also a concurrent one', async () => {
    const fixture = await createAttendanceFixture();

    const responses = await Promise.all([sendSchedule(fixture), sendSchedule(fixture)]);

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 7]);
  });

  it('skips the days before hireDate', async () => {
    const fixture = await createAttendanceFixture();
    const employee = await createEmployee(fixture.company, { hireDate: '2027-01-23' });

    const response = await sendSchedule({ ...fixture, employee });

    expect(response.body).toEqual({ createdCount: 2, skippedCount: 5 });
  });

  it('names the employee and date of an overlap, and saves nothing', async () => {
    const fixture = await createAttendanceFixture();
    await fixture.addShift({ date: '2027-01-20', start: '13:00', end: '21:00' });

    const response = await sendSchedule(fixture);

    expect(response.body).toMatchObject({
      code: 'SHIFT_OVERLAP',
      parameters: { employeeName: fixture.employee.name, date: '2027-01-20' },
    });
    expect(await fixture.listItems('/shifts')).toHaveLength(1);
  });

  it.each([
    [{ endDate: '2027-01-17' }, 'endDate', 'SCHEDULE_ENDS_BEFORE_START'],
    [{ startDate: '2027-01-01', endDate: '2027-04-03' }, 'endDate', 'SCHEDULE_TOO_LONG'],
    [{ endDate: '2027-01-19', weekdays: [7] }, 'weekdays', 'NO_MATCHING_DATES'],
    [{ startDate: 'tomorrow' }, 'startDate', 'INVALID_VALUE'],
    [{ employeeIds: [] }, 'employeeIds', 'TOO_FEW'],
  ])('rejects %j at %s', async (fields, field, code) => {
    const response = await sendSchedule(await createAttendanceFixture(), fields);

    expect(response).toMatchObject({ status: 422, body: { errors: { [field]: { code } } } });
  });

  it("rejects another company's employee at employeeIds", async () => {
    const { employee } = await createAttendanceFixture();

    const response = await sendSchedule({ ...(await createAttendanceFixture()), employee });

    expect(response.body.errors).toMatchObject({ employeeIds: { code: 'NOT_FOUND' } });
  });

  it('skips the days after a scheduled termination', async () => {
    const fixture = await createAttendanceFixture();
    await terminateEmployee(fixture.company, fixture.employee, '2027-01-20');

    const response = await sendSchedule(fixture);

    expect(response.body).toEqual({ createdCount: 3, skippedCount: 4 });
  });

  it('rejects a terminated employee by name', async () => {
    const fixture = await createAttendanceFixture();
    const { name } = await terminateEmployee(fixture.company, fixture.employee, '2027-01-12');

    const response = await sendSchedule(fixture);

    expect(response.body.errors.employeeIds).toMatchObject({
      code: 'SHIFT_FOR_TERMINATED',
      parameters: { employeeName: name },
    });
  });
});
