export const en = {
  title: '69-B list',
  notices: {
    presumed:
      '{{supplierName}} is on SAT’s 69-B list as presumed to invoice operations that did not exist. Ask your accountant before you pay or deduct.',
    definitive:
      '{{supplierName}} is on SAT’s definitive 69-B list. Its invoices have no tax effect: they cannot be deducted, and their VAT cannot be credited.',
  },
};

export const es: typeof en = {
  title: 'Lista 69-B',
  notices: {
    presumed:
      '{{supplierName}} aparece en la lista 69-B del SAT como presunto emisor de operaciones inexistentes. Consulta a tu contador antes de pagar o deducir.',
    definitive:
      '{{supplierName}} aparece como definitivo en la lista 69-B del SAT. Sus facturas no tienen efectos fiscales: no son deducibles ni su IVA es acreditable.',
  },
};
