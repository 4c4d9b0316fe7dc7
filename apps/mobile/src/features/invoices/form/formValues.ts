import type { LocalDate } from '@workforce/domain/calendar';
import type { XmlPreview } from '@workforce/domain/invoices/attachments/schemas';
import type { InvoiceChanges, InvoiceFields } from '@workforce/domain/invoices/inputSchemas';
import type { Invoice } from '@workforce/domain/invoices/schemas';
import type { ScreenParams } from '../../../navigation/screenParams';
import { calculateWithheldIsr } from '../calculateWithheldIsr';
import { sumWithheldTax, type InvoiceFormInput, type InvoiceFormValues } from './formSchema';

/** The fields that both a create and an edit take. */
export type InvoiceRequest = Omit<InvoiceFields, 'dueDate'> &
  Pick<InvoiceChanges, 'dueDate' | 'status'>;

function omitZero(amount: string): string | null {
  return amount === '0.00' ? null : amount;
}

function getRateValue({ currency, exchangeRate }: Invoice | XmlPreview): string | null {
  return currency === 'MXN' ? null : exchangeRate;
}

export function mapInvoiceToValues(invoice: Invoice | XmlPreview): InvoiceFormInput {
  return {
    ...invoice,
    dueDate: invoice.type === 'invoice' ? invoice.dueDate : null,
    exchangeRate: getRateValue(invoice),
    discount: omitZero(invoice.discount),
    withheldVat: omitZero(invoice.withheldVat),
    withheldIsr: omitZero(calculateWithheldIsr(invoice)),
    localTax: omitZero(invoice.localTax),
    localWithheldTax: omitZero(invoice.localWithheldTax),
    isStamped: true,
    pdf: null,
  };
}

export function getInitialValues(
  { invoice, creditedInvoice, direction = 'issued' }: ScreenParams['InvoiceForm'],
  today: LocalDate,
): InvoiceFormInput {
  if (invoice) {
    return {
      ...mapInvoiceToValues(invoice),
      isStamped: invoice.status !== 'draft' || !invoice.uuid,
    };
  }
  return {
    direction: creditedInvoice?.direction ?? direction,
    counterpartyName: creditedInvoice?.counterpartyName ?? '',
    counterpartyRfc: creditedInvoice?.counterpartyRfc ?? '',
    currency: creditedInvoice?.currency ?? 'MXN',
    exchangeRate: creditedInvoice ? getRateValue(creditedInvoice) : null,
    uuid: null,
    isStamped: true,
    isFromStampedXml: false,
    folio: null,
    description: null,
    issueDate: today,
    dueDate: null,
    paymentMethod: null,
    subtotal: '',
    tax: '',
    total: '',
    discount: null,
    withheldVat: null,
    withheldIsr: null,
    localTax: null,
    localWithheldTax: null,
    pdf: null,
  };
}

export function mapValuesToRequest(values: InvoiceFormValues): InvoiceRequest {
  const { isStamped, isFromStampedXml, pdf, ...fields } = sumWithheldTax(values);
  return {
    ...fields,
    dueDate: fields.dueDate ?? undefined,
    exchangeRate: fields.currency === 'MXN' ? '1' : fields.exchangeRate,
    status: fields.uuid && isStamped ? 'stamped' : 'draft',
  };
}
