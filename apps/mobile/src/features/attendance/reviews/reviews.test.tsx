import { screen, within } from '@testing-library/react-native';
import {
  createAttendanceFixture,
  getRelativeShiftTimes,
} from '@workforce/server/test/factories/attendance';
import { addDuration } from '@workforce/domain/calendar';
import { openApprovalList } from '../../../../test/approvals';
import {
  fillField,
  openSection,
  pressButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

function getPastInstant(duration) {
  return addDuration(new Date(), duration).toISOString();
}

/** One check-in with a mock location, and one that was uploaded late. */
async function openFlaggedCheckIns(level = 'write') {
  const fixture = await createAttendanceFixture();
  await fixture.addCheckIn({ at: getPastInstant({ hours: -1 }), isMocked: true });
  await fixture.addCheckIn({ at: getPastInstant({ hours: -30 }) });
  await openApprovalList(fixture.company, level, 'Flagged check-ins');
  return fixture;
}

async function saveDecision(choice, reason) {
  await pressText(choice);
  await fillField('Reason', reason);
  await pressButton('Save');
}

it('says what is wrong with each check-in, and whether it counts', async () => {
  await openFlaggedCheckIns();

  const mockRow = await screen.findByRole('checkbox', { name: /simulated the location/ });
  const lateRow = screen.getByRole('checkbox', { name: /over 24 hours later/ });

  expect(within(mockRow).getByText('Does not count yet')).toBeVisible();
  expect(within(lateRow).getByText('Counts for now')).toBeVisible();
});

it('accepts all pending check-ins with one reason', async () => {
  const { listItems } = await openFlaggedCheckIns();

  await pressText('Select all 2');
  await pressButton('Decide on 2');
  await saveDecision('Accept', 'Falló la red de la planta');

  expect(await screen.findByText('Nothing to review')).toBeVisible();
  const reviewed = { isCounted: true, reviews: [{ authorName: 'Raúl Garza' }] };
  expect(await listItems('/check-ins')).toMatchObject([reviewed, reviewed]);
});

it('leaves a check-in that arrives after "Select all" unselected', async () => {
  const { addCheckIn } = await openFlaggedCheckIns();
  await pressText('Select all 2');

  await addCheckIn({ kind: 'out', at: getPastInstant({ minutes: -1 }), isMocked: true });

  await screen.findByText('Select all 3');
  expect(screen.getByRole('button', { name: 'Decide on 2' })).toBeEnabled();
});

it('changes a decision, and shows both', async () => {
  await openFlaggedCheckIns();
  await pressText('An app simulated the location.');
  await pressButton('Decide on 1');
  await saveDecision('Accept', 'La vi en la línea');

  await pressOption('Decided');
  await pressText('Accepted');
  await saveDecision('Reject', 'Era su hermana');

  expect(await screen.findByText(/^Rejected by Raúl Garza/)).toBeVisible();
  expect(screen.getByText('“La vi en la línea”')).toBeVisible();
});

it('disables saving for a read level', async () => {
  await openFlaggedCheckIns('read');

  await pressText('An app simulated the location.');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

it("accepts a mock-location check-in from its shift's screen", async () => {
  const { company, plant, employee, addShift, addCheckIn } = await createAttendanceFixture();
  const shift = await addShift(getRelativeShiftTimes(plant, { hours: -1 }));
  await addCheckIn({ at: shift.startsAt, isMocked: true });
  await renderSignedInApp(company.owner, company);
  await openSection('Attendance');
  await pressText(employee.name);
  await pressText('View or adjust the shift');

  await pressText('An app simulated the location.');
  await saveDecision('Accept', 'La vi en la línea 2');

  expect(await screen.findByText('On time')).toBeVisible();
});
