export const en = {
  title: 'Assumptions',
  repeatedPayroll: 'Repeated payroll',
  assumedRates:
    'Its employer registration had no rates, so the forecast assumes a risk premium of {{workRiskPercent}}% and a state payroll tax of {{stateTaxPercent}}%.',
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
    text: "Each pay group's last calculated payroll repeats on its paydays. Aguinaldo, PTU and settlements count once they are calculated. A payroll whose payday has passed is taken as paid, unless a disbursement for it is still open.",
  },
  taxes: {
    title: 'Taxes and contributions',
    text: 'Withheld ISR, IMSS, RCV, INFONAVIT, state payroll tax and aguinaldo count on their dates in the tax calendar until they are marked as filed; overdue ones count today. They come from the calculated payrolls and their repetitions. Until it is calculated, the aguinaldo is 15 days of pay.',
  },
  excluded: {
    title: 'Not included',
    text: "Invoices not yet issued, VAT, the company's own ISR, PTU not yet calculated, loans, and taxes on payroll that was not run in this app.",
  },
};

export const es: typeof en = {
  title: 'Supuestos',
  repeatedPayroll: 'Nómina que se repite',
  assumedRates:
    'Su registro patronal no tenía tasas, así que se supone una prima de riesgo de {{workRiskPercent}}% y un ISN de {{stateTaxPercent}}%.',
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
    text: 'La última nómina calculada de cada grupo se repite en sus días de pago. Aguinaldo, PTU y finiquitos cuentan una vez calculados. Una nómina cuyo día de pago ya pasó se considera pagada, salvo que tenga un pago en trámite.',
  },
  taxes: {
    title: 'Impuestos y cuotas',
    text: 'ISR retenido, IMSS, RCV, INFONAVIT, ISN y aguinaldo cuentan en su fecha del calendario fiscal hasta que se marcan como presentados; los vencidos cuentan hoy. Salen de las nóminas calculadas y de sus repeticiones. Mientras no se calcule, el aguinaldo es de 15 días de pago.',
  },
  excluded: {
    title: 'No se incluye',
    text: 'Facturas aún no emitidas, IVA, ISR propio, PTU sin calcular, créditos ni impuestos de nóminas que no se calcularon en esta app.',
  },
};
