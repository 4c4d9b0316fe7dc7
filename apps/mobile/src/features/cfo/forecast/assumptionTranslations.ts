export const en = {
  title: 'Assumptions',
  repeatedPayroll: 'Repeated payroll',
  invoices: {
    title: 'Invoices',
    text: 'Each open invoice counts on its due date, at its own exchange rate. Overdue supplier invoices count today, and overdue customer invoices do not count. The view of all companies leaves out invoices between them.',
  },
  disbursements: {
    title: 'Approved disbursements',
    text: 'They count today, in place of the invoices or payroll that they pay.',
  },
  payroll: {
    title: 'Payroll',
    text: 'The last calculated payroll repeats on each payday. One whose payday has passed is taken as paid, unless a disbursement for it is still open.',
  },
  taxes: {
    title: 'Taxes and contributions',
    text: "Withheld ISR, IMSS, RCV, INFONAVIT, state payroll tax and aguinaldo count on their dates in the tax calendar until they are marked as filed; overdue ones count today. They are estimates from each payroll's mean wage. The tax calendar's settings have the company's rates.",
  },
  excluded: {
    title: 'Not included',
    text: "Invoices not yet issued, VAT, the company's own ISR, PTU, loans, and taxes on payroll that was not run in this app.",
  },
};

export const es: typeof en = {
  title: 'Supuestos',
  repeatedPayroll: 'Nómina que se repite',
  invoices: {
    title: 'Facturas',
    text: 'Cada factura con saldo cuenta en su vencimiento, a su propio tipo de cambio. Las vencidas de proveedores cuentan hoy y las vencidas de clientes no cuentan. La vista de todas las empresas excluye las facturas entre ellas.',
  },
  disbursements: {
    title: 'Pagos aprobados',
    text: 'Cuentan hoy, en lugar de las facturas o la nómina que pagan.',
  },
  payroll: {
    title: 'Nómina',
    text: 'La última nómina calculada se repite en cada día de pago. Si su día de pago ya pasó se considera pagada, salvo que tenga un pago en trámite.',
  },
  taxes: {
    title: 'Impuestos y cuotas',
    text: 'ISR retenido, IMSS, RCV, INFONAVIT, ISN y aguinaldo cuentan en su fecha del calendario fiscal hasta que se marcan como presentados; los vencidos cuentan hoy. Son estimados con el salario promedio de cada nómina. Las tasas de la empresa están en los ajustes del calendario fiscal.',
  },
  excluded: {
    title: 'No se incluye',
    text: 'Facturas aún no emitidas, IVA, ISR propio, PTU, créditos ni impuestos de nóminas que no se calcularon en esta app.',
  },
};
