import { screen } from '@testing-library/react-native';
import { getRelativeShiftTimes } from '@workforce/server/test/factories/attendance';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { createLeave } from '@workforce/server/test/factories/leaves';
import { createPlant } from '@workforce/server/test/factories/plants';
import { pressButton, pressOption, pressText } from '../../../../test/interactions';
import { createRelativePlantShift, openAttendance } from '../../../../test/plantShifts';

const names = ['Ana Luna', 'Beto Mora'];

function getRequestedPaths(fetchSpy) {
  // The factories pass a string, and the app a Request.
  return fetchSpy.mock.calls.flatMap(([{ url }]) =>
    url ? new URL(url).pathname.split('/').pop() : [],
  );
}

it('lists only the missing of the tapped plant shift', async () => {
  const { company, key, shifts, addShift, takeRollCall } = await createRelativePlantShift(names);
  await takeRollCall({ shiftIds: [shifts[0].id] });
  await addShift({
    ...key,
    plantId: (await createPlant(company, { name: 'Planta Sur' })).id,
    employee: await createEmployee(company, { name: 'Cira Paz' }),
  });
  await openAttendance(company);

  await pressText('1 of 2 present');

  await screen.findByText('Missing 1');
  expect(await screen.findByRole('button', { name: 'Beto Mora' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Ana Luna|Cira Paz/ })).toBeNull();
});

it('lists who is still inside', async () => {
  const { company, shifts, takeRollCall } = await createRelativePlantShift(names);
  await takeRollCall();
  await takeRollCall({ kind: 'out', shiftIds: [shifts[0].id] });
  await openAttendance(company);
  await pressText('2 of 2 present');

  await pressText('Inside 1');

  expect(await screen.findByRole('button', { name: 'Beto Mora' })).toHaveTextContent(/In \d/);
});

it('lists the shift in progress before one that has ended', async () => {
  const { company, plant, addShift } = await createRelativePlantShift(names);
  await addShift(getRelativeShiftTimes(plant, { hours: -9 }));

  await openAttendance(company);

  const [first, second] = await screen.findAllByText(/ · (In progress|Finished)$/);
  expect(first).toHaveTextContent(/In progress/);
  expect(second).toHaveTextContent(/Finished/);
});

it('calls a missing employee', async () => {
  const { company, key, addShift } = await createRelativePlantShift([]);
  const employee = await createEmployee(company, { name: 'Ana Luna', phone: '8112345678' });
  await addShift({ ...key, employee });
  const { device } = await openAttendance(company);
  await pressText('0 of 1 present');

  await pressButton('Call Ana Luna');

  expect(device.openedUrls).toEqual(['tel:+528112345678']);
});

it('excuses a missing employee who reports an illness', async () => {
  const { company, shifts, getShift } = await createRelativePlantShift(['Ana Luna']);
  await openAttendance(company);
  await pressText('0 of 1 present');
  await pressButton('Ana Luna');

  await pressOption('Not coming: excuse the shift');
  await pressButton('Illness');
  await pressButton('Resolve');

  expect(await screen.findByText('Nobody is missing.')).toBeVisible();
  expect(await getShift(shifts[0])).toMatchObject({ status: 'excused' });
});

it('shows how many approvals wait', async () => {
  const { company, employee, key } = await createRelativePlantShift([]);
  await createLeave(company, { employee, type: 'sick', startDate: key.date });

  await openAttendance(company);

  expect(await screen.findByRole('button', { name: 'Approvals: 1 waiting' })).toBeVisible();
});

it('opens the holidays from the menu', async () => {
  await openAttendance((await createRelativePlantShift([])).company);

  await pressButton('Schedules and records');
  await pressText('Holidays');

  expect(await screen.findByRole('heading', { name: 'Holidays' })).toBeVisible();
});

it('disables the roll call with attendance: read', async () => {
  await openAttendance((await createRelativePlantShift(names)).company, 'read');

  await pressText('0 of 2 present');

  expect(await screen.findByRole('button', { name: 'Roll call' })).toBeDisabled();
});

it('refetches no attendance list of a hidden screen', async () => {
  const { company, shifts, takeRollCall } = await createRelativePlantShift(names);
  await openAttendance(company);
  await pressText('0 of 2 present');
  await pressButton('Roll call');
  await screen.findByText('Select all (2)');
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await takeRollCall({ shiftIds: [shifts[0].id] });
  await screen.findByText('Select all (1)');

  const listPaths = ['plant-attendance', 'shift-attendees', 'alerts', 'open-alert-groups'];
  expect(getRequestedPaths(fetchSpy).filter((path) => listPaths.includes(path))).toEqual([]);
});
