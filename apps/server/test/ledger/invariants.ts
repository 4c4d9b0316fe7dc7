import { Decimal, serializeMoney, sumValues } from '@workforce/domain/money';
import { expect } from 'vitest';

function sumColumn(rows, column = 'amount') {
  return serializeMoney(sumValues(rows.map((row) => row[column])));
}

function filterRows(rows, fields) {
  return rows.filter((row) => Object.entries(fields).every(([name, value]) => row[name] === value));
}

function assertAtMost(amount, maximum, description) {
  expect(new Decimal(amount).lte(maximum), `${description}: ${amount} > ${maximum}`).toBe(true);
}

function assertAccount({ transactions, disbursements }, { id: bankAccountId, balance }) {
  expect(balance, 'balance').toBe(sumColumn(filterRows(transactions, { bankAccountId })));

  const approvedAmount = sumColumn(
    filterRows(disbursements, { bankAccountId, status: 'approved' }),
  );
  assertAtMost(approvedAmount, Decimal.max(0, balance), 'approvals exceed the balance');
}

function assertOpenAmount({ settlements }, { id, type, status, total, openAmount }) {
  const settledAmount = sumColumn(
    [
      ...filterRows(settlements, { invoiceId: id }),
      ...filterRows(settlements, { documentId: id, kind: 'creditNote' }),
    ],
    'countedAmount',
  );
  const owedAmount = status === 'cancelled' ? 0 : total;
  assertAtMost(settledAmount, owedAmount, `settlements exceed a ${status} ${type}`);
  expect(openAmount, 'openAmount').toBe(serializeMoney(Decimal.sub(owedAmount, settledAmount)));
  if (type === 'invoice' && status !== 'cancelled') {
    expect(status === 'paid', `${status} with ${openAmount} open`).toBe(openAmount === '0.00');
  }
}

function assertReservedAmount({ disbursements, allocations }, { id: invoiceId, reservedAmount }) {
  const approvedAllocations = filterRows(disbursements, { status: 'approved' }).flatMap(({ id }) =>
    filterRows(allocations, { invoiceId, disbursementId: id }),
  );
  expect(reservedAmount, 'reservedAmount').toBe(sumColumn(approvedAllocations));
}

/** One payment, and with it its settlements, until one reversing entry cancels both. */
function assertDisbursement({ transactions, settlements, allocations }, { id, status, amount }) {
  const [payment, ...reversals] = filterRows(transactions, { disbursementId: id });
  expect(payment?.amount, 'paid amount').toBe(status === 'paid' ? `-${amount}` : undefined);
  expect([[], [amount]], 'reversals').toContainEqual(reversals.map((row) => row.amount));
  if (!payment) return;

  const allocatedAmount = sumColumn(filterRows(allocations, { disbursementId: id }));
  expect(sumColumn(filterRows(settlements, { transactionId: payment.id })), 'settled amount').toBe(
    reversals.length > 0 ? '0.00' : allocatedAmount,
  );
}

function assertPeriod({ disbursements, transactions }, { id: payrollPeriodId, netTotal }) {
  const linkedDisbursements = filterRows(disbursements, { payrollPeriodId });
  const payments = linkedDisbursements.flatMap(({ id }) =>
    filterRows(transactions, { disbursementId: id }),
  );
  const approvedAmount = sumColumn(filterRows(linkedDisbursements, { status: 'approved' }));
  assertAtMost(Decimal.sub(approvedAmount, sumColumn(payments)), netTotal, 'period is overpaid');
}

export function assertLedgerInvariants(ledger) {
  for (const account of ledger.accounts) assertAccount(ledger, account);
  for (const invoice of ledger.invoices) {
    assertOpenAmount(ledger, invoice);
    assertReservedAmount(ledger, invoice);
  }
  for (const disbursement of ledger.disbursements) assertDisbursement(ledger, disbursement);
  for (const period of ledger.periods) assertPeriod(ledger, period);
}
