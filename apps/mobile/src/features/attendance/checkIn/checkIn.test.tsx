import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getPlantShiftKey } from '@workforce/domain/attendance/day/schemas';
import { offsetNorth } from '@workforce/domain/projects/geofence';
import {
  createAttendanceFixture,
  getRelativeShiftTimes,
} from '@workforce/server/test/factories/attendance';
import { createApprovedLeave } from '@workforce/server/test/factories/leaves';
import { createPlant } from '@workforce/server/test/factories/plants';
import { createClockFixture } from '@workforce/server/test/factories/timeClocks';
import { createPosition, openCheckIn, RECEIVED_TEXT } from '../../../../test/attendance';
import {
  openSection,
  pressButton,
  pressElement,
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

  it('that never resolves has a message and Retry after 15 seconds', async () => {
    const { device } = await openCheckIn(await createAttendanceFixture(), {
      permission: 'undetermined',
    });
    jest.spyOn(device.location, 'watchPosition').mockReturnValue(jest.fn());
    const button = await screen.findByRole('button', { name: 'Use my location' });
    jest.useFakeTimers();

    try {
      await pressElement(button);
      await act(() => jest.advanceTimersByTimeAsync(14_999));
      expect(screen.getByText('Finding your position…')).toBeVisible();
      await act(() => jest.advanceTimersByTimeAsync(1));

      expect(screen.getByText(/Your position could not be found/)).toBeVisible();
      expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
    } finally {
      jest.useRealTimers();
    }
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

describe('the screen', () => {
  it("shows the shift and the check-in in the plant's time zone, not the phone's", async () => {
    // No test machine is expected in this zone, which is 8 hours 45 minutes ahead of UTC.
    const fixture = await createAttendanceFixture({ timeZone: 'Australia/Eucla' });
    const shift = await fixture.addShift(getRelativeShiftTimes(fixture.plant, { hours: -1 }));
    await fixture.addCheckIn({ at: shift.startsAt });

    await openCheckIn(fixture);

    expect(await screen.findByText(shift.start)).toBeVisible();
    expect(screen.getByText(new RegExp(`^Shift: .*${shift.start}–${shift.end}`))).toBeVisible();
  });

  it('replaces the shift with a notice once a leave is approved, and still allows a check-in', async () => {
    const fixture = await createAttendanceFixture();
    const { company, employee, plant } = fixture;
    const { date } = await fixture.addShift(getRelativeShiftTimes(plant, { minutes: 5 }));
    await openCheckIn(fixture);
    await screen.findByText(/^Shift: /);

    await createApprovedLeave(company, { employee, type: 'sick', startDate: date });

    expect(await screen.findByText(/You are on approved leave today/)).toBeVisible();
    expect(screen.queryByText(/^Shift: /)).toBeNull();
    expect(getCheckInButton()).toBeEnabled();
  });

  it('offers Check out after a roll call, and says who marked the entry', async () => {
    const fixture = await createAttendanceFixture();
    const shift = await fixture.addShift(getRelativeShiftTimes(fixture.plant, { hours: -1 }));
    const rollCall = { ...getPlantShiftKey(shift), kind: 'in', shiftIds: [shift.id] };
    await fixture.company.owner.post('/roll-calls', rollCall);

    await openCheckIn(fixture);

    expect(await screen.findByText('Marked by Olivia Dueñas in the roll call')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Check out' })).toBeVisible();
  });

  it("offers Check out after a time clock's entry, and names that source", async () => {
    const fixture = await createClockFixture();
    const shift = await fixture.addShift(getRelativeShiftTimes(fixture.plant, { hours: -1 }));
    await fixture.importTimes([`${shift.date} ${shift.start}`]);

    await openCheckIn(fixture);

    expect(await screen.findByText('Recorded by the time clock')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Check out' })).toBeVisible();
  });

  it('offers Check in again after a supervisor rejects the check-in', async () => {
    const fixture = await createAttendanceFixture();
    const { id } = await fixture.addCheckIn({ at: new Date().toISOString(), isMocked: true });
    await fixture.company.owner.post('/check-in-reviews', {
      checkInIds: [id],
      isAccepted: false,
      reason: 'No llegó',
    });

    await openCheckIn(fixture);

    expect(await screen.findByText('Your supervisor rejected it: No llegó')).toBeVisible();
    expect(getCheckInButton()).toBeVisible();
  });
});
