export const en = {
  payslip: 'Payslip',
  paymentDate: 'Payday: {{date}}',
  emptyTitle: 'No payslips yet',
  emptyMessage: 'Each one appears here when your employer approves the payroll.',
  openPdf: 'View PDF',
  ownDocuments: 'My documents',
  noDocuments: 'They appear here when your employer adds them to your record.',
};

export const es: typeof en = {
  payslip: 'Recibo de nómina',
  paymentDate: 'Pago: {{date}}',
  emptyTitle: 'Aún no tienes recibos',
  emptyMessage: 'Cada recibo aparece aquí cuando tu empresa aprueba la nómina.',
  openPdf: 'Ver PDF',
  ownDocuments: 'Mi expediente',
  noDocuments: 'Aparecen aquí cuando tu empresa los agrega a tu expediente.',
};
