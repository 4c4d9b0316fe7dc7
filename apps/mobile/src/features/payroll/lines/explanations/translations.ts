import { selectLabels } from '@workforce/domain/language';
import { factLabels } from '@workforce/domain/payroll/items/factLabels';

export const en = {
  facts: selectLabels(factLabels, 'en'),
  days_one: '{{days}} day',
  days_other: '{{days}} days',
  incomeTax: 'Income tax (ISR)',
  taxable: 'Taxable',
  exempt: 'Exempt',
  totals: {
    gross: 'Everything that is paid in this payslip, before deductions.',
    taxable: 'ISR is calculated only on the taxable part.',
    deductions:
      'Everything that is taken from the pay, in the order that the law sets. It is never more than the pay.',
    net: 'The money that is handed over: the total pay, less the deductions.',
  },
};

export const es: typeof en = {
  facts: selectLabels(factLabels, 'es'),
  days_one: '{{days}} día',
  days_other: '{{days}} días',
  incomeTax: 'Impuesto sobre la renta (ISR)',
  taxable: 'Gravado',
  exempt: 'Exento',
  totals: {
    gross: 'Todo lo que se paga en este recibo, antes de los descuentos.',
    taxable: 'El ISR se calcula solo sobre la parte gravada.',
    deductions:
      'Todo lo que se descuenta del pago, en el orden que marca la ley. Nunca es más que el pago.',
    net: 'El dinero que se entrega: el total de percepciones menos las deducciones.',
  },
};
