import * as accounts from './accounts/translations';
import * as allocations from './allocations/translations';
import * as approvals from './approvals/translations';
import * as disbursements from './disbursements/translations';
import * as errors from './errorTranslations';
import * as operations from './operations/translations';
import * as transactions from './transactions/translations';

export const en = {
  amount: 'Amount',
  date: 'Date',
  description: 'Description (optional)',
  fee: 'Bank fee (optional)',
  reason: 'Reason',
  reversed: 'Reversed',
  sourceAccount: 'From account',
  targetAccount: 'To account',
  exchangeRate: 'Exchange rate',
  rateHints: {
    required: 'The rate of this payment. The month’s VAT uses it too.',
    optional: 'For the month’s VAT. If empty, your rate table applies.',
  },
  beforeOpeningDate:
    'The opening balance of {{accountName}} is from {{date}}, so it may already include this.',
  accounts: accounts.en,
  allocations: allocations.en,
  approvals: approvals.en,
  disbursements: disbursements.en,
  operations: operations.en,
  transactions: transactions.en,
  errors: errors.en,
};

export const es: typeof en = {
  amount: 'Importe',
  date: 'Fecha',
  description: 'Concepto (opcional)',
  fee: 'Comisión bancaria (opcional)',
  reason: 'Motivo',
  reversed: 'Revertido',
  sourceAccount: 'Cuenta de cargo',
  targetAccount: 'Cuenta de abono',
  exchangeRate: 'Tipo de cambio',
  rateHints: {
    required: 'El de este pago. También se usa en el IVA del mes.',
    optional: 'Para el IVA del mes. Si lo dejas vacío, se usa el de tu tabla.',
  },
  beforeOpeningDate:
    'El saldo inicial de {{accountName}} es del {{date}}, así que quizá ya incluye este movimiento.',
  accounts: accounts.es,
  allocations: allocations.es,
  approvals: approvals.es,
  disbursements: disbursements.es,
  operations: operations.es,
  transactions: transactions.es,
  errors: errors.es,
};
