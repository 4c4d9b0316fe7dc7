import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getBody } from '../../../../../test/client';
import {
  clabes,
  createRequestedPayroll,
  downloadRecords,
  sendDispersalFile,
  setPayingAccount,
} from '../../../../../test/factories/payments';
import { createDisbursement, sendDisbursementAction } from '../../../../../test/factories/treasury';

async function createBanortePayroll(fields = {}) {
  const payroll = await createRequestedPayroll({ banks: ['banorte'], ...fields });
  const settings = { role: 'default', customerNumber: '12345' };
  await setPayingAccount(payroll.clerk, payroll.accounts[0], settings);
  return payroll;
}

function createFile({ clerk, disbursement }, fields = {}) {
  return getBody(sendDispersalFile(clerk, disbursement, fields));
}

function setClabe({ company }, employee, clabe) {
  return getBody(company.owner.patch(`/employees/${employee.id}`, { clabe }));
}

it('shares a file whose header totals its details', async () => {
  const payroll = await createBanortePayroll({ employeeClabes: [clabes.banorte, clabes.hsbc] });

  const file = await createFile(payroll);
  const [header, ...details] = await downloadRecords(payroll.clerk, file);

  // 2 × 5,684.26
  expect(file).toMatchObject({ name: 'NI1234501.pag', paymentCount: 2, amount: '11368.52' });
  expect(header.slice(0, 39)).toBe('HNE123452027011501000002000000001136852');
  expect(details.map((detail) => Number(detail.slice(99, 114)))).toEqual([568426, 568426]);
});

it('pays a corrected CLABE in a second file that has nobody else', async () => {
  const payroll = await createBanortePayroll({ employeeClabes: [clabes.banorte, undefined] });
  await createFile(payroll);
  await setClabe(payroll, payroll.employees[1], clabes.hsbc);

  const file = await createFile(payroll);
  const [, ...details] = await downloadRecords(payroll.clerk, file);

  expect(file.name).toBe('NI1234502.pag');
  expect(details.map((detail) => detail.slice(119, 137))).toEqual([clabes.hsbc]);
});

it('keeps an employee in the account of the request when their CLABE changes bank', async () => {
  const payroll = await createRequestedPayroll({ banks: ['bbva', 'banorte'] });
  await setClabe(payroll, payroll.employees[0], clabes.banorte);

  expect(await createFile(payroll)).toMatchObject({
    name: 'bbva-2027-01-15-1.txt',
    amount: payroll.disbursement.amount,
  });
});

it('shares the same records after a CLABE has changed', async () => {
  const payroll = await createRequestedPayroll();
  const file = await createFile(payroll);
  const originalRecords = await downloadRecords(payroll.clerk, file);

  await setClabe(payroll, payroll.employees[0], clabes.hsbc);

  expect(await downloadRecords(payroll.clerk, file)).toEqual(originalRecords);
});

it('puts an employee in only one of two concurrent files', async () => {
  const { clerk, disbursement } = await createRequestedPayroll();

  const responses = await Promise.all([1, 2].map(() => sendDispersalFile(clerk, disbursement)));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

it('returns the first file for a repeated id', async () => {
  const payroll = await createRequestedPayroll();
  const id = randomUUID();
  const file = await createFile(payroll, { id });

  expect(await createFile(payroll, { id })).toEqual(file);
});

it('replaces a discarded file under the next sequence number', async () => {
  const payroll = await createBanortePayroll();
  const { id } = await createFile(payroll);

  await payroll.clerk.post(`/dispersal-files/${id}/discard`);

  expect(await createFile(payroll)).toMatchObject({ name: 'NI1234502.pag', paymentCount: 1 });
  expect((await payroll.clerk.get(`/dispersal-files/${id}/download-url`)).body.code).toBe(
    'BANK_FILE_DISCARDED',
  );
});

it("dates a late period's file today", async () => {
  const payroll = await createRequestedPayroll({ start: '2026-12-16', end: '2026-12-31' });

  expect((await createFile(payroll)).paymentDate).toBe('2027-01-12');
});

it('returns 409 without the issuer number', async () => {
  const { clerk, disbursement } = await createRequestedPayroll({ banks: ['banorte'] });

  expect((await sendDispersalFile(clerk, disbursement)).body.code).toBe('CUSTOMER_NUMBER_MISSING');
});

it('no longer shares the file of a rejected disbursement', async () => {
  const payroll = await createRequestedPayroll();
  const { id } = await createFile(payroll);

  await sendDisbursementAction(payroll.company.owner, payroll.disbursement, 'reject', {});

  expect((await payroll.clerk.get(`/dispersal-files/${id}/download-url`)).body.code).toBe(
    'PAYMENT_CANCELLED',
  );
});

it('returns 409 when treasury has also paid part of the period by hand', async () => {
  const { company, clerk, period, accounts, disbursement } = await createRequestedPayroll();
  const fields = { bankAccount: accounts[0], payrollPeriodId: period.id, status: 'paid' };
  await createDisbursement(company, { ...fields, amount: '1000.00' });

  expect((await sendDispersalFile(clerk, disbursement)).body.code).toBe('PAYROLL_OVER_REQUESTED');
});
