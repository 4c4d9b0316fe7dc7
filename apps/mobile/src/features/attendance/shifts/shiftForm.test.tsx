import { screen, waitFor } from '@testing-library/react-native';
import { createAttendanceFixture } from '@workforce/server/test/factories/attendance';
import { fillField, pressButton, pressElement, pressText } from '../../../../test/interactions';
import { openAttendance } from '../../../../test/plantShifts';

/** Opens the form of a nine-hour shift from its absent alert. */
async function openShiftForm() {
  const fixture = await createAttendanceFixture();
  const shift = await fixture.addShift({ date: '2026-12-07', start: '08:00', end: '17:00' });
  await openAttendance(fixture.company);
  await pressText(fixture.employee.name);
  await pressText('View or adjust the shift');
  await pressButton('Edit shift');
  return { ...fixture, shift };
}

it('shows the overtime of a shift before it is saved', async () => {
  await openShiftForm();

  expect(await screen.findByText(/^9\sh a week, of which 1\sh is overtime/)).toBeVisible();
});

it('takes an unpaid break out of the hours', async () => {
  await openShiftForm();

  await pressText('Add a break');
  await fillField('Minutes', '60');
  await pressElement(screen.getByRole('switch', { name: 'Counts as working time' }));

  expect(await screen.findByText(/^8\sh a week, with no overtime/)).toBeVisible();
});

it('saves a break', async () => {
  const { shift, getShift } = await openShiftForm();

  await pressText('Add a break');
  await pressButton('Save');

  await waitFor(async () =>
    expect((await getShift(shift)).breaks).toEqual([{ start: '12:30', minutes: 30, isPaid: true }]),
  );
});
