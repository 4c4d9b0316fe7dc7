export const en = {
  attendance: "Today's attendance",
  checkedIn: '{{checkedIn}} of {{started}} checked in',
  noStartedShifts: 'No shift has started',
  noData: 'No data yet',
  activeHeadcount: 'Active employees',
  openAlerts: 'Open alerts',
  payrollTotal: 'Current payroll',
  bankBalance: 'Bank balance',
  addEmployees: 'Add your employees',
};

export const es: typeof en = {
  attendance: 'Asistencia de hoy',
  checkedIn: 'Checaron {{checkedIn}} de {{started}}',
  noStartedShifts: 'Ningún turno ha iniciado',
  noData: 'Aún no hay datos',
  activeHeadcount: 'Personal activo',
  openAlerts: 'Alertas',
  payrollTotal: 'Nómina en curso',
  bankBalance: 'Saldo en bancos',
  addEmployees: 'Agrega a tu personal',
};
