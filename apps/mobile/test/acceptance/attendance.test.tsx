import { screen } from '@testing-library/react-native';
import {
  createAttendanceFixture,
  getRelativeShiftTimes,
} from '@workforce/server/test/factories/attendance';
import { createPosition, openCheckIn, PENDING_TEXT, RECEIVED_TEXT } from '../attendance';
import { openSection, pressButton, setDeviceValue } from '../interactions';
import { renderSignedInApp } from '../renderApp';

it('acceptance check 6: 500 m from a plant with a 200 m radius, the button is disabled and the distance is shown', async () => {
  const fixture = await createAttendanceFixture({ radiusM: 200 });

  await openCheckIn(fixture, { position: createPosition(fixture.plant, 500) });

  expect(await screen.findByText('You are 500 m from the plant. Come within 200 m.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

it('acceptance check 7: a shift that started 20 minutes ago with no check-in lists a warning for late', async () => {
  const { company, plant, employee, addShift } = await createAttendanceFixture();
  await addShift(getRelativeShiftTimes(plant, { minutes: -20 }));
  await renderSignedInApp(company.owner, company);

  await openSection('Attendance');

  expect(await screen.findByText('Warning alerts')).toBeVisible();
  expect(screen.getByRole('button', { name: employee.name })).toHaveTextContent(/Late/);
});

it('acceptance check 11: an offline check-in is queued, then synced on reconnect', async () => {
  const fixture = await createAttendanceFixture();
  const { device } = await openCheckIn(fixture);
  await screen.findByText(fixture.plant.name);
  await setDeviceValue(device.isConnected, false);

  await pressButton('Check in');

  expect(await screen.findByText(PENDING_TEXT)).toBeVisible();
  expect(await fixture.listItems('/check-ins')).toEqual([]);

  await setDeviceValue(device.isConnected, true);

  expect(await screen.findByText(RECEIVED_TEXT)).toBeVisible();
  expect(await fixture.listItems('/check-ins')).toMatchObject([{ kind: 'in', distanceM: 20 }]);
});
