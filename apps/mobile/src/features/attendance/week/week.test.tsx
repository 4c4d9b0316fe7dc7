import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, getLocalDate, getWeekStart, listDates } from '@workforce/domain/calendar';
import { createAttendanceFixture } from '@workforce/server/test/factories/attendance';
import { createMember } from '@workforce/server/test/factories/companies';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { createApprovedLeave } from '@workforce/server/test/factories/leaves';
import { createPlant } from '@workforce/server/test/factories/plants';
import { openSection, pressButton, pressText } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

/** So that every shift of the week is still to come. */
function getNextMonday({ timeZone }) {
  return addDays(getWeekStart(getLocalDate(new Date(), timeZone)), 7);
}

async function openNextWeek(company, level = 'write') {
  await renderSignedInApp(await createMember(company, { attendance: level }), company);
  await openSection('Attendance');
  await pressButton('Schedules and records');
  await pressText('Week');
  await pressButton('Next week');
}

it("shows a week's planned overtime, and how many are scheduled on each day", async () => {
  const { company, addShift } = await createAttendanceFixture();
  const monday = getNextMonday(company);
  for (const date of listDates(monday, addDays(monday, 2))) await addShift({ date, end: '15:00' });

  await openNextWeek(company);

  // Three days of 9 hours, each 1 over the daily limit.
  expect(await screen.findByText('27 h planned')).toBeVisible();
  expect(screen.getByText('3 h overtime planned')).toBeVisible();
  expect(await screen.findAllByLabelText(/, 1 scheduled$/)).toHaveLength(3);
});

it('opens a shift from its cell', async () => {
  const { company, addShift } = await createAttendanceFixture();
  await addShift({ date: addDays(getNextMonday(company), 1) });
  await openNextWeek(company);

  await pressButton(/Tue, .*Scheduled, 06:00–14:00/);

  expect(await screen.findByRole('button', { name: 'Edit shift' })).toBeVisible();
});

it('adds a shift from an empty cell', async () => {
  const { company, plant } = await createAttendanceFixture();
  await createPlant(company, { name: 'Planta Sur' });
  await openNextWeek(company);

  await pressButton(/Wed, .*Add a shift/);
  await pressButton('Plant');
  await pressText(plant.name);
  await pressButton('Schedule 1 shift');

  expect(await screen.findByLabelText(/Wed, .*Scheduled, 06:00–14:00/)).toBeVisible();
});

it('shows leave in place of the shift', async () => {
  const { company, employee, addShift } = await createAttendanceFixture();
  const date = addDays(getNextMonday(company), 1);
  await addShift({ date });
  await createApprovedLeave(company, { employee, type: 'sick', startDate: date });

  await openNextWeek(company);

  expect(await screen.findByText('Sick')).toBeVisible();
});

it('finds an employee by name', async () => {
  const { company, employee } = await createAttendanceFixture();
  await createEmployee(company, { name: 'Abel Ríos Luna' });
  await openNextWeek(company);
  await screen.findByText(employee.name);

  await act(async () => fireEvent.changeText(screen.getByPlaceholderText('Search'), 'rios'));

  await waitFor(() => expect(screen.queryByText(employee.name)).toBeNull());
  expect(screen.getByText('Abel Ríos Luna')).toBeVisible();
});

it('offers a reader neither a schedule nor a shift', async () => {
  const { company, employee } = await createAttendanceFixture();

  await openNextWeek(company, 'read');

  await screen.findByText(employee.name);
  expect(await screen.findByRole('button', { name: 'Assign a schedule' })).toBeDisabled();
  expect(screen.queryByLabelText(/Add a shift/)).toBeNull();
});
