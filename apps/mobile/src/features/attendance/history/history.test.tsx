import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  adjustShift,
  createAttendanceFixture,
  getRelativeShiftTimes,
} from '@workforce/server/test/factories/attendance';
import { openCheckIn, RECEIVED_TEXT } from '../../../../test/attendance';
import { openEmployee, pressRecordTab } from '../../../../test/employees';
import { fillField, openSection, pressButton, pressText } from '../../../../test/interactions';

/** A shift two days ago from 06:00 to 16:00 in Hermosillo, worked from 05:55 to 16:45. */
async function createLongShift() {
  const fixture = await createAttendanceFixture({ timeZone: 'America/Hermosillo' });
  const { date } = getRelativeShiftTimes(fixture.plant, { days: -2 });
  const breaks = [{ start: '11:00', minutes: 30, isPaid: false }];
  const shift = await fixture.addShift({ date, start: '06:00', end: '16:00', breaks });
  await fixture.addCheckIn({ at: `${date}T12:55:00Z` });
  await fixture.addCheckIn({ kind: 'out', at: `${date}T23:45:00Z` });
  return { ...fixture, shift };
}

async function openHistory(fixture) {
  await openCheckIn(fixture);
  await openSection('History');
}

it("lists a day with the plant's times, its hours and the week's totals", async () => {
  await openHistory(await createLongShift());

  // 10 hours, less the unpaid 30 minutes.
  expect(await screen.findByRole('button', { name: /05:55–16:45/ })).toHaveTextContent(
    /Worked.*Includes 1 h 30 min of overtime.*45 min awaiting approval.*9 h 30 min/,
  );
  expect(screen.getByText('8 h ordinary · 1 h 30 min overtime')).toBeVisible();
});

it("explains a day's hours", async () => {
  await openHistory(await createLongShift());

  await pressText('05:55–16:45');

  for (const text of ['10 h', 'Unpaid break', '30 min', /^Up to 8 h this day/, '45 min']) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

it('shows the original check-in beside the adjustment, its author and its reason', async () => {
  const fixture = await createLongShift();
  await adjustShift(fixture.company, fixture.shift, { type: 'worked', checkInTime: '07:00' });
  await openHistory(fixture);

  await pressText('07:00–16:45');

  for (const text of [/^In · .*05:55/, 'Worked 07:00', 'Ajuste', /^Olivia Dueñas ·/]) {
    expect(await screen.findByText(text)).toBeVisible();
  }
});

it('offers to check in while empty, and then has the check-in without a shift', async () => {
  await openHistory(await createAttendanceFixture());
  await pressButton('Go to Check-in');
  await pressButton('Check in');
  await screen.findByText(RECEIVED_TEXT);

  await openSection('History');
  await pressText(/^\d\d:\d\d–…$/);

  expect(await screen.findByText('Planta Apodaca, 20 m from the center')).toBeVisible();
});

it('lets a supervisor add the check-out of a day without a shift', async () => {
  const { company, employee, plant, addCheckIn } = await createAttendanceFixture();
  const { date } = getRelativeShiftTimes(plant, { days: -2 });
  await addCheckIn({ at: `${date}T08:00:00-06:00` });
  await openEmployee(company, employee);
  await pressRecordTab('Attendance');
  await pressText('08:00–…');
  await pressButton('Manual adjustment');
  await fillField('Reason', 'Inventario');

  await pressButton(/^Check-out time/);
  const [picker] = screen.UNSAFE_getAllByProps({ use24HourClock: true });
  await act(async () => fireEvent(picker, 'confirm', { hours: 16, minutes: 0 }));
  await pressButton('Save');

  expect(await screen.findByText('Worked 08:00–16:00')).toBeVisible();
});
