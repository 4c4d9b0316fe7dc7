import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { offsetNorth } from '@workforce/domain/projects/geofence';
import {
  createAttendanceFixture,
  getRelativeShiftTimes,
} from '@workforce/server/test/factories/attendance';
import { createTestCompany } from '@workforce/server/test/factories/companies';
import { createLinkedEmployee } from '@workforce/server/test/factories/employees';
import { openCheckIn, PENDING_TEXT, RECEIVED_TEXT } from '../../../../../test/attendance';
import {
  openSection,
  pressButton,
  pressText,
  reopenApp,
  setDeviceValue,
  signIn,
  waitUntilCached,
} from '../../../../../test/interactions';

async function disconnectAfterCaching(device) {
  for (const queryName of ['allPlants', 'upcomingShifts', 'lastCheckIn']) {
    await waitUntilCached(device, queryName);
  }
  await setDeviceValue(device.isConnected, false);
}

async function queueCheckIn(fixture) {
  const app = await openCheckIn(fixture);
  await disconnectAfterCaching(app.device);
  await pressButton('Check in');
  await screen.findByText(PENDING_TEXT);
  return app;
}

it('uploads a check-in and a check-out in order after a restart, with their device times', async () => {
  const fixture = await createAttendanceFixture();
  const { device, restartApp } = await queueCheckIn(fixture);
  await restartApp();
  await pressButton('Check out');
  await screen.findByText(/^2 records saved on your phone/);
  const reconnectionTimeMs = Date.now();

  await setDeviceValue(device.isConnected, true);

  await screen.findByText(RECEIVED_TEXT);
  const [checkOut, checkIn] = await fixture.listItems('/check-ins');
  expect([checkIn.kind, checkOut.kind]).toEqual(['in', 'out']);
  expect(Date.parse(checkOut.at)).toBeLessThan(reconnectionTimeMs);
  expect(Date.parse(checkIn.receivedAt)).toBeLessThan(Date.parse(checkOut.receivedAt));
});

it('resolves the late alert of a timely offline check-in that uploads after a restart', async () => {
  const fixture = await createAttendanceFixture();
  const { device, restartApp } = await openCheckIn(fixture);
  await disconnectAfterCaching(device);
  const shift = await fixture.addShift(getRelativeShiftTimes(fixture.plant, { hours: -3 }));
  const button = await screen.findByRole('button', { name: 'Check in', disabled: false });
  const checkInTime = new Date(Date.parse(shift.startsAt) - 2 * 60_000);
  jest.useFakeTimers({ now: checkInTime });
  fireEvent.press(button);
  jest.useRealTimers();
  await screen.findByText(PENDING_TEXT);
  await restartApp();
  expect(await fixture.listItems('/alerts')).toMatchObject([{ type: 'late', status: 'open' }]);

  await setDeviceValue(device.isConnected, true);

  await screen.findByText(RECEIVED_TEXT);
  expect(await fixture.listItems('/check-ins')).toMatchObject([{ at: checkInTime.toISOString() }]);
  expect(await fixture.listItems('/alerts')).toMatchObject([{ type: 'late', status: 'resolved' }]);
});

it('stores one check-in when the first response is lost', async () => {
  const fixture = await createAttendanceFixture();
  await openCheckIn(fixture);
  const sendRequest = globalThis.fetch;
  let uploadCount = 0;
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    const response = await sendRequest(request, options);
    if (request.method === 'POST' && ++uploadCount === 1) throw new Error('connection reset');
    return response;
  });

  await pressButton('Check in');

  await screen.findByText(RECEIVED_TEXT);
  expect(uploadCount).toBe(2);
  expect(await fixture.listItems('/check-ins')).toHaveLength(1);
});

it('keeps a rejected check-in visible with its reason, also after a restart', async () => {
  const fixture = await createAttendanceFixture();
  const { company, plant } = fixture;
  const { device, restartApp } = await queueCheckIn(fixture);
  await company.owner.patch(`/plants/${plant.id}`, offsetNorth(plant, 920));
  const rejection = /was not accepted. You were 900 m from your plant, and the limit is 200 m/;

  await setDeviceValue(device.isConnected, true);
  await screen.findByText(rejection);
  await restartApp();

  expect(await screen.findByText(rejection)).toBeVisible();
  await pressButton('Dismiss');
  expect(screen.queryByText(rejection)).toBeNull();
});

it('says so when the phone cannot store the check-in', async () => {
  const { device } = await openCheckIn(await createAttendanceFixture());
  await disconnectAfterCaching(device);
  jest.spyOn(device.encryptedStore, 'setItem').mockRejectedValue(new Error('disk is full'));

  await pressButton('Check in');

  expect(await screen.findByText(/Your phone could not save it/)).toBeOnTheScreen();
  expect(screen.queryByText(PENDING_TEXT)).toBeNull();
});

it("has the geofence and tomorrow's shift offline, for an employer that was never selected", async () => {
  const fixture = await createAttendanceFixture();
  await fixture.addShift(getRelativeShiftTimes(fixture.plant, { days: 1 }));
  const ownCompany = await createTestCompany({ owner: fixture.client, name: 'Taller Propio' });
  const { device, restartApp } = await openCheckIn({ ...fixture, company: ownCompany });
  await disconnectAfterCaching(device);
  await restartApp();

  await openSection('Attendance');
  await pressButton(/Change company/);
  await pressText(fixture.company.name);

  expect(await screen.findByText(/^Next shift/)).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Check in', disabled: false })).toBeVisible();
});

it("uploads after three unlock failures at that user's next sign-in, and never for another user", async () => {
  const fixture = await createAttendanceFixture();
  const colleague = await createLinkedEmployee(fixture.company);
  const { device } = await queueCheckIn(fixture);
  device.authenticationResult.setValue('failure');
  async function failUnlockThreeTimes() {
    await reopenApp(device);
    await pressButton('Unlock');
    await pressButton('Unlock');
    await screen.findByLabelText('E-mail, phone or username');
  }

  await failUnlockThreeTimes();
  await setDeviceValue(device.isConnected, true);
  await signIn(colleague.client.account);
  await pressText(fixture.company.name);
  await screen.findByRole('button', { name: 'Check in', disabled: false });
  expect(await fixture.listItems('/check-ins')).toEqual([]);

  await failUnlockThreeTimes();
  await signIn(fixture.client.account);

  await waitFor(async () =>
    expect(await fixture.listItems('/check-ins')).toMatchObject([
      { employeeId: fixture.employee.id },
    ]),
  );
});
