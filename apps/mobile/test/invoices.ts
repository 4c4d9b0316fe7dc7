import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_TIME_ZONE, getLocalDate } from '@workforce/domain/calendar';
import { createMember } from '@workforce/server/test/factories/companies';
import { fetchInvoice } from '@workforce/server/test/factories/invoices';
import { fillField, openSection, pressButton, pressOption, pressText } from './interactions';
import { renderSignedInApp } from './renderApp';

export function getToday() {
  return getLocalDate(new Date(), DEFAULT_TIME_ZONE);
}

/** As the owner, or as a new member with `levels`. */
export async function openInvoices(company, levels = undefined) {
  const client = levels ? await createMember(company, levels) : company.owner;
  const app = await renderSignedInApp(client, company);
  await openSection('Invoices');
  return app;
}

export async function openInvoice(company, invoice, levels = undefined) {
  const app = await openInvoices(company, levels);
  if (invoice.direction === 'received') await pressOption('Supplier');
  const folio = invoice.folio ?? invoice.uuid?.slice(0, 8);
  await pressText(folio ? new RegExp(`^${folio} ·`) : invoice.counterpartyName);
  await screen.findByText('Timeline');
  return app;
}

export async function openInvoiceForm(company) {
  const app = await openInvoices(company);
  await pressButton('Add invoices');
  await pressText(/^One invoice, typed/);
  return app;
}

export async function fillCounterparty() {
  await fillField('Name', 'Xenon Industrial Articles');
  await fillField('RFC', 'XIA190128J61');
}

/** Saves the form, and returns the company's latest invoice once its screen has opened. */
export async function saveInvoiceForm(company) {
  await pressButton('Save');
  await screen.findByText('Timeline');
  const [invoice] = (await company.owner.get('/invoices')).body.items;
  return fetchInvoice(company, invoice);
}

/** `format` is `XML` or `PDF`. */
export async function attachFile(device, format: string, content) {
  const name = `invoice.${format.toLowerCase()}`;
  device.pickedFile.setValue({ name, content: new Blob([content]) });
  await pressText(`Attach ${format}`);
}

/** The calendar draws no days without a layout, so this calls the open picker's own callback. */
export async function pickDate(date: string) {
  const [picker] = screen.UNSAFE_getAllByProps({ mode: 'single' });
  await act(async () => fireEvent(picker, 'confirm', { date: new Date(`${date}T12:00`) }));
}
