export const en = {
  bonus: 'Taxable, and part of the variable SBC.',
  commission: 'Taxable, and part of the variable SBC.',
  punctualityBonus: 'Taxable. What exceeds 10% of the SBC is added to it.',
  attendanceBonus: 'Taxable. What exceeds 10% of the SBC is added to it.',
  dailyAllowance: 'Paid for each paid day. Taxable, and part of the fixed SBC.',
  transport: 'Taxable, and part of the variable SBC.',
  groceryVouchers: 'Shown on the payslip, and not deposited. Exempt up to a limit.',
  welfare: 'Exempt up to a yearly limit.',
  savingsFund: 'The company’s part. The same amount is deducted as the employee’s.',
  reimbursement: 'Paid with the payroll, and not taxed.',
  alimony: 'Deducted right after ISR and IMSS, without a cap.',
  fonacot: 'Enter the amount for one pay period, not the monthly one. At most 20% of the wage.',
  unionDues: 'Not deducted from a minimum wage.',
  wageAdvance:
    'Without interest, and up to one month’s wage. A period deducts at most 30% of the pay above the minimum wage.',
  loan: 'Without interest, and up to one month’s wage. A period deducts at most 30% of the pay above the minimum wage.',
  damages:
    'Without interest, and up to one month’s wage. A period deducts at most 30% of the pay above the minimum wage.',
  savingsBank: 'With the employee’s consent. At most 30% of the pay above the minimum wage.',
};

export const es: typeof en = {
  bonus: 'Grava ISR e integra al SBC variable.',
  commission: 'Grava ISR e integra al SBC variable.',
  punctualityBonus: 'Grava ISR. Integra al SBC lo que exceda su 10%.',
  attendanceBonus: 'Grava ISR. Integra al SBC lo que exceda su 10%.',
  dailyAllowance: 'Se paga por cada día pagado. Grava ISR e integra al SBC fijo.',
  transport: 'Grava ISR e integra al SBC variable.',
  groceryVouchers: 'Aparecen en el recibo y no se depositan. Exentos hasta un límite.',
  welfare: 'Exenta hasta un límite anual.',
  savingsFund: 'La parte de la empresa. Se descuenta el mismo importe como parte del empleado.',
  reimbursement: 'Se paga con la nómina y no grava.',
  alimony: 'Se descuenta justo después de ISR e IMSS, sin tope.',
  fonacot:
    'Captura el importe de un periodo de pago, no el mensual. Como máximo el 20% del sueldo.',
  unionDues: 'No se descuenta del salario mínimo.',
  wageAdvance:
    'Sin intereses y hasta un mes de salario. Cada periodo descuenta como máximo el 30% de lo que exceda el salario mínimo.',
  loan: 'Sin intereses y hasta un mes de salario. Cada periodo descuenta como máximo el 30% de lo que exceda el salario mínimo.',
  damages:
    'Sin intereses y hasta un mes de salario. Cada periodo descuenta como máximo el 30% de lo que exceda el salario mínimo.',
  savingsBank: 'Con su consentimiento. Como máximo el 30% de lo que exceda el salario mínimo.',
};
