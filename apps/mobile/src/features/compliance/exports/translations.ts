export const en = {
  title: 'Excel reports',
  action: 'Export to Excel',
  startDate: 'From',
  endDate: 'Through',
  asOf: 'As of',
  reports: {
    invoices: 'Invoice register',
    aging: 'Aging report',
    transactions: 'Bank transactions',
  },
  hints: {
    invoices:
      'Issued and supplier invoices and credit notes, by issue date, with their taxes and open amounts.',
    aging:
      'Each receivable and payable that was open at the end of that day, with its days past due.',
    transactions: "Every account's transactions. Money that left an account is negative.",
  },
  fileNames: { invoices: 'invoices', aging: 'aging', transactions: 'transactions' },
};

export const es: typeof en = {
  title: 'Reportes en Excel',
  action: 'Exportar a Excel',
  startDate: 'Desde',
  endDate: 'Hasta',
  asOf: 'Fecha de corte',
  reports: {
    invoices: 'Relación de facturas',
    aging: 'Antigüedad de saldos',
    transactions: 'Movimientos bancarios',
  },
  hints: {
    invoices:
      'Facturas y notas de crédito emitidas y recibidas, por fecha de emisión, con sus impuestos y saldos.',
    aging:
      'Cada cuenta por cobrar y por pagar con saldo al cierre de ese día, con sus días de atraso.',
    transactions: 'Los movimientos de todas las cuentas. Las salidas llevan signo negativo.',
  },
  fileNames: { invoices: 'facturas', aging: 'antiguedad', transactions: 'movimientos' },
};
