export const en = {
  payslip: 'Payslip',
  paymentDate: 'Payday: {{date}}',
  emptyTitle: 'No payslips yet',
  emptyMessage: 'Each one appears here when your employer approves the payroll.',
  openPdf: 'View PDF',
  share: 'Share',
  pdfFailed: 'The PDF could not be opened.',
};

export const es: typeof en = {
  payslip: 'Recibo de nómina',
  paymentDate: 'Pago: {{date}}',
  emptyTitle: 'Aún no tienes recibos',
  emptyMessage: 'Cada recibo aparece aquí cuando tu empresa aprueba la nómina.',
  openPdf: 'Ver PDF',
  share: 'Compartir',
  pdfFailed: 'No se pudo abrir el PDF.',
};
