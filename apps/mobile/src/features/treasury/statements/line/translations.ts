export const en = {
  title: 'Statement line',
  matchWith: 'Match with',
  matchedWith: 'Matched with',
  recordAs: 'Record as',
  hints: {
    receipt: 'With or without issued invoices',
    withdrawal: 'With or without supplier invoices',
    transfer: 'Between your own accounts',
  },
  counterparty: { receipt: 'Payer (optional)', withdrawal: 'Payee (optional)' },
  invoicesHint: 'Leave it empty if the line pays no invoice.',
  otherAmount: 'Amount in that account',
  ignore: 'Ignore this line',
  ignored: 'This line is not recorded in the books.',
};

export const es: typeof en = {
  title: 'Movimiento del banco',
  matchWith: 'Conciliar con',
  matchedWith: 'Conciliado con',
  recordAs: 'Registrar como',
  hints: {
    receipt: 'Con o sin facturas emitidas',
    withdrawal: 'Con o sin facturas de proveedores',
    transfer: 'Entre cuentas propias',
  },
  counterparty: { receipt: 'Quién paga (opcional)', withdrawal: 'Beneficiario (opcional)' },
  invoicesHint: 'Déjalo vacío si no paga ninguna factura.',
  otherAmount: 'Importe en esa cuenta',
  ignore: 'Ignorar movimiento',
  ignored: 'Este movimiento no se registró en libros.',
};
