export const en = {
  BEFORE_ISSUE_DATE: 'Choose the issue date, {{issueDate}}, or a later one.',
  INVALID_UUID: 'A UUID has 36 characters, hyphens included.',
  UUID_REQUIRED: 'Only a draft may lack its UUID.',
  INVALID_CURRENCY: 'Enter a three-letter code, such as USD.',
  INVALID_EXCHANGE_RATE: 'Enter a rate such as 17.0500.',
  DUE_BEFORE_ISSUE: 'Cannot be before the issue date.',
  TOTAL_MISMATCH: 'The amounts add up to {{expectedTotal}}.',
  DISCOUNT_EXCEEDS_SUBTOTAL: 'Cannot be more than the subtotal.',
  WITHHELD_VAT_TOO_BIG: 'Cannot be more than all withheld taxes.',
  FIELD_IS_FROM_XML: 'The fiscal fields come from the stamped XML and cannot be changed.',
  INVOICE_HAS_PAYMENTS:
    'Payments, credit notes or an approved disbursement depend on it. Undo those first.',
  INVOICE_IS_RESERVED:
    'An approved disbursement will pay this invoice. Pay or reject it in Treasury.',
  CREDIT_NOT_APPLICABLE: 'The credit note is used up, or that invoice is no longer open.',
  INVOICE_FILE_IS_FINAL: 'The invoice already has this file, and it cannot be replaced.',
  CFDI_DRAFT_MISMATCH: 'This XML has another customer, supplier or type than the draft.',
  CFDI_IS_COMPLEMENT: 'This is a payment complement. Add it with Import XML.',
};

export const es: typeof en = {
  BEFORE_ISSUE_DATE: 'Elige la fecha de emisión, {{issueDate}}, o una posterior.',
  INVALID_UUID: 'El UUID tiene 36 caracteres, con guiones.',
  UUID_REQUIRED: 'Solo un borrador puede quedar sin UUID.',
  INVALID_CURRENCY: 'Escribe una clave de tres letras, como USD.',
  INVALID_EXCHANGE_RATE: 'Escribe un tipo de cambio como 17.0500.',
  DUE_BEFORE_ISSUE: 'No puede ser anterior a la emisión.',
  TOTAL_MISMATCH: 'Los importes suman {{expectedTotal}}.',
  DISCOUNT_EXCEEDS_SUBTOTAL: 'No puede ser mayor que el subtotal.',
  WITHHELD_VAT_TOO_BIG: 'No puede ser mayor que el total de retenciones.',
  FIELD_IS_FROM_XML: 'Los datos fiscales vienen del XML timbrado y no se pueden cambiar.',
  INVOICE_HAS_PAYMENTS:
    'Tiene pagos, notas de crédito o un pago aprobado. Primero hay que revertirlos.',
  INVOICE_IS_RESERVED: 'Esta factura tiene un pago aprobado. Págalo o recházalo en Tesorería.',
  CREDIT_NOT_APPLICABLE: 'La nota de crédito ya se aplicó, o esa factura ya no tiene saldo.',
  INVOICE_FILE_IS_FINAL: 'La factura ya tiene este archivo y no se puede reemplazar.',
  CFDI_DRAFT_MISMATCH: 'Este XML es de otro cliente, proveedor o tipo que el borrador.',
  CFDI_IS_COMPLEMENT: 'Es un complemento de pago. Agrégalo con Importar XML.',
};
