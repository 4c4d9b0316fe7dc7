import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAttendanceFixture,
  getRelativeShiftTimes,
} from '@workforce/server/test/factories/attendance';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { createPlant } from '@workforce/server/test/factories/plants';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../test/interactions';
import { openAttendance } from '../../../test/plantShifts';

/** Opens the alert of a shift that has no check-in. */
async function openAlert(startOffset, level?) {
  const fixture = await createAttendanceFixture();
  const shift = await fixture.addShift(getRelativeShiftTimes(fixture.plant, startOffset));
  await openAttendance(fixture.company, level);
  await pressText(fixture.employee.name);
  return { ...fixture, shift };
}

it('schedules several employees for a week from the empty day', async () => {
  const { company, plant, listItems } = await createAttendanceFixture();
  await createEmployee(company, { name: 'Abel Ríos Luna' });
  await openAttendance(company);

  await pressButton('Add one-off shifts');
  await pressButton('Plant');
  await pressText(plant.name);
  await pressButton('Employees');
  await pressButton('Select all');
  await screen.findByText('2 selected');
  await pressButton('Done');
  for (const checkbox of screen.getAllByRole('checkbox', { checked: false })) {
    await pressText(checkbox.props.accessibilityLabel.slice(0, 3));
  }
  await pressButton('Schedule 14 shifts');

  expect(await screen.findByText(/0 of 2 present|2 scheduled/)).toBeVisible();
  expect(await listItems('/shifts')).toHaveLength(2 * 7);
});

it('counts a check-in and drops its late alert without a refresh', async () => {
  const { company, plant, addShift, addCheckIn } = await createAttendanceFixture();
  const shift = await addShift(getRelativeShiftTimes(plant, { hours: -1 }));
  await openAttendance(company);
  await screen.findByText('1 missing');

  await addCheckIn({ at: shift.startsAt });

  expect(await screen.findByText('1 of 1 present')).toBeVisible();
  expect(await screen.findByText('No open alerts')).toBeVisible();
});

it('resolves a late alert with a note', async () => {
  const { listItems } = await openAlert({ hours: -1 });

  await fillField('Note', 'Se retrasó el transporte');
  await pressButton('Resolve');

  expect(await screen.findByText('No open alerts')).toBeVisible();
  expect(await listItems('/alerts')).toMatchObject([{ note: 'Se retrasó el transporte' }]);
});

it('resolves an absence only after the choice whether it is excused', async () => {
  const { shift, getShift } = await openAlert({ days: -1 });
  await fillField('Note', 'Cita en el IMSS');
  await pressButton('Resolve');
  await screen.findByText('Required');

  await pressOption('Excused absence');
  await pressButton('Resolve');

  await screen.findByText('No open alerts');
  expect(await getShift(shift)).toMatchObject({ status: 'excused' });
});

it('shows a manual adjustment with its author and reason', async () => {
  const { shift } = await openAlert({ days: -1 });
  await pressText('View or adjust the shift');

  await pressButton('Manual adjustment');
  await fillField('Reason', 'Olvidó su teléfono');
  await pressButton('Save');

  expect(await screen.findByText(`Worked ${shift.start}–${shift.end}`)).toBeVisible();
  expect(screen.getByText('Olvidó su teléfono')).toBeVisible();
  expect(screen.getByText(/^Raúl Garza ·/)).toBeVisible();
  expect(await screen.findByText('Resolved automatically')).toBeVisible();
});

it('moves a shift to another plant', async () => {
  const { company, shift, getShift } = await openAlert({ hours: -1 });
  const plant = await createPlant(company, { name: 'Planta Sur' });
  await pressText('View or adjust the shift');

  await pressButton('Edit shift');
  await pressButton('Plant');
  await pressText('Planta Sur');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Manual adjustment' });
  expect(await getShift(shift)).toMatchObject({ plantId: plant.id, start: shift.start });
});

it("changes the end of tomorrow's shift to the next morning", async () => {
  const { company, plant, employee, addShift } = await createAttendanceFixture();
  await addShift({ ...getRelativeShiftTimes(plant, { days: 1 }), start: '18:00', end: '23:00' });
  await openAttendance(company);
  await pressButton('Next day');
  await pressText(/^18:00–23:00/);
  await pressText(employee.name);

  await pressButton('Edit shift');
  await pressButton('End');
  fireEvent.changeText(await screen.findByDisplayValue('23'), '2');
  await pressButton('Done');
  await screen.findByText('Ends on the next day.');
  await pressButton('Save');

  expect(await screen.findByText(/, 18:00–02:00/)).toBeVisible();
});

it('deletes a shift after a confirmation', async () => {
  const { listItems } = await openAlert({ days: -1 });
  await pressText('View or adjust the shift');

  await pressButton('Delete shift');
  await pressDialogButton('Delete shift');

  expect(await screen.findByText('No open alerts')).toBeVisible();
  expect(await listItems('/shifts')).toEqual([]);
});

it('disables every action with attendance: read', async () => {
  await openAlert({ hours: -1 }, 'read');
  expect(await screen.findByRole('button', { name: 'Resolve' })).toBeDisabled();

  await pressText('View or adjust the shift');

  for (const name of ['Manual adjustment', 'Edit shift', 'Delete shift']) {
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  }
});
