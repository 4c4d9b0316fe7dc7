export const en = {
  register: 'Payroll register (Excel)',
  payslips: 'All payslips (PDF)',
  notApproved: 'Marked as not approved',
  lineCount_one: '1 employee',
  lineCount_other: '{{count, number}} employees',
  part: 'Part {{number}} of {{partCount}}',
  preparing: 'Preparing the file…',
  progress: '{{doneCount, number}} of {{totalCount, number}} employees',
};

export const es: typeof en = {
  register: 'Lista de raya (Excel)',
  payslips: 'Todos los recibos (PDF)',
  notApproved: 'Marcada como sin aprobar',
  lineCount_one: '1 empleado',
  lineCount_other: '{{count, number}} empleados',
  part: 'Parte {{number}} de {{partCount}}',
  preparing: 'Preparando el archivo…',
  progress: '{{doneCount, number}} de {{totalCount, number}} empleados',
};
