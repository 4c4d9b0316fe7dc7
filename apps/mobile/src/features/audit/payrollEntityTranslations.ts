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
  imss_profiles: {
    name: 'IMSS affiliation',
    singular: 'IMSS affiliation details',
    plural: 'IMSS affiliation details',
  },
  imss_settings: { name: 'IMSS settings', singular: 'the IMSS settings', plural: 'IMSS settings' },
  imss_batches: { name: 'IDSE batches', singular: 'an IDSE batch', plural: 'IDSE batches' },
  imss_movements: {
    name: 'IDSE movements',
    singular: 'an IDSE movement',
    plural: 'IDSE movements',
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
  yearly_runs: {
    name: 'Aguinaldo and PTU options',
    singular: 'the options of an aguinaldo or PTU',
    plural: 'options of an aguinaldo or PTU',
  },
  ptu_settings: {
    name: 'PTU participants',
    singular: 'a PTU participant',
    plural: 'PTU participants',
  },
  ptu_shares: {
    name: 'PTU shares',
    singular: 'a PTU share',
    plural: 'PTU shares',
  },
  own_return_notices: {
    name: 'Notices of own tax return',
    singular: 'a notice of own tax return',
    plural: 'notices of own tax return',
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
  imss_profiles: {
    name: 'Afiliación al IMSS',
    singular: 'datos de afiliación',
    plural: 'datos de afiliación',
  },
  imss_settings: {
    name: 'Ajustes del IMSS',
    singular: 'los ajustes del IMSS',
    plural: 'ajustes del IMSS',
  },
  imss_batches: { name: 'Lotes del IDSE', singular: 'un lote del IDSE', plural: 'lotes del IDSE' },
  imss_movements: {
    name: 'Movimientos IDSE',
    singular: 'un movimiento IDSE',
    plural: 'movimientos IDSE',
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
  yearly_runs: {
    name: 'Opciones de aguinaldo y PTU',
    singular: 'las opciones de un aguinaldo o PTU',
    plural: 'opciones de aguinaldo o PTU',
  },
  ptu_settings: {
    name: 'Participantes de PTU',
    singular: 'un participante de PTU',
    plural: 'participantes de PTU',
  },
  ptu_shares: {
    name: 'Participaciones de PTU',
    singular: 'una participación de PTU',
    plural: 'participaciones de PTU',
  },
  own_return_notices: {
    name: 'Avisos de declaración propia',
    singular: 'un aviso de declaración propia',
    plural: 'avisos de declaración propia',
  },
  payroll_changes: {
    name: 'Recibos por revisar',
    singular: 'un recibo por revisar',
    plural: 'recibos por revisar',
  },
};
