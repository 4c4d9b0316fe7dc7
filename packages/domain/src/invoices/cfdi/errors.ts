import type { z } from 'zod';
import { ValidationError, type ErrorDescription, type ErrorParameters } from '../../errors';
import { validateInput } from '../../validation';

/** A detail can quote the file, so its length must not depend on the file's. */
const MAX_DETAIL_LENGTH = 200;

/** Why a file is not accepted. As a response, it is a 422 with `errors.file`. */
export class InvoiceFileError extends ValidationError {
  readonly description: ErrorDescription;

  constructor(code: string, detail: string, parameters?: ErrorParameters) {
    const printableDetail = detail.slice(0, MAX_DETAIL_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, ' ');
    const description = { code, detail: printableDetail, parameters };
    super({ file: description });
    this.description = description;
  }
}

export class CfdiFieldError extends InvoiceFileError {
  /** `field` is the name of an attribute or element in SAT's schema. */
  constructor(field: string, detail: string) {
    super('INVALID_CFDI_FIELD', `${field}: ${detail}`, { field });
  }
}

/** Like `parseInput`, but an error names the XML attribute that the field came from. */
export function parseCfdiFields<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  attributeNames: Record<string, string>,
): Output {
  const { value, errors } = validateInput(schema, input);
  if (!errors) return value;

  const [field = ''] = Object.keys(errors);
  const { code, detail = '', parameters } = errors[field] ?? {};
  if (code === 'TOTAL_MISMATCH') {
    throw new InvoiceFileError('CFDI_TOTAL_MISMATCH', `Total ${detail}`, parameters);
  }
  throw new CfdiFieldError(attributeNames[field] ?? field, detail);
}
