import { expect, it } from 'vitest';
import { getBody } from '../../../../test/client';
import { createMember } from '../../../../test/factories/companies';
import { createPayroll } from '../../../../test/factories/payroll';
import {
  createBankAccount,
  createDisbursement,
  sendDisbursement,
  sendDisbursementAction,
  sendReversal,
} from '../../../../test/factories/treasury';

// Fifteen days at 400 for an employee hired on 1 June 2026.
const NET_TOTAL = '5684.26';

async function createPayablePayroll(status = 'approved') {
  const employeeFields = { dailyWage: '400', hireDate: '2026-06-01' };
  const { company, period } = await createPayroll({ status, employeeFields });
  const bankAccount = await createBankAccount(company);
  return { company, fields: { bankAccount, payrollPeriodId: period.id, amount: NET_TOTAL } };
}

async function fetchPayables(client) {
  return (await getBody(client.get('/payroll-payables'))).items;
}

it('shows what is left to pay to a member without the payroll module', async () => {
  const { company, fields } = await createPayablePayroll();
  await createDisbursement(company, { ...fields, amount: '5000.00', status: 'approved' });

  expect(await fetchPayables(await createMember(company, { treasury: 'read' }))).toMatchObject([
    { start: '2027-01-01', end: '2027-01-15', netTotal: NET_TOTAL, payableAmount: '684.26' },
  ]);
});

it('rejects a period that is not approved', async () => {
  const { company, fields } = await createPayablePayroll('calculated');

  expect(await sendDisbursement(company.owner, fields)).toMatchObject({
    status: 409,
    body: { code: 'PERIOD_NOT_APPROVED' },
  });
});

it('rejects a second payment of a paid period', async () => {
  const { company, fields } = await createPayablePayroll('closed');
  await createDisbursement(company, { ...fields, status: 'paid' });

  expect(await sendDisbursement(company.owner, { ...fields, amount: '0.01' })).toMatchObject({
    status: 409,
    body: { code: 'EXCEEDS_PAYROLL_AMOUNT' },
  });
});

it('approves one of two concurrent disbursements for a whole period', async () => {
  const { company, fields } = await createPayablePayroll();
  const disbursements = await Promise.all([1, 2].map(() => createDisbursement(company, fields)));

  const responses = await Promise.all(
    disbursements.map((disbursement) =>
      sendDisbursementAction(company.owner, disbursement, 'approve'),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('rejects a USD account', async () => {
  const { company, fields } = await createPayablePayroll();
  const bankAccount = await createBankAccount(company, { currency: 'USD' });

  expect(await sendDisbursement(company.owner, { ...fields, bankAccount })).toMatchObject({
    status: 409,
    body: { code: 'PAYROLL_NEEDS_MXN' },
  });
});

it('makes a period payable again when its payment is reversed', async () => {
  const { company, fields } = await createPayablePayroll();
  const { transactionId } = await createDisbursement(company, { ...fields, status: 'paid' });

  await sendReversal(company.owner, transactionId);

  expect(await fetchPayables(company.owner)).toMatchObject([{ payableAmount: NET_TOTAL }]);
});
