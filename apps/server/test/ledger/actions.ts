import { randomUUID } from 'node:crypto';
import { addDays } from '@workforce/domain/calendar';
import { Decimal, serializeMoney, sumValues } from '@workforce/domain/money';
import fc from 'fast-check';
import { generateCfdi } from '../../dev/generateCfdi';
import { createInvoiceFields } from '../factories/invoices';

/** One of the rows that suit the action or, with `ignoresState`, of all rows. */
function selectRow(rows, { indexes, ignoresState }, isSuitable = () => true, position = 0) {
  const candidates = ignoresState ? rows : rows.filter(isSuitable);
  return candidates[indexes[position] % candidates.length];
}

function calculatePart(amount, { percent }) {
  return serializeMoney(Decimal.max('0.01', Decimal.mul(amount, percent).div(100)));
}

function isOpenInvoice({ type, openAmount }) {
  return type === 'invoice' && openAmount !== '0.00';
}

/** For one or two invoices, from an account in either currency. */
function createPaymentBody({ accounts, invoices }, action, direction) {
  const { exchangeRate, statesAmounts } = action;
  const isSuitable = (invoice) => isOpenInvoice(invoice) && invoice.direction === direction;
  const account = selectRow(accounts, action, undefined, 2);
  const first = selectRow(invoices, action, isSuitable);
  const second = selectRow(
    invoices,
    action,
    (invoice) => isSuitable(invoice) && invoice.currency === first.currency,
    1,
  );
  const allocations = [...new Set([first, second].filter(Boolean))].map((invoice) => ({
    invoiceId: invoice.id,
    amount: calculatePart(invoice.openAmount, action),
  }));

  let amount = first ? sumValues(allocations.map(({ amount }) => amount)) : new Decimal(500);
  if (first && first.currency !== account.currency) {
    amount = account.currency === 'MXN' ? amount.times(exchangeRate) : amount.div(exchangeRate);
  }
  return {
    bankAccountId: account.id,
    amount: serializeMoney(amount),
    ...(statesAmounts
      ? { allocations }
      : { invoiceIds: allocations.map(({ invoiceId }) => invoiceId) }),
  };
}

function createDisbursementStep(name, statuses) {
  return ({ disbursements }, action) => {
    const disbursement = selectRow(disbursements, action, ({ status }) =>
      statuses.includes(status),
    );
    return disbursement && [`/disbursements/${disbursement.id}/${name}`];
  };
}

function createInvoiceStep(name, isSuitable) {
  return ({ invoices }, action) => {
    const invoice = selectRow(invoices, action, isSuitable);
    return invoice && [`/invoices/${invoice.id}/${name}`];
  };
}

function createComplementUpload({ invoices }, action, company) {
  const invoice = selectRow(
    invoices,
    action,
    ({ type, currency }) => type === 'invoice' && currency === 'MXN',
  );
  const counterparty = { rfc: invoice.counterpartyRfc, name: invoice.counterpartyName };
  const [issuer, receiver] =
    invoice.direction === 'issued' ? [company, counterparty] : [counterparty, company];
  const { date, folio } = action;
  const payments = [{ uuid: invoice.uuid, date, amount: calculatePart(invoice.total, action) }];
  const body = new FormData();
  const xml = generateCfdi({ type: 'P', folio, date, issuer, receiver, payments });
  body.append('file', new Blob([xml]), 'complement.xml');
  return ['/invoice-imports', body];
}

/** Each gives a path and the fields particular to it, or nothing if no row suits the action. */
const requestBuilders = {
  requestForInvoices: (ledger, action) => [
    '/disbursements',
    createPaymentBody(ledger, action, 'received'),
  ],
  requestForPayroll: ({ accounts, periods: [period] }, action) => [
    '/disbursements',
    {
      bankAccountId: selectRow(accounts, action, ({ currency }) => currency === 'MXN').id,
      amount: calculatePart(period.netTotal, action),
      payrollPeriodId: period.id,
    },
  ],
  approve: createDisbursementStep('approve', ['requested']),
  reject: createDisbursementStep('reject', ['requested', 'approved']),
  pay: createDisbursementStep('pay', ['approved']),
  receipt: (ledger, action) => ['/receipts', createPaymentBody(ledger, action, 'issued')],
  fee({ accounts }, action) {
    const { id, balance } = selectRow(accounts, action);
    return ['/fees', { bankAccountId: id, amount: calculatePart(balance, action) }];
  },
  transfer({ accounts }, action) {
    const source = selectRow(accounts, action);
    const target = selectRow(accounts, action, (account) => account !== source, 1);
    const amount = calculatePart(source.balance, action);
    return ['/transfers', { sourceAccountId: source.id, targetAccountId: target.id, amount }];
  },
  reverse({ transactions }, action) {
    const transaction = selectRow(
      transactions,
      action,
      (row) => row.kind !== 'opening' && !row.reversedTransactionId,
    );
    return transaction && [`/bank-transactions/${transaction.id}/reverse`];
  },
  markPaid: createInvoiceStep('mark-paid', ({ openAmount }) => openAmount !== '0.00'),
  cancelInvoice: createInvoiceStep('cancel', isOpenInvoice),
  cancelDocument: createInvoiceStep('cancel', ({ type }) => type !== 'invoice'),
  creditNote({ invoices }, action) {
    const invoice = selectRow(invoices, action, ({ type }) => type === 'invoice');
    const { direction, counterpartyRfc, currency, uuid } = invoice;
    const fields = {
      direction,
      counterpartyRfc,
      currency,
      total: calculatePart(invoice.total, action),
    };
    return [
      '/invoices',
      createInvoiceFields({
        ...fields,
        type: 'creditNote',
        relatedUuids: [uuid],
        exchangeRate: undefined,
      }),
    ];
  },
  complement: createComplementUpload,
};

export const actionKinds = Object.keys(requestBuilders);

/** Listed again to raise their probability: a payment needs three steps in order. */
const frequentKinds = ['requestForInvoices', 'approve', 'pay', 'receipt'];

export const actionArbitrary = fc.record({
  kind: fc.constantFrom(...actionKinds, ...frequentKinds, ...frequentKinds, 'approve'),
  indexes: fc.tuple(fc.nat(59), fc.nat(59), fc.nat(59)),
  percent: fc.oneof(fc.constantFrom(50, 100), fc.integer({ min: 1, max: 110 })),
  exchangeRate: fc.constantFrom('18', '17.05', '19.876543'),
  fee: fc.constantFrom('0', '5.80'),
  date: fc.nat(20).map((dayCount) => addDays('2026-12-01', dayCount)),
  statesAmounts: fc.boolean(),
  ignoresState: fc.nat(9).map((value) => value === 9),
  /** How many times the same request is sent at once. */
  sendCount: fc.constantFrom(1, 1, 2, 3),
});

/** The arguments of a POST, or undefined. Each route's schema drops the fields that it lacks. */
export function createRequest(company, ledger, action) {
  const [path, fields] = requestBuilders[action.kind](ledger, action, company) ?? [];
  if (!path || fields instanceof FormData) return path && [path, fields];

  const { date, fee, exchangeRate, folio } = action;
  const texts = { payee: 'Proveedor', reason: 'Error de captura' };
  return [path, { id: randomUUID(), date, fee, exchangeRate, folio, ...texts, ...fields }];
}
