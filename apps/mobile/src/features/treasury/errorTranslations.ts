export const en = {
  SAVED_BEFORE_EDIT:
    'Your first attempt was saved, for {{amount}}. Your later changes were not. Check it in Treasury.',
  INSUFFICIENT_BALANCE:
    'This needs {{amount}}, and the account has only {{availableBalance}} available.',
  BALANCE_IS_RESERVED:
    'This would leave {{balance}} in the account, and its approved disbursements need {{reservedAmount}}. Pay or reject them first.',
  AMOUNT_BELOW_INVOICES:
    'The invoices add up to {{requiredAmount}}, but the amount is {{amount}}. Raise it, or lower the amount for an invoice.',
  EXCEEDS_OPEN_AMOUNT:
    'An invoice of {{counterpartyName}} has only {{payableAmount}} left to pay, less than {{amount}}.',
  INVOICE_NOT_PAYABLE:
    'An invoice of {{counterpartyName}} has nothing left to pay: it is paid, cancelled, a draft, or in another approved disbursement.',
  MIXED_CURRENCIES: 'The invoices of one payment must be in the same currency.',
  UNSUPPORTED_CURRENCY_PAIR: '{{from}} cannot be converted to {{to}}. Use an account in pesos.',
  PERIOD_NOT_APPROVED: 'The payroll period is not approved.',
  PAYROLL_NEEDS_MXN: 'Payroll is paid from an account in pesos.',
  EXCEEDS_PAYROLL_AMOUNT:
    'The payroll period has only {{payableAmount}} left to pay, less than {{amount}}.',
  SAME_ACCOUNT: 'Choose a different account.',
  INVOICES_REQUIRED: 'Choose the invoices, or select Other.',
  TRANSACTION_IS_REVERSED: 'This transaction is already reversed.',
};

export const es: typeof en = {
  SAVED_BEFORE_EDIT:
    'Tu primer intento se guardó por {{amount}}. Tus cambios posteriores no. Revísalo en Tesorería.',
  INSUFFICIENT_BALANCE:
    'Se necesitan {{amount}} y la cuenta solo tiene {{availableBalance}} disponibles.',
  BALANCE_IS_RESERVED:
    'La cuenta quedaría con {{balance}} y sus pagos aprobados suman {{reservedAmount}}. Págalos o recházalos primero.',
  AMOUNT_BELOW_INVOICES:
    'Las facturas suman {{requiredAmount}}, pero el importe es {{amount}}. Auméntalo o reduce el importe de alguna factura.',
  EXCEEDS_OPEN_AMOUNT:
    'Una factura de {{counterpartyName}} tiene un saldo de solo {{payableAmount}}, menor que {{amount}}.',
  INVOICE_NOT_PAYABLE:
    'Una factura de {{counterpartyName}} ya no tiene saldo: está pagada, cancelada, en borrador o en otro pago aprobado.',
  MIXED_CURRENCIES: 'Las facturas de un mismo pago deben estar en la misma moneda.',
  UNSUPPORTED_CURRENCY_PAIR: 'No se puede convertir de {{from}} a {{to}}. Usa una cuenta en pesos.',
  PERIOD_NOT_APPROVED: 'El periodo de nómina no está aprobado.',
  PAYROLL_NEEDS_MXN: 'La nómina se paga desde una cuenta en pesos.',
  EXCEEDS_PAYROLL_AMOUNT:
    'Del periodo de nómina solo quedan {{payableAmount}} por pagar, menos que {{amount}}.',
  SAME_ACCOUNT: 'Elige una cuenta distinta.',
  INVOICES_REQUIRED: 'Elige las facturas o selecciona Otro.',
  TRANSACTION_IS_REVERSED: 'Este movimiento ya se revirtió.',
};
