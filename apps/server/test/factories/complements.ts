import { randomUUID } from 'node:crypto';
import { queryAsUser } from '../sql';

/** A stamped payment complement for one payment of `invoice`, written without its XML. */
export async function insertComplement(company, invoice, payment) {
  const { date, amount, exchangeRate = '1', installmentNumber = 1, paymentForm = '03' } = payment;
  const id = randomUUID();
  await queryAsUser(
    company.owner,
    `insert into invoices (
      company_id, id, type, direction, status, uuid, counterparty_rfc, counterparty_name,
      issue_date, due_date, currency, subtotal, tax, total
    ) values ($1, $2, 'paymentComplement', $3, 'stamped', $4, $5, $6, $7, $7, 'XXX', 0, 0, 0)`,
    [
      company.id,
      id,
      invoice.direction,
      id.toUpperCase(),
      invoice.counterpartyRfc,
      invoice.counterpartyName,
      date,
    ],
  );
  await queryAsUser(
    company.owner,
    `insert into invoice_relations (
      company_id, document_id, invoice_uuid, date, amount, currency, exchange_rate, installment_number,
      payment_form, previous_balance
    ) values ($1, $2, upper($3), $4, $5, $6, $7, $8, $9, $10)`,
    [
      company.id,
      id,
      invoice.uuid,
      date,
      amount,
      invoice.currency,
      exchangeRate,
      installmentNumber,
      paymentForm,
      payment.previousBalance ?? null,
    ],
  );
  return { id };
}
