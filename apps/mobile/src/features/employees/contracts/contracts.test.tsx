import { screen, waitFor } from '@testing-library/react-native';
import { addDays, DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import { createContract } from '@workforce/server/test/factories/documents';
import { createEmployee } from '@workforce/server/test/factories/employees';
import { sampleFiles } from '@workforce/server/test/factories/files';
import { choosePdf, fetchViewedPdf, openCamera, setUpEmployeeRecord } from '../../../../test/files';
import {
  openSection,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
  setDeviceValue,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

/** Opens the Contracts tab of an employee hired on 2026-06-01, with `contract` if it is given. */
async function openContracts({ contract = undefined, level = undefined } = {}) {
  const { company, employee, openRecord, listRecords } = await setUpEmployeeRecord();
  if (contract) await createContract(company, employee, contract);
  const { device } = await openRecord('Contracts', level);
  await screen.findByText(contract ? /^(Indefinite|Fixed term)$/ : 'No contracts yet');
  return { device, listContracts: () => listRecords('contracts') };
}

describe('the form', () => {
  it('saves an indefinite contract from the hire date, with its file', async () => {
    const { device } = await openContracts();

    await pressButton('Add contract');
    await pressButton('Signed copy');
    await choosePdf(device);
    await screen.findByText('scan.pdf');
    await pressButton('Save');
    await pressText('From Jun 1, 2026');

    expect(await fetchViewedPdf()).toEqual(sampleFiles.pdf);
  });

  it('keeps its values and the photo when the camera locks the app', async () => {
    const { device, listContracts } = await openContracts();
    await pressButton('Add contract');
    await pressOption(/Fixed term/);
    await pressOption(/6 months/);
    await pressButton('Signed copy');

    const closeCamera = await openCamera(device);
    await setDeviceValue(device.appStatus, 'background');
    await screen.findByRole('button', { name: 'Unlock' });
    closeCamera();
    await setDeviceValue(device.appStatus, 'active');
    await screen.findByText('Photo attached');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await listContracts()).toMatchObject([{ end: '2026-11-30', mime: 'image/jpeg' }]),
    );
  });

  it('requires the last day of a fixed term', async () => {
    await openContracts();

    await pressButton('Add contract');
    await pressOption(/Fixed term/);
    await pressButton('Save');

    expect(await screen.findByText('Required')).toBeVisible();
  });

  it('names the contract that the dates overlap', async () => {
    await openContracts({ contract: { start: '2025-03-03' } });

    await pressButton('Add contract');
    await pressButton('Save');

    expect(
      await screen.findByText(/overlap the indefinite contract from Mar 3, 2025/),
    ).toBeVisible();
  });

  it('removes the last day when a fixed term becomes indefinite', async () => {
    await openContracts({ contract: { end: '2026-08-31' } });
    await pressText('Fixed term');

    await pressButton('Edit contract');
    await pressOption(/Indefinite/);
    await pressButton('Save');

    expect(await screen.findByText('From Jun 1, 2026')).toBeVisible();
  });
});

it('attaches the file later, from the list', async () => {
  const { device, listContracts } = await openContracts({ contract: {} });

  await pressButton('Attach');
  await choosePdf(device);

  await waitFor(async () =>
    expect(await listContracts()).toMatchObject([{ mime: 'application/pdf' }]),
  );
});

it('deletes a contract after confirmation', async () => {
  await openContracts({ contract: {} });
  await pressText('Indefinite');

  await pressButton('Delete');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No contracts yet')).toBeVisible();
});

it('disables the write buttons with employees: read', async () => {
  await openContracts({ contract: { start: '2025-01-01', end: '2025-03-31' }, level: 'read' });

  await pressText('Fixed term');

  for (const name of ['Edit contract', 'Delete', 'Renew', 'Attach']) {
    expect(await screen.findByRole('button', { name })).toBeDisabled();
  }
});

describe('contracts to renew', () => {
  const today = getLocalDate(new Date(), DEFAULT_TIME_ZONE);

  /** One employee's 40-day contract ends in 5 days. */
  async function openEmployees() {
    const { company, employee, listRecords } = await setUpEmployeeRecord();
    await createContract(company, employee, { start: addDays(today, -34), end: addDays(today, 5) });
    await renderSignedInApp(company.owner, company);
    await openSection('Employees');
    return { company, listRecords };
  }

  it('are counted on the Employees screen', async () => {
    const { company } = await openEmployees();

    await createContract(company, await createEmployee(company), {
      start: '2025-01-01',
      end: addDays(today, -1),
    });

    expect(await screen.findByText('1 expired · 1 ends within 30 days')).toBeVisible();
  });

  it('are renewed for the same length with Renew and Save', async () => {
    const { listRecords } = await openEmployees();
    await pressText('Contracts to renew');
    await screen.findByText('Ends in 5 days');

    await pressButton('Renew');
    await pressButton('Save');

    await screen.findByText('Nothing to renew');
    const [renewal] = await listRecords('contracts');
    expect(renewal).toMatchObject({ start: addDays(today, 6), end: addDays(today, 45) });
  });
});
