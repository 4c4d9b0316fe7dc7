import { beforeEach, expect, it } from 'vitest';
import { createMember, createTestCompany } from '../../../../test/factories/companies';
import { insertComplement } from '../../../../test/factories/complements';
import {
  createCreditNote,
  createInvoice,
  createSupplierInvoice,
  fetchInvoice,
  sendInvoiceAction,
} from '../../../../test/factories/invoices';
import {
  createBankAccount,
  createDisbursement,
  sendDisbursement,
  sendDisbursementAction,
  sendReversal,
} from '../../../../test/factories/treasury';

let company;
let bankAccount;
let invoice;

beforeEach(async () => {
  company = await createTestCompany();
  bankAccount = await createBankAccount(company, { balance: '200000.00' });
  invoice = await createSupplierInvoice(company, { total: '1160.00' });
});

function createFullDisbursement(status = 'requested') {
  return createDisbursement(company, {
    bankAccount,
    amount: '1160.00',
    invoices: [invoice],
    status,
  });
}

it('marks both invoices paid, also for a member without the invoices module', async () => {
  const invoices = [invoice, await createSupplierInvoice(company, { total: '1160.00' })];
  const disbursement = await createDisbursement(company, {
    bankAccount,
    amount: '2320',
    invoices,
    status: 'approved',
  });

  const treasurer = await createMember(company, { treasury: 'write' });
  const { body } = await sendDisbursementAction(treasurer, disbursement, 'pay');

  expect(body.allocations).toMatchObject([{ status: 'paid' }, { status: 'paid' }]);
});

it('rejects an amount that does not cover invoiceIds, naming both amounts', async () => {
  const invoices = [invoice, await createSupplierInvoice(company, { total: '1160.00' })];

  expect(
    await sendDisbursement(company.owner, { bankAccount, amount: '1000', invoices }),
  ).toMatchObject({
    status: 409,
    body: { code: 'AMOUNT_BELOW_INVOICES', detail: expect.stringMatching(/1000\.00.*2320\.00/) },
  });
});

it('leaves open the rest of a partly paid invoice', async () => {
  const allocations = [{ invoiceId: invoice.id, amount: '1000.00' }];

  await createDisbursement(company, { bankAccount, amount: '1000', allocations, status: 'paid' });

  expect(await fetchInvoice(company, invoice)).toMatchObject({
    status: 'stamped',
    openAmount: '160.00',
  });
});

it('rejects a stated amount above what is open', async () => {
  const allocations = [{ invoiceId: invoice.id, amount: '1160.01' }];

  expect(
    await sendDisbursement(company.owner, { bankAccount, amount: '2000', allocations }),
  ).toMatchObject({
    status: 409,
    body: { code: 'EXCEEDS_OPEN_AMOUNT' },
  });
});

it('rejects two stated amounts for one invoice', async () => {
  const allocations = Array(2).fill({ invoiceId: invoice.id, amount: '1000.00' });

  expect(
    await sendDisbursement(company.owner, { bankAccount, amount: '2000', allocations }),
  ).toMatchObject({ status: 422 });
});

it.each(['draft', 'cancelled', 'paid'])('rejects a %s invoice', async (status) => {
  const invoices = [await createSupplierInvoice(company, { status })];

  expect(
    await sendDisbursement(company.owner, { bankAccount, amount: '1160', invoices }),
  ).toMatchObject({
    status: 409,
    body: { code: 'INVOICE_NOT_PAYABLE' },
  });
});

it('rejects an issued invoice', async () => {
  const invoices = [await createInvoice(company)];

  expect(
    await sendDisbursement(company.owner, { bankAccount, amount: '1160', invoices }),
  ).toMatchObject({ status: 422 });
});

it("rejects another company's invoice", async () => {
  const invoices = [await createSupplierInvoice(await createTestCompany({ owner: company.owner }))];

  expect(
    await sendDisbursement(company.owner, { bankAccount, amount: '1160', invoices }),
  ).toMatchObject({ status: 422 });
});

it("approves one of two concurrent disbursements for an invoice's whole total", async () => {
  const disbursements = [await createFullDisbursement(), await createFullDisbursement()];

  const responses = await Promise.all(
    disbursements.map((disbursement) =>
      sendDisbursementAction(company.owner, disbursement, 'approve'),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('does not approve after its invoice was cancelled', async () => {
  const disbursement = await createFullDisbursement();
  await sendInvoiceAction(company.owner, invoice, 'cancel');

  expect(await sendDisbursementAction(company.owner, disbursement, 'approve')).toMatchObject({
    status: 409,
    body: { code: 'INVOICE_NOT_PAYABLE' },
  });
});

it.each([{ currency: 'USD', exchangeRate: '17' }, { direction: 'issued' }])(
  'does not approve after its invoice was changed to %j',
  async (changes) => {
    const disbursement = await createFullDisbursement();
    await company.owner.patch(`/invoices/${invoice.id}`, changes);

    expect(await sendDisbursementAction(company.owner, disbursement, 'approve')).toMatchObject({
      status: 422,
    });
  },
);

it('does not pay more than a later credit note left open', async () => {
  const disbursement = await createFullDisbursement('approved');
  await createCreditNote(company, [invoice], { total: '116.00' });

  expect(await sendDisbursementAction(company.owner, disbursement, 'pay')).toMatchObject({
    status: 409,
    body: { code: 'EXCEEDS_OPEN_AMOUNT', parameters: { payableAmount: '1044.00' } },
  });
});

it('releases its invoice when it is rejected', async () => {
  await sendDisbursementAction(company.owner, await createFullDisbursement('approved'), 'reject');

  expect((await fetchInvoice(company, invoice)).reservedAmount).toBe('0.00');
});

it('reopens its invoice when its transaction is reversed', async () => {
  const { transactionId } = await createFullDisbursement('paid');

  await sendReversal(company.owner, transactionId);

  expect(await fetchInvoice(company, invoice)).toMatchObject({
    openAmount: '1160.00',
    timeline: [{ status: 'stamped' }, { status: 'paid' }, { status: 'stamped' }],
  });
});

it('pays a USD invoice from an MXN account at the stated rate', async () => {
  const invoices = [
    await createSupplierInvoice(company, {
      total: '10000.00',
      currency: 'USD',
      exchangeRate: '17',
    }),
  ];

  const { allocations } = await createDisbursement(company, {
    bankAccount,
    amount: '180000.00',
    exchangeRate: '18',
    invoices,
    status: 'paid',
  });

  expect(allocations).toMatchObject([{ amount: '10000.00', currency: 'USD', status: 'paid' }]);
});

function approveAmount(amount) {
  const allocations = [{ invoiceId: invoice.id, amount }];
  return createDisbursement(company, { bankAccount, amount, allocations, status: 'approved' });
}

it.each(['1160.00', '580.00'])(
  'counts %s once when its complement arrives between approval and Mark paid',
  async (amount) => {
    const disbursement = await approveAmount(amount);
    await insertComplement(company, invoice, { amount, date: '2026-12-20' });

    await sendDisbursementAction(company.owner, disbursement, 'pay');

    expect((await fetchInvoice(company, invoice)).settlements).toMatchObject([
      { kind: 'complement', countedAmount: '0.00' },
      { kind: 'payment', countedAmount: amount },
    ]);
  },
);

it('does not let a complement from before the approval cover what a credit note took', async () => {
  await insertComplement(company, invoice, { amount: '580', date: '2026-11-10' });
  const disbursement = await approveAmount('580');
  await createCreditNote(company, [invoice], { total: '116.00' });

  expect(await sendDisbursementAction(company.owner, disbursement, 'pay')).toMatchObject({
    status: 409,
    body: { code: 'EXCEEDS_OPEN_AMOUNT' },
  });
});
