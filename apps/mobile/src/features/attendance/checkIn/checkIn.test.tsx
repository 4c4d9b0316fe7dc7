import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { offsetNorth } from '@workforce/domain/projects/geofence';
import {
  createAttendanceFixture,
  getRelativeShiftTimes,
} from '@workforce/server/test/factories/attendance';
import { createPlant } from '@workforce/server/test/factories/plants';
import { createPosition, openCheckIn, RECEIVED_TEXT } from '../../../../test/attendance';
import {
  openSection,
  pressButton,
  pressOption,
  reopenApp,
  setDeviceValue,
} from '../../../../test/interactions';

const INSIDE_TEXT = 'You are at the plant, 20 m from its center.';

function getCheckInButton() {
  return screen.getByRole('button', { name: 'Check in' });
}

describe('location', () => {
  it('is explained before the permission is requested', async () => {
    const { device } = await openCheckIn(await createAttendanceFixture(), {
      permission: 'undetermined',
    });
    await screen.findByText(/needs your location to confirm/);
    expect(device.locationPermission.getValue()).toBe('undetermined');

    await pressButton('Use my location');

    expect(await screen.findByText(INSIDE_TEXT)).toBeVisible();
  });

  it('has the settings link once the user declines the request', async () => {
    const { device } = await openCheckIn(await createAttendanceFixture(), {
      permission: 'undetermined',
    });
    device.location.requestPermission = async () => 'undetermined';

    await pressButton('Use my location');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeEnabled();
  });

  it.each([
    ['denied', /needs your location to confirm/],
    ['approximate', /Turn on precise location/],
  ])(
    'that is %s has an explanation, the settings link and no check-in',
    async (permission, text) => {
      await openCheckIn(await createAttendanceFixture(), { permission });

      expect(await screen.findByText(text)).toBeVisible();
      expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
      expect(getCheckInButton()).toBeDisabled();
    },
  );

  it('enables the button when the employee walks into the radius', async () => {
    const fixture = await createAttendanceFixture();
    const { device } = await openCheckIn(fixture, { position: createPosition(fixture.plant, 201) });
    await screen.findByText(/You are 201 m from the plant/);

    await setDeviceValue(device.position, createPosition(fixture.plant, 200));

    expect(getCheckInButton()).toBeEnabled();
  });

  it('disables the button inside the radius when the accuracy is over 100 m', async () => {
    const fixture = await createAttendanceFixture();

    await openCheckIn(fixture, { position: createPosition(fixture.plant, 20, { accuracyM: 101 }) });

    expect(await screen.findByText(/the signal is weak \(±101 m\)/)).toBeVisible();
    expect(getCheckInButton()).toBeDisabled();
  });

  it('that fails has a message and Retry', async () => {
    const { device } = await openCheckIn(await createAttendanceFixture(), {
      permission: 'undetermined',
    });
    jest.spyOn(device.location, 'watchPosition').mockImplementationOnce((_, onError) => {
      onError();
      return jest.fn();
    });
    await pressButton('Use my location');
    await screen.findByText(/Your position could not be found/);

    await pressButton('Retry');

    expect(await screen.findByText(INSIDE_TEXT)).toBeVisible();
  });

  it.each([
    ['on another tab', () => openSection('History')],
    ['in the background', (device) => setDeviceValue(device.appStatus, 'background')],
    ['behind the lock screen', reopenApp],
  ])('is not watched %s', async (_, leaveScreen) => {
    const { device } = await openCheckIn(await createAttendanceFixture());
    await waitFor(() => expect(device.isWatchingPosition.getValue()).toBe(true));
    device.authenticationResult.setValue('cancelled');

    await leaveScreen(device);

    expect(device.isWatchingPosition.getValue()).toBe(false);
  });

  it('is not reused after the app was in the background', async () => {
    const { device } = await openCheckIn(await createAttendanceFixture());
    await screen.findByText(INSIDE_TEXT);
    device.position.setValue(undefined);

    await reopenApp(device);

    expect(await screen.findByText('Finding your position…')).toBeVisible();
    expect(getCheckInButton()).toBeDisabled();
  });

  it("is measured from the shift's plant, although another plant is nearer", async () => {
    const fixture = await createAttendanceFixture();
    const plant = await createPlant(fixture.company, {
      name: 'Planta B',
      ...offsetNorth(fixture.plant, 5020),
    });
    await fixture.addShift({ plant, ...getRelativeShiftTimes(plant, { minutes: 5 }) });

    await openCheckIn(fixture);

    expect(await screen.findByText(/You are 5 km from the plant/)).toBeVisible();
    expect(screen.getByText('Planta B')).toBeVisible();
  });

  it('that is mocked is recorded, and said to need a supervisor', async () => {
    const fixture = await createAttendanceFixture();
    await openCheckIn(fixture, { position: createPosition(fixture.plant, 20, { isMocked: true }) });

    await pressButton('Check in');

    expect(await screen.findByText(/It counts once your supervisor accepts it/)).toBeVisible();
  });
});

describe('the button', () => {
  it('records one check-in for three fast taps', async () => {
    const fixture = await createAttendanceFixture();
    await openCheckIn(fixture);
    const button = await screen.findByRole('button', { name: 'Check in', disabled: false });

    await act(async () => [button, button, button].forEach((target) => fireEvent.press(target)));

    expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
    await screen.findByText(RECEIVED_TEXT);
    expect(await fixture.listItems('/check-ins')).toMatchObject([{ kind: 'in' }]);
  });

  it('records a check-out after a check-in', async () => {
    const fixture = await createAttendanceFixture();
    await openCheckIn(fixture);
    await pressButton('Check in');

    await pressButton('Check out');

    await screen.findByText(/^Checked out/);
    await screen.findByText(RECEIVED_TEXT);
    expect(await fixture.listItems('/check-ins')).toMatchObject([{ kind: 'out' }, { kind: 'in' }]);
  });

  it('offers Check in when yesterday has no check-out', async () => {
    const fixture = await createAttendanceFixture();
    const { startsAt } = await fixture.addShift(getRelativeShiftTimes(fixture.plant, { days: -1 }));
    await fixture.addCheckIn({ at: startsAt });

    await openCheckIn(fixture);

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeVisible();
    expect(await fixture.listItems('/alerts?status=open')).toMatchObject([
      { type: 'missingCheckout' },
    ]);
  });
});

describe('own history', () => {
  it("shows a shift's result in the plant's time zone", async () => {
    const fixture = await createAttendanceFixture({ timeZone: 'America/Hermosillo' });
    const { date } = getRelativeShiftTimes(fixture.plant, { days: -2 });
    await fixture.addShift({ date, start: '06:00', end: '14:00' });
    await fixture.addCheckIn({ at: `${date}T12:55:00Z` });
    await openCheckIn(fixture);

    await openSection('History');

    expect(await screen.findByRole('button', { name: /06:00–14:00/ })).toHaveTextContent(
      /On time.*In 05:55/,
    );
  });

  it('offers to check in while empty, and then lists the check-in without a shift', async () => {
    await openCheckIn(await createAttendanceFixture());
    await openSection('History');
    await pressButton('Go to Check-in');
    await pressButton('Check in');

    await openSection('History');
    await pressOption('Without a shift');

    expect(await screen.findByText('Planta Apodaca, 20 m from the center')).toBeVisible();
  });
});
