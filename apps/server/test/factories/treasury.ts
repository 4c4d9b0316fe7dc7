import { getBody } from '../client';

const actionsByStatus = {
  requested: [],
  approved: ['approve'],
  paid: ['approve', 'pay'],
  rejected: ['reject'],
};

export function createBankAccount(company, fields = {}) {
  return getBody(
    company.owner.post('/bank-accounts', {
      bank: 'BBVA',
      clabe: '012580001234567897',
      currency: 'MXN',
      balance: '100000.00',
      openingDate: '2026-10-01',
      ...fields,
    }),
  );
}

export function fetchBankAccount(company, bankAccount) {
  return getBody(company.owner.get(`/bank-accounts/${bankAccount.id}`));
}

export async function fetchTransactions(company, bankAccount) {
  const path = `/bank-transactions?bankAccountId=${bankAccount.id}`;
  return (await getBody(company.owner.get(path))).items;
}

function createPaymentFields({ bankAccount, invoices = [], ...fields }) {
  return { bankAccountId: bankAccount.id, invoiceIds: invoices.map(({ id }) => id), ...fields };
}

/** `fields` needs `bankAccount` and `amount`, and takes `invoices`. */
export function sendReceipt(client, fields) {
  return client.post('/receipts', createPaymentFields(fields));
}

export function createReceipt(company, fields) {
  return getBody(sendReceipt(company.owner, fields));
}

export function sendReversal(client, transactionId) {
  return client.post(`/bank-transactions/${transactionId}/reverse`, { reason: 'Error de captura' });
}

/** `fields` needs `bankAccount` and `amount`, and takes `invoices`. */
export function sendDisbursement(client, fields) {
  return client.post('/disbursements', {
    payee: 'Herrería & Eléctricos',
    ...createPaymentFields(fields),
  });
}

/** `action` is `approve`, `reject` or `pay`. */
export function sendDisbursementAction(client, disbursement, action, body = undefined) {
  return client.post(`/disbursements/${disbursement.id}/${action}`, body);
}

/** `date` is that of the payment, for `status: 'paid'`. */
export async function createDisbursement(
  company,
  { status = 'requested', date = undefined, ...fields },
) {
  let disbursement = await getBody(sendDisbursement(company.owner, fields));
  for (const action of actionsByStatus[status]) {
    disbursement = await getBody(
      sendDisbursementAction(company.owner, disbursement, action, { date }),
    );
  }
  return disbursement;
}
