import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { adjustShift } from '@workforce/server/test/factories/attendance';
import {
  pressButton,
  pressCheckbox,
  pressOption,
  pressText,
} from '../../../../../test/interactions';
import { createRelativePlantShift, openAttendance } from '../../../../../test/plantShifts';

const names = ['Ana Luna', 'Beto Mora', 'Érika Paz'];

async function openRollCall({ company }) {
  await openAttendance(company);
  await pressText(/ present$/);
  await pressButton('Roll call');
}

it("marks all but one at the shift's start", async () => {
  const fixture = await createRelativePlantShift(names);
  await openRollCall(fixture);

  await pressCheckbox('Select all (3)');
  await pressCheckbox('Beto Mora');
  await pressButton('Continue with 2');
  await pressButton('Record 2 entries');

  expect(await screen.findByText('2 of 3 present')).toBeVisible();
  const expected = { at: fixture.shifts[0].startsAt, recordedByName: 'Raúl Garza' };
  expect(await fixture.listItems('/check-ins')).toMatchObject([expected, expected]);
});

it('marks an entry as late with the current time', async () => {
  await openRollCall(await createRelativePlantShift(names));
  await pressCheckbox('Ana Luna');
  await pressButton('Continue with 1');

  await pressOption(/^Now, /);
  await pressButton('Record 1 entry');

  expect(await screen.findByText('Late 1')).toBeVisible();
});

it("opens on the exit after the shift, and saves the shift's end", async () => {
  const fixture = await createRelativePlantShift(names, { hours: -9 });
  await fixture.takeRollCall();
  await openRollCall(fixture);

  await pressCheckbox('Select all (3)');
  await pressButton('Continue with 3');
  await pressButton('Record 3 exits');

  await screen.findByText('Inside 0');
  const [shift] = fixture.shifts;
  expect(await fixture.getShift(shift)).toMatchObject({ checkOutAt: shift.endsAt });
});

it('selects only the employees without the app', async () => {
  const fixture = await createRelativePlantShift(names);
  await fixture.addShift(fixture.key);
  await openRollCall(fixture);

  await pressCheckbox('Only those without the app (3)');

  expect(screen.getByRole('checkbox', { name: fixture.employee.name })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Continue with 3' })).toBeEnabled();
});

it('keeps the selection through a live refetch', async () => {
  const fixture = await createRelativePlantShift(names);
  await openRollCall(fixture);
  await pressCheckbox('Select all (3)');

  await fixture.takeRollCall({ shiftIds: [fixture.shifts[0].id] });

  expect(await screen.findByRole('button', { name: 'Continue with 2' })).toBeEnabled();
});

it('does not select an employee who is scheduled after "Select all"', async () => {
  const fixture = await createRelativePlantShift(names);
  await openRollCall(fixture);
  await pressCheckbox('Select all (3)');

  await fixture.addShift(fixture.key);

  expect(await screen.findByRole('checkbox', { name: fixture.employee.name })).not.toBeChecked();
});

it('keeps the selection through a search without accents', async () => {
  await openRollCall(await createRelativePlantShift(names));
  await pressCheckbox('Select all (3)');

  fireEvent.changeText(screen.getByRole('search'), 'ERIKA');
  await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'Ana Luna' })).toBeNull());
  await pressCheckbox('Érika Paz');

  expect(screen.getByRole('button', { name: 'Continue with 2' })).toBeEnabled();
});

it('names the employee who was marked absent meanwhile', async () => {
  const fixture = await createRelativePlantShift(names);
  await openRollCall(fixture);
  await pressCheckbox('Select all (3)');
  await pressButton('Continue with 3');
  await adjustShift(fixture.company, fixture.shifts[1], { type: 'absent' });

  await pressButton('Record 3 entries');

  expect(await screen.findByText(/^A manual adjustment marks Beto Mora absent/)).toBeVisible();
});
