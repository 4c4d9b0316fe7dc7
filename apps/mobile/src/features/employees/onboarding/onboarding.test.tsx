import { fireEvent, screen, within } from '@testing-library/react-native';
import {
  createContract,
  createDocument,
  createRequiredDocuments,
} from '@workforce/server/test/factories/documents';
import { validIdentifiers } from '@workforce/server/test/factories/employees';
import { sampleFiles } from '@workforce/server/test/factories/files';
import { fetchViewedPdf, setUpEmployeeRecord, takePhoto } from '../../../../test/files';
import { fillField, pressButton, pressText } from '../../../../test/interactions';

async function setUpOnboarding(fields = {}) {
  const record = await setUpEmployeeRecord({
    status: 'onboarding',
    ...validIdentifiers,
    ...fields,
  });
  async function openChecklist(level = undefined) {
    const app = await record.openRecord(/^(Continue onboarding|Ready to activate)$/, level);
    await screen.findByText('Required data');
    return app;
  }
  return { ...record, openChecklist };
}

it('activates an employee after five photos, and then offers app access', async () => {
  const { device } = await (await setUpOnboarding()).openChecklist();

  for (const title of [
    'Official ID',
    'Tax ID proof',
    'Social security number',
    'Proof of address',
    'Signed contract',
  ]) {
    await pressText(title);
    await takePhoto(device);
  }
  await pressButton('Activate');

  expect(await screen.findByText('Sofía Treviño Salazar is now active.')).toBeVisible();
  expect(screen.getByText('App access')).toBeVisible();
});

it('disables Activate and says what is missing', async () => {
  const { company, employee, openChecklist } = await setUpOnboarding({ nss: null });
  await createRequiredDocuments(company, employee, { omittedType: 'proofOfAddress' });

  await openChecklist();

  expect(screen.getByText('Missing: Proof of address, NSS')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Activate' })).toBeDisabled();
});

it('enables Activate once the missing value is entered in the form', async () => {
  const { company, employee, openChecklist } = await setUpOnboarding({ nss: null });
  await createRequiredDocuments(company, employee);
  await openChecklist();

  await pressText('Not entered');
  await fillField('NSS', validIdentifiers.nss);
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Activate', disabled: false })).toBeVisible();
});

it('adds the back of an ID beside its front', async () => {
  const { company, employee, openChecklist } = await setUpOnboarding();
  await createDocument(company, employee, { type: 'officialId' });
  const { device } = await openChecklist();

  await pressText('Official ID');
  await takePhoto(device);

  expect(await screen.findByText('2 files')).toBeVisible();
});

it.each([
  ['Official ID', createDocument, 1],
  ['Signed contract', createContract, 0],
])(
  'gives the photo for %s to the record whose file is missing',
  async (title, createRecord, expectedDocumentCount) => {
    const { company, employee, openChecklist, listRecords } = await setUpOnboarding();
    await createRecord(company, employee, { content: null });
    const { device } = await openChecklist();
    await screen.findByText('0 of 5 documents');

    await pressText(title);
    await takePhoto(device);

    await screen.findByText('1 of 5 documents');
    expect(await listRecords('documents')).toHaveLength(expectedDocumentCount);
  },
);

it('opens a document from its row, and closes the sheet', async () => {
  const { company, employee, openChecklist } = await setUpOnboarding();
  await createDocument(company, employee, { type: 'officialId' });
  await openChecklist();

  await pressText('Official ID');
  fireEvent.press(within(screen.getByTestId('sheet')).getByText(/^PDF · /));

  expect(await fetchViewedPdf()).toEqual(sampleFiles.pdf);
  expect(screen.queryByTestId('sheet')).toBeNull();
});

it('offers neither Activate nor the camera with employees: read', async () => {
  const { company, employee, openChecklist } = await setUpOnboarding();
  await createRequiredDocuments(company, employee);
  await openChecklist('read');
  expect(screen.getByRole('button', { name: 'Activate' })).toBeDisabled();

  await pressText('Official ID');

  await screen.findByText('You have read-only access.');
  expect(screen.queryByText('Take a photo')).toBeNull();
});
