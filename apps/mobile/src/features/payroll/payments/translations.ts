import * as accounts from './accounts/translations';
import * as dispersal from './dispersal/translations';

export const en = {
  accounts: accounts.en,
  dispersal: dispersal.en,
  title: 'Payment',
  netTotal: 'Net pay',
  statuses: {
    unrequested: 'To request',
    requested: 'Requested',
    approved: 'Authorized',
    paid: 'Paid',
    rejected: 'Rejected',
    reversed: 'Reversed',
  },
  descriptions: {
    unrequested: '{{amount}} is not yet requested from Treasury.',
    requested: 'Treasury has yet to approve it.',
    approved: 'Treasury marks it paid once the bank has paid it.',
    paid: 'Nothing is left to pay.',
  },
  request: 'Request payment',
  requestTitle: 'Request the payment?',
  requestMessage: 'Treasury will be asked to approve {{amount}}.',
  confirmRequest: 'Request',
  disbursements: 'By paying account',
  noFile: 'No bank file',
  fileCount_one: '1 bank file',
  fileCount_other: '{{count, number}} bank files',
  cancelledFile:
    'A rejected or reversed payment already had a bank file. Check that the bank did not pay it before you upload another.',
  manualPayment:
    'A payment that Treasury entered by hand does not say whom it pays, so neither it nor the rest has a bank file.',
  errors: {
    PAYING_ACCOUNT_MISSING: 'To request a payment, choose the default account.',
    PAYING_CLABE_INVALID: "The paying account's CLABE has a typo. Ask Treasury to correct it.",
    INVALID_CUSTOMER_NUMBER: 'Enter digits only.',
    CUSTOMER_NUMBER_TOO_LONG: 'It has at most {{maximum}} digits.',
    CUSTOMER_NUMBER_MISSING: 'Enter the issuer or customer number in Paying accounts.',
    TOO_MANY_BANK_FILES: 'The bank takes at most {{maximum}} files for one payment date.',
    NOTHING_TO_DISPERSE: 'Nobody is left to put in a file.',
    BANK_FILE_DISCARDED: 'This file was discarded.',
    PAYMENT_CANCELLED: 'This payment was rejected or reversed. Request it again from the period.',
    PAYROLL_OVER_REQUESTED:
      "This period's payments add up to more than its net. Ask Treasury to reject one.",
    PERIOD_HAS_PAYMENT:
      'Its payment is approved, paid or in a bank file, or someone was paid by other means. If no money has left, discard the file, mark them as not paid yet or ask Treasury to reject the payment.',
  },
};

export const es: typeof en = {
  accounts: accounts.es,
  dispersal: dispersal.es,
  title: 'Pago',
  netTotal: 'Neto a pagar',
  statuses: {
    unrequested: 'Por solicitar',
    requested: 'Solicitado',
    approved: 'Autorizado',
    paid: 'Pagado',
    rejected: 'Rechazado',
    reversed: 'Revertido',
  },
  descriptions: {
    unrequested: 'Falta solicitar {{amount}} a Tesorería.',
    requested: 'Falta que Tesorería lo apruebe.',
    approved: 'Tesorería lo marca como pagado cuando el banco lo aplica.',
    paid: 'No queda nada por pagar.',
  },
  request: 'Solicitar pago',
  requestTitle: '¿Solicitar el pago?',
  requestMessage: 'Se pedirá a Tesorería que apruebe {{amount}}.',
  confirmRequest: 'Solicitar',
  disbursements: 'Por cuenta pagadora',
  noFile: 'Sin archivo',
  fileCount_one: '1 archivo',
  fileCount_other: '{{count, number}} archivos',
  cancelledFile:
    'Un pago rechazado o revertido ya tenía archivo. Revisa que el banco no lo haya pagado antes de subir otro.',
  manualPayment:
    'Un pago que Tesorería capturó a mano no dice a quién paga, así que ni ese pago ni el resto tienen archivo.',
  errors: {
    PAYING_ACCOUNT_MISSING: 'Para solicitar un pago, elige la cuenta principal.',
    PAYING_CLABE_INVALID:
      'La CLABE de la cuenta pagadora tiene un error. Pide a Tesorería que la corrija.',
    INVALID_CUSTOMER_NUMBER: 'Escribe solo dígitos.',
    CUSTOMER_NUMBER_TOO_LONG: 'Tiene como máximo {{maximum}} dígitos.',
    CUSTOMER_NUMBER_MISSING: 'Captura el número de emisora o cliente en Cuentas pagadoras.',
    TOO_MANY_BANK_FILES: 'El banco admite hasta {{maximum}} archivos por fecha de pago.',
    NOTHING_TO_DISPERSE: 'No queda nadie por dispersar.',
    BANK_FILE_DISCARDED: 'Este archivo se descartó.',
    PAYMENT_CANCELLED: 'Este pago se rechazó o se revirtió. Vuelve a solicitarlo desde el periodo.',
    PAYROLL_OVER_REQUESTED:
      'Los pagos de este periodo suman más que su neto. Pide a Tesorería que rechace uno.',
    PERIOD_HAS_PAYMENT:
      'Su pago ya está aprobado, pagado o en un archivo, o a alguien se le pagó por otro medio. Si no ha salido dinero, descarta el archivo, márcalo como aún no pagado o pide a Tesorería que rechace el pago.',
  },
};
