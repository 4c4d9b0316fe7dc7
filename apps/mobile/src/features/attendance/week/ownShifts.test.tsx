import { screen, within } from '@testing-library/react-native';
import { addDays, getLocalDate } from '@workforce/domain/calendar';
import { createAttendanceFixture } from '@workforce/server/test/factories/attendance';
import { createApprovedLeave } from '@workforce/server/test/factories/leaves';
import { openSection, setDeviceValue, waitUntilCached } from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

async function openOwnShifts({ client, company }) {
  const app = await renderSignedInApp(client, company);
  await openSection('My shifts');
  return app;
}

function getFutureDate({ plant }, dayCount) {
  return addDays(getLocalDate(new Date(), plant.timeZone), dayCount);
}

async function findInNextShift(text) {
  return within(await screen.findByTestId('next-shift')).findByText(text);
}

it('shows the next shift with its plant and break, as soon as it is scheduled', async () => {
  const fixture = await createAttendanceFixture();
  await openOwnShifts(fixture);
  await screen.findByText('No upcoming shifts');

  const breaks = [{ start: '10:00', minutes: 30, isPaid: true }];
  await fixture.addShift({ date: getFutureDate(fixture, 2), breaks });

  expect(await findInNextShift('06:00–14:00')).toBeVisible();
  expect(await findInNextShift(fixture.plant.name)).toBeVisible();
  expect(await findInNextShift(/Break at 10:00, 30.min/)).toBeVisible();
});

it('shows approved leave, and the shift after it as the next', async () => {
  const fixture = await createAttendanceFixture();
  const { company, employee, addShift } = fixture;
  const startDate = getFutureDate(fixture, 2);
  await addShift({ date: startDate });
  await addShift({ date: addDays(startDate, 1), start: '14:00', end: '22:00' });
  await createApprovedLeave(company, { employee, type: 'sick', startDate });

  await openOwnShifts(fixture);

  expect(await findInNextShift('14:00–22:00')).toBeVisible();
  expect(screen.getByText('Sick leave')).toBeVisible();
});

it('is readable offline after a restart, without having been opened', async () => {
  const fixture = await createAttendanceFixture();
  await fixture.addShift({ date: getFutureDate(fixture, 2) });
  const { device, restartApp } = await renderSignedInApp(fixture.client, fixture.company);
  await waitUntilCached(device, 'upcomingDays');
  await setDeviceValue(device.isConnected, false);

  await restartApp();
  await openSection('My shifts');

  expect(await findInNextShift('06:00–14:00')).toBeVisible();
});
