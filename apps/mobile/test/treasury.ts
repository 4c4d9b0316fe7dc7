import { screen, waitFor } from '@testing-library/react-native';
import { createTestCompany } from '@workforce/server/test/factories/companies';
import { createBankAccount } from '@workforce/server/test/factories/treasury';
import {
  openSection,
  pressButton,
  pressDialogButton,
  pressOption,
  pressText,
} from './interactions';
import { renderSignedInApp } from './renderApp';

/** The names that the factories give by default. */
export const ACCOUNT_NAME = 'BBVA ··6789';
export const SUPPLIER_NAME = 'Herrería & Eléctricos';
export const CUSTOMER_NAME = 'Xenon Industrial Articles';

export const USD_ACCOUNT_NAME = 'Banorte ··6789';

export async function createCompanyWithAccount(accountFields = {}, companyFields = {}) {
  const company = await createTestCompany(companyFields);
  return { company, bankAccount: await createBankAccount(company, accountFields) };
}

export function createUsdAccount(company, fields = {}) {
  return createBankAccount(company, {
    bank: 'Banorte',
    clabe: '072580001234567895',
    currency: 'USD',
    ...fields,
  });
}

export async function openTreasury(company, member = company.owner) {
  const app = await renderSignedInApp(member, company);
  await openSection('Treasury');
  return app;
}

/** `option` is a row of the sheet that New operation opens. */
export async function openOperationForm(company, option: string) {
  await openTreasury(company);
  await pressButton('New operation');
  await pressText(option);
}

export async function openDisbursement(company, member = company.owner) {
  await openTreasury(company, member);
  await pressOption('Disbursements');
  await pressText(SUPPLIER_NAME);
}

/** Presses a button, and then the one with the same label in its confirmation. */
export async function pressAndConfirm(label: string) {
  await pressButton(label);
  await pressDialogButton(label);
}

/** Like `pressAndConfirm`, and waits until the form has closed. */
export async function submitForm(label: string) {
  await pressAndConfirm(label);
  await waitFor(() => expect(screen.queryByRole('button', { name: label })).not.toBeOnTheScreen());
}

export async function selectInvoices(fieldLabel: string, folios: string[]) {
  await pressButton(fieldLabel);
  for (const folio of folios) await pressText(new RegExp(`^${folio} · `));
  await pressButton(/^Done/);
}

export function findRow(text: string) {
  return screen.findByRole('button', { name: new RegExp(text) });
}
