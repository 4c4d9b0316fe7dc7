import * as errors from './errorTranslations';
import * as imports from './imports/translations';
import * as line from './line/translations';

export const en = {
  title: 'Reconciliation',
  importHint: 'Import a bank statement',
  importedThrough: 'Nothing pending through {{date}}',
  pendingCount_one: '1 pending',
  pendingCount_other: '{{count, number}} pending',
  tabs: { pending_zero: 'Pending', pending: 'Pending ({{count, number}})', done: 'Done' },
  statuses: { pending: 'Pending', matched: 'Matched', ignored: 'Ignored' },
  empty: {
    title: 'No statement yet',
    message:
      'Import one from BBVA, Banorte, Santander or Banamex, and match its lines with your transactions and invoices.',
    pending: 'Nothing is pending',
    done: 'The lines that you confirm or ignore are listed here.',
  },
  balances: {
    title: 'Balance on {{date}}',
    statement: 'Statement',
    books: 'Books',
    difference: 'Difference',
    balanced: 'Balanced',
    unexplained:
      'Check for ignored lines, days that are not imported, transactions that the bank does not show, and the opening balance.',
  },
  sure: 'Sure match',
  possible: 'Possible match',
  noSuggestion: 'No match. Choose what it is',
  effects: {
    transaction: 'Already recorded on {{date}}',
    disbursement: 'Pays its approved disbursement',
    payment_one: 'Pays invoice {{folios}}',
    payment_other: 'Pays {{count}} invoices\n{{folios}}',
    partialPayment: 'Pays part of invoice {{folio}}. {{amount}} stays open',
    fee: 'Records the fee',
    transferTo: 'Transfer to this account',
    transferFrom: 'Transfer from this account',
  },
  confirm: 'Confirm',
  payDisbursement: {
    title: 'Mark the disbursement paid?',
    message: '{{amount}} to {{name}} is recorded as paid on {{date}}.',
  },
  confirmAll: {
    label_one: 'Confirm 1 sure match',
    label_other: 'Confirm {{count, number}} sure matches',
    title_one: 'Confirm 1 line?',
    title_other: 'Confirm {{count, number}} lines?',
    message:
      'Deposits of {{depositTotal}} and charges of {{chargeTotal}}. What the books lack is recorded, and its invoices and disbursements are marked paid.',
    done_one: '1 line was confirmed.',
    done_other: '{{count, number}} lines were confirmed.',
    failed_one: '1 line stays pending. {{reason}}',
    failed_other: '{{count, number}} lines stay pending. {{reason}}',
  },
  undo: {
    label: 'Undo',
    title: 'Undo this match?',
    reverses: 'Undo reverses the transaction of {{amount}}, and reopens any invoice that it paid.',
    keeps: 'Undo makes the line pending again. The transaction stays in the books.',
  },
  imports: imports.en,
  line: line.en,
  errors: errors.en,
};

export const es: typeof en = {
  title: 'Conciliación',
  importHint: 'Importa un estado de cuenta',
  importedThrough: 'Sin pendientes al {{date}}',
  pendingCount_one: '1 pendiente',
  pendingCount_other: '{{count, number}} pendientes',
  tabs: {
    pending_zero: 'Pendientes',
    pending: 'Pendientes ({{count, number}})',
    done: 'Revisados',
  },
  statuses: { pending: 'Pendiente', matched: 'Conciliado', ignored: 'Ignorado' },
  empty: {
    title: 'Aún no hay estados de cuenta',
    message:
      'Importa uno de BBVA, Banorte, Santander o Banamex y concílialo con tus movimientos y facturas.',
    pending: 'No hay nada pendiente',
    done: 'Aquí aparecen los movimientos que concilies o ignores.',
  },
  balances: {
    title: 'Saldo al {{date}}',
    statement: 'Según el banco',
    books: 'Según libros',
    difference: 'Diferencia',
    balanced: 'Cuadra',
    unexplained:
      'Revisa los movimientos ignorados, los días sin importar, los movimientos que el banco no muestra y el saldo inicial.',
  },
  sure: 'Coincide',
  possible: 'Posible',
  noSuggestion: 'Sin coincidencia. Elige qué es',
  effects: {
    transaction: 'Ya registrado el {{date}}',
    disbursement: 'Liquida su pago aprobado',
    payment_one: 'Liquida la factura {{folios}}',
    payment_other: 'Liquida {{count}} facturas\n{{folios}}',
    partialPayment: 'Abona a la factura {{folio}}. Quedan {{amount}}',
    fee: 'Registra la comisión',
    transferTo: 'Traspaso a esta cuenta',
    transferFrom: 'Traspaso desde esta cuenta',
  },
  confirm: 'Conciliar',
  payDisbursement: {
    title: '¿Marcar como pagado?',
    message: 'El pago de {{amount}} a {{name}} se registra con fecha {{date}}.',
  },
  confirmAll: {
    label_one: 'Conciliar 1 que coincide',
    label_other: 'Conciliar {{count, number}} que coinciden',
    title_one: '¿Conciliar 1 movimiento?',
    title_other: '¿Conciliar {{count, number}} movimientos?',
    message:
      'Depósitos por {{depositTotal}} y cargos por {{chargeTotal}}. Se registra lo que falte en libros, y sus facturas y pagos aprobados quedan pagados.',
    done_one: 'Se concilió 1 movimiento.',
    done_other: 'Se conciliaron {{count, number}} movimientos.',
    failed_one: '1 movimiento sigue pendiente. {{reason}}',
    failed_other: '{{count, number}} movimientos siguen pendientes. {{reason}}',
  },
  undo: {
    label: 'Deshacer',
    title: '¿Deshacer la conciliación?',
    reverses:
      'Al deshacer se revierte el movimiento de {{amount}} y se reabren las facturas que haya pagado.',
    keeps: 'Al deshacer vuelve a quedar pendiente. El movimiento sigue en libros.',
  },
  imports: imports.es,
  line: line.es,
  errors: errors.es,
};
