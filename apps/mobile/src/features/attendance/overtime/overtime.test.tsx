import { screen } from '@testing-library/react-native';
import { addDays, getLocalDate } from '@workforce/domain/calendar';
import { adjustShift } from '@workforce/server/test/factories/attendance';
import { createOvertimeFixture } from '@workforce/server/test/factories/overtime';
import { openApprovalList } from '../../../../test/approvals';
import { fillField, pressButton, pressOption, pressText } from '../../../../test/interactions';

/** A shift until 14:00 for each of `checkOutTimes`, from yesterday backwards. */
async function openProposals(checkOutTimes, level = 'approve') {
  const fixture = await createOvertimeFixture();
  const today = getLocalDate(new Date(), fixture.plant.timeZone);
  const shifts = [];
  for (const [index, time] of checkOutTimes.entries()) {
    shifts.push(await fixture.addWorkedShift(addDays(today, -1 - index), time));
  }
  await openApprovalList(fixture.company, level, 'Overtime');
  return { ...fixture, shifts };
}

async function openFormOfOnlyProposal() {
  await pressText(/^Shift 06:00–14:00, out/);
  await pressButton('Decide on 1');
}

it('approves all pending proposals at once', async () => {
  const { listProposals } = await openProposals(['15:00', '15:30']);

  await pressText('Select all 2');
  await pressButton('Decide on 2');
  await pressText('Approve 2 h 30 min');
  await pressButton('Save');

  expect(await screen.findByText('No overtime to decide')).toBeVisible();
  expect(await listProposals('status=decided')).toMatchObject([
    { approvedMinutes: 60 },
    { approvedMinutes: 90 },
  ]);
});

it('approves fewer minutes, and shows the decision with its author', async () => {
  await openProposals(['16:00']);
  await openFormOfOnlyProposal();

  await pressText('Approve less');
  await fillField('Minutes to approve', '45');
  await fillField('Reason', 'El resto esperó el transporte');
  await pressButton('Save');
  await pressOption('Decided');

  expect(await screen.findByText(/^Raúl Garza approved 45/)).toBeVisible();
});

it('asks for the reason of a rejection', async () => {
  await openProposals(['16:00']);
  await openFormOfOnlyProposal();

  await pressText('Reject');
  await pressButton('Save');

  expect(await screen.findByText(/required/i)).toBeVisible();
});

it('warns before approving a day over 12 hours', async () => {
  await openProposals(['18:30']);

  await openFormOfOnlyProposal();

  expect(await screen.findByText(/1 workday exceeds 12 hours/)).toBeVisible();
});

it('explains that a proposal changed while its form was open', async () => {
  const { company, shifts } = await openProposals(['16:00']);
  await openFormOfOnlyProposal();
  const times = { checkInTime: '06:00', checkOutTime: '17:00' };
  await adjustShift(company, shifts[0], { type: 'worked', ...times });

  await pressText('Approve 2 h');
  await pressButton('Save');

  expect(await screen.findByText(/now has 180 min on .*, not 120/)).toBeVisible();
});

it('disables saving below attendance: approve', async () => {
  await openProposals(['16:00'], 'write');

  await pressText(/^Shift 06:00–14:00, out/);

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});
