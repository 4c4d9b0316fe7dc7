import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import {
  clabes,
  createApprovedPayroll,
  createRequestedPayroll,
  fetchPayment,
  sendPaymentRequest,
} from '../../../../test/factories/payments';
import {
  createBankAccount,
  createDisbursement,
  sendDisbursementAction,
  sendReversal,
} from '../../../../test/factories/treasury';
import { approveRun, createAguinaldoRun } from '../../../../test/factories/yearEnd';

// Fifteen days at 400 for an employee hired on 1 June 2026.
const NET = '5684.26';

async function requestAmounts({ clerk, period }) {
  const { disbursements } = await getBody(sendPaymentRequest(clerk, period));
  return disbursements.map(({ account, amount, status }) => [account.layout, amount, status]);
}

it("requests the net total from a company's only account, with no setup", async () => {
  const { company, clerk, period, accounts } = await createApprovedPayroll();

  await sendPaymentRequest(clerk, period);

  expect((await getBody(company.owner.get('/disbursements'))).items).toMatchObject([
    {
      bankAccountId: accounts[0].id,
      payrollPeriodId: period.id,
      amount: NET,
      status: 'requested',
      payee: 'Nómina',
      description: '01/01/2027 – 15/01/2027',
    },
  ]);
});

it("pays from the account at the employee's bank, and otherwise from the default", async () => {
  const payroll = await createApprovedPayroll({
    banks: ['bbva', 'banorte', 'santander'],
    employeeClabes: [clabes.bbva, clabes.banorte, clabes.hsbc, undefined],
  });

  // 3 × 5,684.26
  expect(await requestAmounts(payroll)).toEqual([
    ['bbva', '17052.78', 'requested'],
    ['banorte', NET, 'requested'],
  ]);
});

it('creates one disbursement for concurrent and repeated requests', async () => {
  const payroll = await createApprovedPayroll();

  await Promise.all([1, 2, 3].map(() => requestAmounts(payroll)));

  expect(await requestAmounts(payroll)).toEqual([['bbva', NET, 'requested']]);
});

it('requests again only the part that treasury rejected', async () => {
  const payroll = await createRequestedPayroll({
    banks: ['bbva', 'banorte'],
    employeeClabes: [clabes.bbva, clabes.banorte],
  });

  await sendDisbursementAction(payroll.company.owner, payroll.disbursement, 'reject', {});

  expect(await requestAmounts(payroll)).toEqual([
    ['bbva', NET, 'rejected'],
    ['banorte', NET, 'requested'],
    ['bbva', NET, 'requested'],
  ]);
});

it('requests again a payment that was reversed', async () => {
  const payroll = await createRequestedPayroll();
  const { owner } = payroll.company;
  await sendDisbursementAction(owner, payroll.disbursement, 'approve');
  const { body } = await sendDisbursementAction(owner, payroll.disbursement, 'pay', {});

  await sendReversal(owner, body.transactionId);

  expect(await requestAmounts(payroll)).toEqual([
    ['bbva', NET, 'reversed'],
    ['bbva', NET, 'requested'],
  ]);
});

it('requests the rest, without lines, of a period that treasury paid in part', async () => {
  const { company, clerk, period, accounts } = await createApprovedPayroll();
  const fields = { bankAccount: accounts[0], payrollPeriodId: period.id, status: 'paid' };
  await createDisbursement(company, { ...fields, amount: '5000.00' });

  expect((await getBody(sendPaymentRequest(clerk, period))).disbursements).toMatchObject([
    { amount: '5000.00', status: 'paid' },
    { amount: '684.26', status: 'requested', hasLines: false },
  ]);
});

it("follows treasury's steps in the period's status", async () => {
  const { company, clerk, period } = await createApprovedPayroll();
  const statuses = [(await fetchPayment(clerk, period)).status];
  const { status, disbursements } = await getBody(sendPaymentRequest(clerk, period));
  statuses.push(status);

  for (const action of ['approve', 'pay']) {
    await sendDisbursementAction(company.owner, disbursements[0], action, {});
    statuses.push((await fetchPayment(clerk, period)).status);
  }

  expect(statuses).toEqual(['unrequested', 'requested', 'approved', 'paid']);
});

it('requests a closed period', async () => {
  const payroll = await createApprovedPayroll({ status: 'closed' });

  expect(await requestAmounts(payroll)).toEqual([['bbva', NET, 'requested']]);
});

it('requests an aguinaldo under its own name', async () => {
  const { company, clerk } = await createApprovedPayroll({ status: 'draft' });
  const run = await approveRun(company, await createAguinaldoRun(company));

  await sendPaymentRequest(clerk, run);

  expect((await getBody(company.owner.get('/disbursements'))).items).toMatchObject([
    { payee: 'Aguinaldo', amount: run.netTotal },
  ]);
});

it('returns 409 for a period that is not approved', async () => {
  const { clerk, period } = await createApprovedPayroll({ status: 'calculated' });

  expect((await sendPaymentRequest(clerk, period)).body.code).toBe('PERIOD_NOT_APPROVED');
});

it('returns 409 when several accounts have no default', async () => {
  const { company, clerk, period } = await createApprovedPayroll();
  await createBankAccount(company, { clabe: clabes.banorte });

  expect((await sendPaymentRequest(clerk, period)).body.code).toBe('PAYING_ACCOUNT_MISSING');
});

it('returns 409 when the amount is not the one that the clerk confirmed', async () => {
  const { clerk, period } = await createApprovedPayroll();

  const response = await clerk.post(`/payroll-periods/${period.id}/request-payment?amount=100.00`);

  expect(response.body.code).toBe('CONCURRENT_UPDATE');
});

it('returns 403 to a member who only reads payroll', async () => {
  const { company, period } = await createApprovedPayroll();
  const reader = await createMember(company, { payroll: 'read', treasury: 'approve' });

  expect((await sendPaymentRequest(reader, period)).status).toBe(403);
});
