import { screen } from '@testing-library/react-native';
import { addDays } from '@workforce/domain/calendar';
import { getBody } from '@workforce/server/test/client';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressElement,
  pressOption,
} from '../../../../test/interactions';
import { createRelativePlantShift, openAttendance } from '../../../../test/plantShifts';

/** Ana and Beto have not arrived, and a third employee was absent on the last `dayCount` days. */
async function openSelection(dayCount = 1) {
  const fixture = await createRelativePlantShift(['Ana Luna', 'Beto Mora']);
  const { company, employee, key } = fixture;
  await getBody(
    company.owner.post('/shift-schedules', {
      ...key,
      employeeIds: [employee.id],
      startDate: addDays(key.date, -dayCount),
      endDate: addDays(key.date, -1),
    }),
  );
  await openAttendance(company);
  await pressButton('Resolve several alerts');
  return fixture;
}

async function selectAlertType(label) {
  await pressButton('Type');
  await pressOption(label);
}

it('resolves the selected alerts with one note', async () => {
  const { listItems } = await openSelection();

  await pressCheckbox('Ana Luna');
  await pressCheckbox('Beto Mora');
  await pressButton('Continue with 2');
  await fillField('Note', 'Se retrasó el transporte');
  await pressButton('Resolve 2 alerts');

  expect(await screen.findByText('Select all (1)')).toBeVisible();
  const expected = { type: 'late', note: 'Se retrasó el transporte' };
  expect(await listItems('/alerts?status=resolved')).toMatchObject([expected, expected]);
});

it('resolves a mixed selection only after the choice whether absences are excused', async () => {
  const { listItems } = await openSelection();
  await pressCheckbox('Select all (3)');
  await pressButton('Continue with 3');
  await pressButton('Gave notice');
  await pressButton('Resolve 3 alerts');
  await screen.findByText('Required');

  await pressOption('Excused absence');
  await pressButton('Resolve 3 alerts');

  expect(await screen.findByText('3 alerts resolved. 1 shift excused.')).toBeOnTheScreen();
  expect(await listItems('/shifts?status=excused')).toHaveLength(1);
});

it('resolves every alert of a type, also beyond the first page of 50', async () => {
  const { listItems } = await openSelection(60);

  await selectAlertType('Absent');
  await pressCheckbox('Select all (60)');
  await pressButton('Continue with 60');
  await pressOption('Unexcused absences');
  await pressButton('No answer');
  await pressButton('Resolve 60 alerts');

  await screen.findByText('60 alerts resolved.');
  expect(await listItems('/alerts?status=open')).toHaveLength(2);
});

it("filters by one plant's shift", async () => {
  await openSelection();
  await screen.findByText('Select all (3)');

  await pressButton('Shift');
  const [, newestShift] = await screen.findAllByRole('radio');
  await pressElement(newestShift);

  expect(await screen.findByText('Select all (2)')).toBeVisible();
});

it('leaves open an alert that arises after the count was shown', async () => {
  const { key, employee, addShift, listItems } = await openSelection();
  await selectAlertType('Late');
  await pressCheckbox('Select all (2)');
  await pressButton('Continue with 2');
  await addShift(key);

  await pressButton('Transport');
  await pressButton('Resolve 2 alerts');

  await screen.findByText('2 alerts resolved.');
  expect(await listItems('/alerts?status=open&type=late')).toMatchObject([
    { employeeId: employee.id },
  ]);
});

it('counts an alert that was resolved meanwhile', async () => {
  const { shifts, takeRollCall } = await openSelection();
  await selectAlertType('Late');
  await pressCheckbox('Select all (2)');
  await pressButton('Continue with 2');
  await takeRollCall({ shiftIds: [shifts[0].id] });

  await pressButton('Transport');
  await pressButton('Resolve 2 alerts');

  expect(await screen.findByText('1 alert resolved. 1 was already resolved.')).toBeOnTheScreen();
});
