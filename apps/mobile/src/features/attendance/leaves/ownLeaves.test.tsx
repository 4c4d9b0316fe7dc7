import { screen } from '@testing-library/react-native';
import { sampleFiles } from '@workforce/server/test/factories/files';
import {
  adjustVacation,
  createLeave,
  sendLeaveAction,
} from '@workforce/server/test/factories/leaves';
import { choosePdf, fetchViewedPdf } from '../../../../test/files';
import {
  fillField,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from '../../../../test/interactions';
import {
  choosePeriod,
  leavePeriod,
  openOwnLeaves,
  setUpLinkedEmployee,
  setUpRecentHire,
} from '../../../../test/leaves';

async function openForm(fixture) {
  const app = await openOwnLeaves(fixture);
  await pressButton('Request time off');
  await choosePeriod(leavePeriod);
  return app;
}

it('shows the balance and the days of the next anniversary', async () => {
  const fixture = await setUpRecentHire();
  await adjustVacation(fixture.company, fixture.employee, 4);

  await openOwnLeaves(fixture);

  expect(await screen.findByText('4 days')).toBeVisible();
  expect(screen.getByText(/^12 more on /)).toBeVisible();
});

describe('the form', () => {
  it('shows the balance after a vacation', async () => {
    const fixture = await setUpLinkedEmployee();
    await adjustVacation(fixture.company, fixture.employee, 10);
    await openForm(fixture);

    expect(await screen.findByText('7 days')).toBeVisible();
  });

  it('sends a vacation request', async () => {
    const fixture = await setUpLinkedEmployee();
    await adjustVacation(fixture.company, fixture.employee, 10);
    await openForm(fixture);

    await screen.findByText('7 days');
    await pressButton('Send request');

    expect(await screen.findByText('Vacation · 3 days')).toBeVisible();
  });

  it('gives both numbers when the balance is short', async () => {
    const fixture = await setUpLinkedEmployee();
    await adjustVacation(fixture.company, fixture.employee, 2);

    await openForm(fixture);

    expect(await screen.findByText(/Requested: 3. Available: 2./)).toBeVisible();
  });

  it('names the request that the dates overlap', async () => {
    const fixture = await setUpLinkedEmployee();
    const { company, employee } = fixture;
    await createLeave(company, { employee, type: 'unpaid', ...leavePeriod });

    await openForm(fixture);

    expect(await screen.findByText(/Unpaid leave, Aug 10, 2026 to Aug 12, 2026/)).toBeVisible();
  });

  it('sends a sick leave with its certificate', async () => {
    const { device } = await openForm(await setUpLinkedEmployee());
    await pressButton(/^Type/);
    await pressOption(/Sick leave/);
    await fillField('Series and folio', 'vz482913');
    await pressButton('Photo or PDF');
    await choosePdf(device);
    await screen.findByText('scan.pdf');

    await pressButton('Send request');
    await pressText('Sick leave · 3 days');
    await pressText(/^PDF · /);

    expect(await fetchViewedPdf()).toEqual(sampleFiles.pdf);
  });
});

describe('a request', () => {
  async function openRequest(type, prepare = async () => undefined) {
    const fixture = await setUpLinkedEmployee();
    const { company, employee } = fixture;
    await prepare(company, await createLeave(company, { employee, type, ...leavePeriod }));
    const app = await openOwnLeaves(fixture);
    await pressText(/ · 3 days$/);
    return app;
  }

  it('takes its missing certificate later', async () => {
    const { device } = await openRequest('sick');

    await pressButton('Attach');
    await choosePdf(device);

    expect(await screen.findByText(/^PDF · /)).toBeVisible();
  });

  it('is cancelled by the employee', async () => {
    await openRequest('paid');

    await pressButton('Cancel request');
    await pressDialogButton('Cancel request');

    expect(await screen.findAllByText('Cancelled')).not.toHaveLength(0);
  });

  it('shows why it was rejected', async () => {
    await openRequest('paid', (company, leave) =>
      sendLeaveAction(company.owner, leave, 'reject', { reason: 'Inventario' }),
    );

    expect(await screen.findByText('Rejected: Inventario')).toBeVisible();
  });
});
