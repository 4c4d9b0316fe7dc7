export const en = {
  exchange_rates: {
    name: 'Exchange rates',
    singular: 'an exchange rate',
    plural: 'exchange rates',
  },
  counterparties: {
    name: 'Customers and suppliers',
    singular: 'a customer or supplier',
    plural: 'customers or suppliers',
  },
  invoices: { name: 'Invoices', singular: 'an invoice', plural: 'invoices' },
  invoice_events: {
    name: 'Invoice timelines',
    singular: 'an invoice status',
    plural: 'invoice statuses',
  },
  invoice_settlements: {
    name: 'Invoice payments and credits',
    singular: 'a payment or credit on an invoice',
    plural: 'payments or credits on invoices',
  },
  invoice_relations: {
    name: 'Related invoices',
    singular: 'a relation between invoices',
    plural: 'relations between invoices',
  },
  expected_invoice_files: {
    name: 'Invoice attachments',
    singular: 'an invoice attachment',
    plural: 'invoice attachments',
  },
  invoice_imports: {
    name: 'Invoice imports',
    singular: 'an invoice import',
    plural: 'invoice imports',
  },
  bank_accounts: { name: 'Bank accounts', singular: 'a bank account', plural: 'bank accounts' },
  bank_transactions: {
    name: 'Bank transactions',
    singular: 'a bank transaction',
    plural: 'bank transactions',
  },
  disbursements: { name: 'Disbursements', singular: 'a disbursement', plural: 'disbursements' },
  disbursement_allocations: {
    name: 'Invoices of disbursements',
    singular: 'an invoice to a disbursement',
    plural: 'invoices to a disbursement',
  },
  statement_imports: {
    name: 'Bank statements',
    singular: 'a bank statement',
    plural: 'bank statements',
  },
  statement_lines: {
    name: 'Statement lines',
    singular: 'a statement line',
    plural: 'statement lines',
  },
  taxpayer_lists: {
    name: '69-B list',
    singular: 'the 69-B list',
    plural: '69-B lists',
  },
  listed_taxpayers: {
    name: '69-B taxpayers',
    singular: 'a taxpayer of the 69-B list',
    plural: 'taxpayers of the 69-B list',
  },
  compliance_settings: {
    name: 'Tax settings',
    singular: 'the tax settings',
    plural: 'tax settings',
  },
  tax_filings: { name: 'Tax filings', singular: 'a tax filing', plural: 'tax filings' },
  vat_credits: { name: 'VAT credits', singular: 'a VAT credit', plural: 'VAT credits' },
  vat_balances: { name: 'VAT totals', singular: "a month's VAT total", plural: 'VAT totals' },
  diot_suppliers: { name: 'DIOT suppliers', singular: 'a DIOT supplier', plural: 'DIOT suppliers' },
};

export const es: typeof en = {
  exchange_rates: {
    name: 'Tipos de cambio',
    singular: 'un tipo de cambio',
    plural: 'tipos de cambio',
  },
  counterparties: {
    name: 'Clientes y proveedores',
    singular: 'un cliente o proveedor',
    plural: 'clientes o proveedores',
  },
  invoices: { name: 'Facturas', singular: 'una factura', plural: 'facturas' },
  invoice_events: {
    name: 'Historial de facturas',
    singular: 'un estado de factura',
    plural: 'estados de factura',
  },
  invoice_settlements: {
    name: 'Pagos y abonos a facturas',
    singular: 'un pago o abono a una factura',
    plural: 'pagos o abonos a facturas',
  },
  invoice_relations: {
    name: 'Facturas relacionadas',
    singular: 'una relación entre facturas',
    plural: 'relaciones entre facturas',
  },
  expected_invoice_files: {
    name: 'Adjuntos de facturas',
    singular: 'un adjunto de factura',
    plural: 'adjuntos de facturas',
  },
  invoice_imports: {
    name: 'Importaciones de facturas',
    singular: 'una importación de facturas',
    plural: 'importaciones de facturas',
  },
  bank_accounts: {
    name: 'Cuentas bancarias',
    singular: 'una cuenta bancaria',
    plural: 'cuentas bancarias',
  },
  bank_transactions: {
    name: 'Movimientos bancarios',
    singular: 'un movimiento bancario',
    plural: 'movimientos bancarios',
  },
  disbursements: { name: 'Pagos', singular: 'un pago', plural: 'pagos' },
  disbursement_allocations: {
    name: 'Facturas de pagos',
    singular: 'una factura a un pago',
    plural: 'facturas a un pago',
  },
  statement_imports: {
    name: 'Estados de cuenta',
    singular: 'un estado de cuenta',
    plural: 'estados de cuenta',
  },
  statement_lines: {
    name: 'Líneas de estado de cuenta',
    singular: 'una línea de estado de cuenta',
    plural: 'líneas de estado de cuenta',
  },
  taxpayer_lists: {
    name: 'Lista 69-B',
    singular: 'la lista 69-B',
    plural: 'listas 69-B',
  },
  listed_taxpayers: {
    name: 'Contribuyentes 69-B',
    singular: 'un contribuyente de la lista 69-B',
    plural: 'contribuyentes de la lista 69-B',
  },
  compliance_settings: {
    name: 'Ajustes fiscales',
    singular: 'los ajustes fiscales',
    plural: 'ajustes fiscales',
  },
  tax_filings: { name: 'Declaraciones', singular: 'una declaración', plural: 'declaraciones' },
  vat_credits: {
    name: 'Saldos a favor de IVA',
    singular: 'un saldo a favor de IVA',
    plural: 'saldos a favor de IVA',
  },
  vat_balances: {
    name: 'Totales de IVA',
    singular: 'el total de IVA de un mes',
    plural: 'totales de IVA',
  },
  diot_suppliers: {
    name: 'Proveedores de la DIOT',
    singular: 'un proveedor de la DIOT',
    plural: 'proveedores de la DIOT',
  },
};
