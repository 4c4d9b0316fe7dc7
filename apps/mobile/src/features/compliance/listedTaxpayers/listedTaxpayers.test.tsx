import { screen } from '@testing-library/react-native';
import { createMember, createTestCompany } from '@workforce/server/test/factories/companies';
import { createSupplierInvoice } from '@workforce/server/test/factories/invoices';
import {
  createCompleteListFile,
  createListFile,
  uploadTaxpayerList,
} from '@workforce/server/test/factories/taxpayerLists';
import {
  openSection,
  pressButton,
  pressDialogButton,
  pressText,
} from '../../../../test/interactions';
import { renderSignedInApp } from '../../../../test/renderApp';

const LISTED_ROWS = [['H&E951128469', 'Definitivo']];
const LIST_OPTIONS = { date: '31 de marzo de 2024' };

let company;

beforeEach(async () => {
  company = await createTestCompany();
  await createSupplierInvoice(company, { folio: 'F-77' });
});

async function openList(member = company.owner) {
  const app = await renderSignedInApp(member, company);
  await openSection('Taxes');
  await pressText('69-B list');
  return app;
}

async function uploadFile(content) {
  const { device } = await openList();
  device.pickedFile.setValue({ name: 'Listado_completo_69-B.csv', content: new Blob([content]) });
  await pressButton('Upload list');
}

it('says that no supplier has been checked before the first upload', async () => {
  await openList();

  expect(await screen.findByText(/^Your suppliers have not been checked/)).toBeVisible();
  expect(screen.queryByText('No supplier is listed')).toBeNull();
});

it("uploads a list, and opens a listed supplier's invoices", async () => {
  await uploadFile(createCompleteListFile(LISTED_ROWS, LIST_OPTIONS));

  await pressText('Published Sep 25, 2026');

  expect(await screen.findByText(/F-77/)).toBeVisible();
  expect(screen.getByText(/^Herrería & Eléctricos is on SAT’s definitive 69-B list/)).toBeVisible();
});

it('says that a list is outdated', async () => {
  await uploadTaxpayerList(company, [], LIST_OPTIONS);

  await openList();

  expect(await screen.findByText(/more than 60 days old/)).toBeVisible();
});

it('explains why a partial list is rejected', async () => {
  await uploadFile(createListFile(LISTED_ROWS, LIST_OPTIONS));

  expect(await screen.findByText(/^This file has only one status/)).toBeOnTheScreen();
});

it('asks before a shorter list clears a supplier', async () => {
  await uploadTaxpayerList(company, LISTED_ROWS, LIST_OPTIONS);
  await uploadFile(createCompleteListFile([], LIST_OPTIONS));
  expect(await screen.findByText(/has 2 taxpayers and your list has 3/)).toBeOnTheScreen();

  await pressDialogButton('Replace');

  expect(await screen.findByText('No supplier is listed')).toBeVisible();
});

it('disables the upload for invoices: read', async () => {
  await openList(await createMember(company, { invoices: 'read' }));

  expect(await screen.findByRole('button', { name: 'Upload list' })).toBeDisabled();
});
