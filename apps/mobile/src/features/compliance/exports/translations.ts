export const en = {
  action: 'Export to Excel',
  fileNames: { invoices: 'invoices', aging: 'aging', transactions: 'transactions' },
};

export const es: typeof en = {
  action: 'Exportar a Excel',
  fileNames: { invoices: 'facturas', aging: 'antiguedad', transactions: 'movimientos' },
};
