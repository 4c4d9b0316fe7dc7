import { screen } from '@testing-library/react-native';
import { getRelativeShiftTimes } from '@workforce/server/test/factories/attendance';
import { createMember } from '@workforce/server/test/factories/companies';
import {
  createCorrectionFixture,
  getShiftTarget,
} from '@workforce/server/test/factories/corrections';
import { openCheckIn } from '../../../../test/attendance';
import {
  fillField,
  openSection,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

function addPastShift({ plant, addShift }, dayCount) {
  const { date } = getRelativeShiftTimes(plant, { days: -dayCount });
  return addShift({ date, start: '06:00', end: '14:00' });
}

/** Each day has a shift with a check-in at 06:00, and a request for its check-out. */
async function createRequests(...dayCounts) {
  const fixture = await createCorrectionFixture();
  const requests = [];
  for (const dayCount of dayCounts) {
    const shift = await addPastShift(fixture, dayCount);
    await fixture.addCheckIn({ at: shift.startsAt });
    requests.push(await fixture.addRequest({ ...getShiftTarget(shift), checkOutTime: '14:00' }));
  }
  return { ...fixture, requests };
}

describe('an employee', () => {
  async function openOwnDay(fixture, rowText) {
    await openCheckIn(fixture);
    await openSection('History');
    await pressText(rowText);
  }

  it('asks for a forgotten check-out, and sees the request pending', async () => {
    const fixture = await createCorrectionFixture();
    await fixture.addCheckIn({ at: (await addPastShift(fixture, 2)).startsAt });
    await openOwnDay(fixture, '06:00–…');

    await pressButton('Request a correction');
    await fillField('Reason', 'Me quedé sin batería');
    await pressButton('Send request');

    expect(await screen.findByText('Requested: Out 14:00')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Request a correction' })).toBeNull();
  });

  it('asks to excuse a missed shift', async () => {
    const fixture = await createCorrectionFixture();
    await addPastShift(fixture, 2);
    // On a legal holiday the missed shift is an incident, and not the day's status.
    await openOwnDay(fixture, /^(Absent|Missed a shift)$/);

    await pressButton('Request a correction');
    await pressOption(/Excuse the absence/);
    await fillField('Reason', 'Cita en el IMSS');
    await pressButton('Send request');

    expect(await screen.findByText('Requested: Excuse the absence')).toBeVisible();
  });

  it('withdraws a request', async () => {
    await openOwnDay(await createRequests(2), 'Correction pending');

    await pressButton('Withdraw request');
    await pressDialogButton('Withdraw request');

    expect(await screen.findByText('Withdrawn')).toBeVisible();
  });

  it("sees a rejection's reason without a refresh", async () => {
    const fixture = await createRequests(2);
    await openOwnDay(fixture, 'Correction pending');
    const rejection = { ids: [fixture.requests[0].id], reason: 'Saliste a las 12' };

    await fixture.company.owner.post('/correction-requests/reject', rejection);

    expect(await screen.findByText('Response: Saliste a las 12')).toBeVisible();
  });
});

describe('a supervisor', () => {
  async function openRequests({ company }, level = 'approve') {
    await renderSignedInApp(await createMember(company, { attendance: level }), company);
    await openSection('Attendance');
    await pressButton(/approval/i);
    await pressText(/^Correction/);
  }

  it('approves several requests at once, each shown with its record', async () => {
    const fixture = await createRequests(2, 3);
    await openRequests(fixture);
    expect(await screen.findAllByText('On record: In 06:00')).toHaveLength(2);

    await pressText('Select all');
    await pressButton('Approve 2');
    await pressDialogButton('Approve');

    expect(await screen.findByText('No pending requests')).toBeVisible();
    expect(await fixture.listItems('/correction-requests?status=approved')).toHaveLength(2);
  });

  it('rejects a request with a reason', async () => {
    const fixture = await createRequests(2);
    await openRequests(fixture);

    await pressText('Requested: Out 14:00');
    await pressButton('Reject');
    await fillField('Reason', 'Saliste a las 12');
    await pressButton('Reject request');
    await screen.findByText('No pending requests');
    await pressOption('Rejected');

    expect(await screen.findByText('Response: Saliste a las 12')).toBeVisible();
  });

  it('cannot decide with attendance: write', async () => {
    await openRequests(await createRequests(2), 'write');

    await screen.findByText('Requested: Out 14:00');

    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});
