import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createAttendanceFixture } from '../../../../test/factories/attendance';
import { createEmployee } from '../../../../test/factories/employees';

/** The employee works 06:00 to 14:00 from Monday January 18 to Friday. */
async function createFortyHourWeek() {
  const fixture = await createAttendanceFixture();
  const { company, plant, employee } = fixture;
  const schedule = {
    plantId: plant.id,
    employeeIds: [employee.id],
    startDate: '2027-01-18',
    endDate: '2027-01-22',
    start: '06:00',
    end: '14:00',
  };
  await company.owner.post('/shift-schedules', schedule);
  const fetchPreview = async (fields) =>
    (await getBody(company.owner.post('/shift-schedules/preview', { ...schedule, ...fields })))
      .weeks;
  return { ...fixture, fetchPreview };
}

it('adds a Saturday to the week of the employee with the most hours', async () => {
  const { company, employee, fetchPreview } = await createFortyHourWeek();
  const employeeIds = [(await createEmployee(company)).id, employee.id];

  const weeks = await fetchPreview({ employeeIds, startDate: '2027-01-23', endDate: '2027-01-23' });

  expect(weeks).toMatchObject([{ ordinaryMinutes: 46 * 60, overtimeMinutes: 2 * 60 }]);
});

it('counts a shift that already exists once', async () => {
  const { fetchPreview } = await createFortyHourWeek();

  expect(await fetchPreview({})).toMatchObject([{ ordinaryMinutes: 40 * 60, overtimeMinutes: 0 }]);
});

it('leaves out the shift that an edit replaces', async () => {
  const { listItems, fetchPreview } = await createFortyHourWeek();
  const [friday] = await listItems('/shifts');

  const weeks = await fetchPreview({
    startDate: friday.date,
    end: '15:00',
    replacedShiftId: friday.id,
  });

  expect(weeks).toMatchObject([{ ordinaryMinutes: 40 * 60, overtimeMinutes: 60 }]);
});

it('rejects an edit that leaves a break outside its shift', async () => {
  const { company, addShift } = await createAttendanceFixture();
  const breaks = [{ start: '12:00', minutes: 30, isPaid: true }];
  const shift = await addShift({ date: '2027-01-18', breaks });

  const response = await company.owner.patch(`/shifts/${shift.id}`, { end: '11:00' });

  expect(response.body.errors.breaks.code).toBe('BREAK_OUTSIDE_SHIFT');
});
