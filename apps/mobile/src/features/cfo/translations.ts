import * as rates from './rates/translations';

export const en = {
  rates: rates.en,
  allCompanies: 'All companies',
  currency: 'Currency',
  asOf: {
    label: 'As of',
    date: 'as of {{date}}',
    today: 'Today',
    lastMonthEnd: 'End of last month',
    custom: 'Another date',
  },
  noDataHint: 'Figures appear once there are open invoices or bank accounts.',
  bankAccounts: 'Bank accounts',
  noBankAccounts: 'There are no bank accounts yet. They are added in Treasury.',
  unconvertedUsd: 'Plus {{amount}}, which needs an exchange rate',
  cashFlow: 'Cash flow, last {{count}} days',
  flows: { inflow: 'Money in', outflow: 'Money out' },
  netFlow: '{{amount}} net flow, {{count}} days',
  dayFlows: 'In {{inflow}} · Out {{outflow}}',
  flowHint: 'Without opening balances, transfers between own accounts and reversed transactions.',
  noFlow: 'No transactions.',
  chart: {
    summary:
      'Daily balance, {{dates}}. From {{first}} to {{last}}. Lowest {{lowest}}, highest {{highest}}.',
    units: { one: '{{value}}', thousand: '{{value}}K', million: '{{value}}M' },
  },
  totals: {
    open: { issued: 'Receivables', received: 'Payables' },
    invoiced: { issued: 'Invoiced in 12 months', received: 'Purchased in 12 months' },
  },
  aging: {
    notDue: 'Not yet due',
    days0To30: '0–30 days overdue',
    days31To60: '31–60 days overdue',
    days61To90: '61–90 days overdue',
    over90Days: 'Over 90 days',
  },
  categories: {
    unappliedCredit: 'Unapplied credit notes',
    intercompany: 'Between your companies',
    missingRate: 'No exchange rate',
  },
  notInTotal: 'Not in the total',
  withoutIntercompany: 'Invoices between these companies are left out.',
  missingRate_one:
    '{{count}} invoice in a foreign currency has no exchange rate, and is not in the amounts above.',
  missingRate_other:
    '{{count, number}} invoices in a foreign currency have no exchange rate, and are not in the amounts above.',
  missingRateHint:
    'Each of these counts once it has an exchange rate. An unpaid invoice can be edited to add it.',
  showInvoices: 'Show invoices',
  rankings: {
    issued: 'Top 5 customers',
    received: 'Top 5 suppliers',
    bases: { open: 'Open amount', invoiced: 'Last 12 months' },
  },
  invoiceCount_one: '{{count}} invoice',
  invoiceCount_other: '{{count, number}} invoices',
  documentCount_one: '{{count}} document',
  documentCount_other: '{{count, number}} documents',
  noInvoices: 'No invoices',
  searchInvoices: 'Name, RFC, folio or UUID',
  dueOn: 'Due {{date}}',
};

export const es: typeof en = {
  rates: rates.es,
  allCompanies: 'Todas las empresas',
  currency: 'Moneda',
  asOf: {
    label: 'Fecha de corte',
    date: 'al {{date}}',
    today: 'Hoy',
    lastMonthEnd: 'Cierre del mes pasado',
    custom: 'Otra fecha',
  },
  noDataHint: 'Las cifras aparecen cuando hay facturas con saldo o cuentas bancarias.',
  bankAccounts: 'Cuentas bancarias',
  noBankAccounts: 'Aún no hay cuentas bancarias. Se agregan en Tesorería.',
  unconvertedUsd: 'Más {{amount}}, sin tipo de cambio',
  cashFlow: 'Flujo de efectivo, {{count}} días',
  flows: { inflow: 'Entradas', outflow: 'Salidas' },
  netFlow: '{{amount}} de flujo neto, {{count}} días',
  dayFlows: 'Entró {{inflow}} · Salió {{outflow}}',
  flowHint: 'Sin saldos iniciales, traspasos entre cuentas propias ni movimientos revertidos.',
  noFlow: 'Sin movimientos.',
  chart: {
    summary:
      'Saldo diario, {{dates}}. De {{first}} a {{last}}. Mínimo {{lowest}}, máximo {{highest}}.',
    units: { one: '{{value}}', thousand: '{{value}} mil', million: '{{value}} M' },
  },
  totals: {
    open: { issued: 'Por cobrar', received: 'Por pagar' },
    invoiced: { issued: 'Facturado en 12 meses', received: 'Comprado en 12 meses' },
  },
  aging: {
    notDue: 'Por vencer',
    days0To30: 'Vencido 0–30 días',
    days31To60: 'Vencido 31–60 días',
    days61To90: 'Vencido 61–90 días',
    over90Days: 'Más de 90 días',
  },
  categories: {
    unappliedCredit: 'Notas de crédito sin aplicar',
    intercompany: 'Intercompañías',
    missingRate: 'Sin tipo de cambio',
  },
  notInTotal: 'Fuera del total',
  withoutIntercompany: 'No incluye las facturas entre estas empresas.',
  missingRate_one:
    '{{count}} factura en moneda extranjera no tiene tipo de cambio y no está en los importes de arriba.',
  missingRate_other:
    '{{count, number}} facturas en moneda extranjera no tienen tipo de cambio y no están en los importes de arriba.',
  missingRateHint:
    'Cada una contará cuando tenga tipo de cambio. Si no está pagada, edítala para capturarlo.',
  showInvoices: 'Ver facturas',
  rankings: {
    issued: 'Principales clientes',
    received: 'Principales proveedores',
    bases: { open: 'Saldo pendiente', invoiced: 'Últimos 12 meses' },
  },
  invoiceCount_one: '{{count}} factura',
  invoiceCount_other: '{{count, number}} facturas',
  documentCount_one: '{{count}} comprobante',
  documentCount_other: '{{count, number}} comprobantes',
  noInvoices: 'Sin facturas',
  searchInvoices: 'Nombre, RFC, folio o UUID',
  dueOn: 'Vence el {{date}}',
};
