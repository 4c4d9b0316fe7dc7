import { screen } from '@testing-library/react-native';
import { createAttendanceFixture } from '@workforce/server/test/factories/attendance';
import { addDuration } from '@workforce/domain/calendar';
import { openApprovalList } from '../../../../test/approvals';
import { fillField, pressButton, pressOption, pressText } from '../../../../test/interactions';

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

  expect(await screen.findByRole('checkbox', { name: /simulated.*not count yet/s })).toBeVisible();
  expect(screen.getByRole('checkbox', { name: /over 24 hours.*Counts for now/s })).toBeVisible();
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
