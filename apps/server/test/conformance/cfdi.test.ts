import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { serializeMoney } from '@workforce/domain/money';
import { describe, expect, it } from 'vitest';
import { parseCfdi } from '../../src/features/invoices/cfdi/parseCfdi';
import { importFile } from '../factories/cfdi';
import { createTestCompany } from '../factories/companies';
import { downloadFile } from '../factories/files';
import { fetchInvoice } from '../factories/invoices';

const corpusDirectory = path.join(process.env.CONFORMANCE_DIRECTORY, 'cfdi', 'corpus');
const invoiceTypes = { I: 'invoice', E: 'creditNote', P: 'paymentComplement' };

function readCorpusFile(fileName: string) {
  return readFileSync(path.join(corpusDirectory, fileName));
}

function mapExpectedPayment(payment) {
  return {
    dateTime: payment.date,
    currency: payment.currency,
    exchangeRate: payment.exchange_rate,
    amount: payment.amount,
    documents: payment.related_documents.map((document) => ({
      uuid: document.uuid,
      currency: document.currency,
      equivalence: document.equivalence,
      installmentNumber: document.installment_number,
      previousBalance: document.previous_balance,
      paidAmount: document.amount_paid,
      remainingBalance: document.remaining_balance,
    })),
  };
}

function mapExpectedCfdi(expected) {
  return {
    version: expected.version,
    type: expected.type,
    uuid: expected.uuid,
    issuer: { rfc: expected.issuer_rfc, name: expected.issuer_name },
    receiver: { rfc: expected.receiver_rfc, name: expected.receiver_name },
    dateTime: expected.date,
    currency: expected.currency,
    exchangeRate: expected.exchange_rate,
    subtotal: expected.subtotal,
    discount: expected.discount,
    tax: expected.transferred,
    withheldTax: expected.withheld,
    localTax: expected.local_transferred,
    localWithheldTax: expected.local_withheld,
    total: expected.total,
    paymentMethod: expected.payment_method,
    paymentForm: expected.payment_form,
    relations: expected.related_uuids.map(({ relation_type: relationType, uuid }) => ({
      relationType,
      uuid,
    })),
    payments: expected.payments.map(mapExpectedPayment),
  };
}

function getExpectedStatus({ type, uuid, total_identity_holds: hasConsistentTotal }) {
  if (!invoiceTypes[type]) return 'skipped';
  if (!hasConsistentTotal) return 'rejected';
  return uuid ? 'imported' : 'draft';
}

function getExpectedInvoice(cfdi, companyRfc) {
  const isIssued = cfdi.issuer.rfc === companyRfc;
  const counterparty = isIssued ? cfdi.receiver : cfdi.issuer;
  const relations =
    cfdi.type === 'E' ? cfdi.relations : cfdi.payments.flatMap(({ documents }) => documents);
  const amountFields = [
    'subtotal',
    'discount',
    'tax',
    'withheldTax',
    'localTax',
    'localWithheldTax',
    'total',
  ];
  return {
    type: invoiceTypes[cfdi.type],
    direction: isIssued ? 'issued' : 'received',
    uuid: cfdi.uuid,
    counterpartyRfc: counterparty.rfc,
    counterpartyName: counterparty.name,
    issueDate: cfdi.dateTime.split('T')[0],
    currency: cfdi.currency,
    exchangeRate: cfdi.currency === 'MXN' ? '1' : cfdi.exchangeRate,
    paymentMethod: cfdi.paymentMethod,
    relatedUuids: [...new Set(relations.map(({ uuid }) => uuid))],
    ...Object.fromEntries(amountFields.map((field) => [field, serializeMoney(cfdi[field] ?? 0)])),
  };
}

const expectedByFileName = JSON.parse(readCorpusFile('expected.json').toString());

describe.each(Object.entries(expectedByFileName))('%s', (fileName, expected) => {
  const content = readCorpusFile(fileName);
  const expectedCfdi = mapExpectedCfdi(expected);
  const expectedStatus = getExpectedStatus(expected);

  it('parses as expected.json', () => {
    expect(parseCfdi(content)).toMatchObject(expectedCfdi);
  });

  it.each(['issuer', 'receiver'])(`has the status ${expectedStatus} for its %s`, async (party) => {
    const company = await createTestCompany({ rfc: expectedCfdi[party].rfc });

    const { status, invoiceId: id } = await importFile(company, content);

    expect(status).toBe(expectedStatus);
    if (status === 'skipped' || status === 'rejected') return;
    expect(await fetchInvoice(company, { id })).toMatchObject(
      getExpectedInvoice(expectedCfdi, company.rfc),
    );
    expect(hash('sha256', await downloadFile(company.owner, `/invoices/${id}/xml`))).toBe(
      expected.sha256,
    );
  });
});
