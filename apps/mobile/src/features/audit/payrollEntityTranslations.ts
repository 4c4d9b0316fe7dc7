export const en = {
  pay_groups: {
    name: 'Pay groups',
    singular: 'a pay group',
    plural: 'pay groups',
  },
  pay_group_members: {
    name: 'Pay group changes',
    singular: 'a change of pay group',
    plural: 'changes of pay group',
  },
  employer_registrations: {
    name: 'Employer registrations',
    singular: 'an employer registration',
    plural: 'employer registrations',
  },
  registration_rates: {
    name: 'Risk premiums and state tax',
    singular: 'a risk premium and state tax rate',
    plural: 'risk premiums and state tax rates',
  },
  registration_members: {
    name: 'Registration changes',
    singular: 'a change of employer registration',
    plural: 'changes of employer registration',
  },
  payroll_entries: {
    name: 'Earnings and deductions',
    singular: 'an earning or deduction',
    plural: 'earnings or deductions',
  },
  payroll_openings: {
    name: 'Opening figures',
    singular: 'opening payroll figures',
    plural: 'opening payroll figures',
  },
  variable_wages: {
    name: 'Variable SBC',
    singular: 'a variable SBC',
    plural: 'variable SBC amounts',
  },
  payroll_settlements: {
    name: 'Settlement terms',
    singular: 'the terms of a settlement',
    plural: 'terms of settlements',
  },
  payroll_changes: {
    name: 'Payslips to revise',
    singular: 'a payslip to revise',
    plural: 'payslips to revise',
  },
};

export const es = {
  pay_groups: {
    name: 'Grupos de pago',
    singular: 'un grupo de pago',
    plural: 'grupos de pago',
  },
  pay_group_members: {
    name: 'Cambios de grupo de pago',
    singular: 'un cambio de grupo de pago',
    plural: 'cambios de grupo de pago',
  },
  employer_registrations: {
    name: 'Registros patronales',
    singular: 'un registro patronal',
    plural: 'registros patronales',
  },
  registration_rates: {
    name: 'Primas de riesgo e ISN',
    singular: 'una prima de riesgo y tasa de ISN',
    plural: 'primas de riesgo y tasas de ISN',
  },
  registration_members: {
    name: 'Cambios de registro patronal',
    singular: 'un cambio de registro patronal',
    plural: 'cambios de registro patronal',
  },
  payroll_entries: {
    name: 'Percepciones y deducciones',
    singular: 'una percepción o deducción',
    plural: 'percepciones o deducciones',
  },
  payroll_openings: {
    name: 'Acumulados iniciales',
    singular: 'acumulados iniciales',
    plural: 'acumulados iniciales',
  },
  variable_wages: {
    name: 'SBC variable',
    singular: 'un SBC variable',
    plural: 'importes de SBC variable',
  },
  payroll_settlements: {
    name: 'Condiciones de finiquitos',
    singular: 'las condiciones de un finiquito',
    plural: 'condiciones de finiquitos',
  },
  payroll_changes: {
    name: 'Recibos por revisar',
    singular: 'un recibo por revisar',
    plural: 'recibos por revisar',
  },
};
