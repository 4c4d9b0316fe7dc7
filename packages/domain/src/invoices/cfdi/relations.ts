import { z } from 'zod';
import { dateSchema } from '../../calendar';
import { currencySchema, exchangeRateSchema } from '../../currencies';
import { Decimal, moneySchema, roundHalfUp, serializeMoney, type DecimalValue } from '../../money';
import { cfdiUuidSchema } from '../inputSchemas';
import { CfdiFieldError, parseCfdiFields } from './errors';
import type { Cfdi, CfdiPaidDocument, CfdiPayment, InvoiceRelation } from './types';

const SUBSTITUTION_RELATION_TYPE = '04';
const RATE_DECIMAL_COUNT = 6;
/** `NumParcialidad` has at most three digits. */
const MAX_INSTALLMENT_COUNT = 999;

const relatedUuidSchema = z.object({ uuid: cfdiUuidSchema });

const paymentRelationSchema = z.object({
  invoiceUuid: cfdiUuidSchema,
  date: dateSchema,
  amount: moneySchema,
  currency: currencySchema,
  exchangeRate: exchangeRateSchema.nullable(),
  installmentNumber: z.coerce.number().int().min(1).max(MAX_INSTALLMENT_COUNT).nullable(),
  previousBalance: moneySchema.nullish(),
});

const paymentAttributeNames = {
  invoiceUuid: 'IdDocumento',
  date: 'FechaPago',
  amount: 'ImpPagado',
  currency: 'MonedaDR',
  exchangeRate: 'TipoCambioP / EquivalenciaDR',
  installmentNumber: 'NumParcialidad',
  previousBalance: 'ImpSaldoAnt',
};

export function serializeRate(rate: DecimalValue): string {
  return roundHalfUp(new Decimal(rate), RATE_DECIMAL_COUNT).toFixed();
}

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 'YYYY-MM-DD'.length);
}

/** MXN for one unit of the document's currency. Null if the complement omits a rate. */
function calculatePaymentRate(payment: CfdiPayment, document: CfdiPaidDocument): string | null {
  if (document.currency === 'MXN') return '1';
  const paymentRate = payment.currency === 'MXN' ? '1' : payment.exchangeRate;
  const equivalence = payment.currency === document.currency ? '1' : document.equivalence;
  return paymentRate && equivalence && serializeRate(Decimal.div(paymentRate, equivalence));
}

/** Pagos 1.0 omits `ImpPagado` when the whole payment goes to one document in its currency. */
function findPaidAmount(payment: CfdiPayment, document: CfdiPaidDocument): DecimalValue | null {
  const { paidAmount, previousBalance, remainingBalance, currency } = document;
  if (paidAmount) return paidAmount;
  if (previousBalance && remainingBalance) return Decimal.sub(previousBalance, remainingBalance);
  return payment.documents.length === 1 && payment.currency === currency ? payment.amount : null;
}

function mapPaidDocument(payment: CfdiPayment, document: CfdiPaidDocument): InvoiceRelation {
  const paidAmount = findPaidAmount(payment, document);
  const relation = {
    invoiceUuid: document.uuid,
    date: getDatePart(payment.dateTime),
    amount: paidAmount && serializeMoney(paidAmount),
    currency: document.currency,
    exchangeRate: calculatePaymentRate(payment, document),
    installmentNumber: document.installmentNumber,
    previousBalance: document.previousBalance && serializeMoney(document.previousBalance),
  };
  const fields = parseCfdiFields(paymentRelationSchema, relation, paymentAttributeNames);
  return { ...fields, paymentForm: payment.paymentForm };
}

function assertInstallmentCounts(payments: CfdiPayment[]): void {
  const countsByUuid = new Map<string, number>();
  for (const { uuid } of payments.flatMap(({ documents }) => documents)) {
    const count = (countsByUuid.get(uuid) ?? 0) + 1;
    if (count > MAX_INSTALLMENT_COUNT) {
      throw new CfdiFieldError('IdDocumento', `repeats more than ${MAX_INSTALLMENT_COUNT} times`);
    }
    countsByUuid.set(uuid, count);
  }
}

function listRelatedUuids(relations: Cfdi['relations']): string[] {
  const uuids = relations.map(
    (relation) => parseCfdiFields(relatedUuidSchema, relation, { uuid: 'CfdiRelacionado' }).uuid,
  );
  return [...new Set(uuids)];
}

function isSubstitution({ relationType }: Cfdi['relations'][number]): boolean {
  return relationType === SUBSTITUTION_RELATION_TYPE;
}

export function listReplacedUuids({ relations }: Cfdi): string[] {
  return listRelatedUuids(relations.filter(isSubstitution));
}

/** The invoices that a credit note reduces, or the payments that a complement reports. */
export function listInvoiceRelations({ type, relations, payments }: Cfdi): InvoiceRelation[] {
  if (type === 'E') {
    const creditedUuids = listRelatedUuids(relations.filter((item) => !isSubstitution(item)));
    return creditedUuids.map((invoiceUuid) => ({ invoiceUuid }));
  }
  if (type !== 'P') return [];

  if (payments.length === 0) throw new CfdiFieldError('Pagos', 'is required in type P');
  assertInstallmentCounts(payments);
  return payments.flatMap((payment) =>
    payment.documents.map((document) => mapPaidDocument(payment, document)),
  );
}
