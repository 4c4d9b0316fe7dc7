import type { FieldErrors } from '@workforce/domain/errors';
import type { XmlPreview } from '@workforce/domain/invoices/attachments/schemas';
import { findInvoiceErrors } from '@workforce/domain/invoices/fieldRules';
import { invoiceFieldsSchema, type InvoiceFields } from '@workforce/domain/invoices/inputSchemas';
import type { InvoiceTerms } from '@workforce/domain/invoices/totals';
import { Decimal, moneySchema, serializeMoney } from '@workforce/domain/money';
import { createFieldCheck } from '@workforce/domain/validation';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { PickedFile } from '../../../device/device';
import type { LocalFile } from '../../../device/localFiles';

export interface AttachedXml {
  file: PickedFile;
  preview: XmlPreview;
  /** Of the invoice that it becomes. */
  id: string;
  /** What the form held before, and holds again if the file is removed. */
  replacedValues: InvoiceFormInput;
}

export const extraTermNames = [
  'discount',
  'withheldVat',
  'withheldIsr',
  'localTax',
  'localWithheldTax',
] as const;

const extraTermSchema = moneySchema.nullable().transform((amount) => amount ?? '0.00');

/** The form asks for the two parts of `withheldTax`, as an invoice prints them. */
export const formTermsSchema = z.object({
  subtotal: moneySchema,
  tax: moneySchema,
  discount: extraTermSchema,
  withheldVat: extraTermSchema,
  withheldIsr: extraTermSchema,
  localTax: extraTermSchema,
  localWithheldTax: extraTermSchema,
});

export function sumWithheldTax<Terms extends z.output<typeof formTermsSchema>>({
  withheldIsr,
  ...terms
}: Terms): Omit<Terms, 'withheldIsr'> & Pick<InvoiceTerms, 'withheldTax'> {
  return { ...terms, withheldTax: serializeMoney(Decimal.add(terms.withheldVat, withheldIsr)) };
}

const fieldsSchema = invoiceFieldsSchema.omit({ withheldTax: true }).extend({
  ...formTermsSchema.shape,
  /** Null while it follows the counterparty's terms. */
  dueDate: invoiceFieldsSchema.shape.dueDate.nullable(),
  /** Applies only with a `uuid`. */
  isStamped: z.boolean(),
  isFromStampedXml: z.boolean(),
  pdf: z.custom<LocalFile | null>(),
});
export type InvoiceFormInput = z.input<typeof fieldsSchema>;
export type InvoiceFormValues = z.output<typeof fieldsSchema>;

function findFormErrors(values: InvoiceFormValues): FieldErrors {
  const { currency, dueDate, issueDate } = values;
  const errors: FieldErrors = {};
  if (currency !== 'MXN' && !values.exchangeRate && !values.isFromStampedXml) {
    errors.exchangeRate = { code: 'REQUIRED', detail: `is required when currency is ${currency}` };
  }
  if (dueDate && dueDate < issueDate) {
    errors.dueDate = { code: 'DUE_BEFORE_ISSUE', detail: 'must not precede issueDate' };
  }
  return errors;
}

const amountsSchema = formTermsSchema
  .extend({ total: moneySchema, currency: z.string() })
  .check(createFieldCheck((amounts) => findInvoiceErrors(sumWithheldTax(amounts))));

/** The amounts are checked on their own, so a wrong total shows even while another field is empty. */
export const invoiceFormSchema = fieldsSchema
  .check(createFieldCheck(findFormErrors))
  .and(amountsSchema);

/** The props of each group of the form's fields. */
export interface FieldGroupProps {
  form: UseFormReturn<InvoiceFormInput, unknown, InvoiceFormValues>;
  /** The invoice or XML that fixes the field's value, or undefined if the field is editable. */
  findLockSource: (field: keyof InvoiceFields) => InvoiceFields | undefined;
}
