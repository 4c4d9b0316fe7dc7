export const en = {
  pickerTitle: 'Choose a company',
  change: '{{name}}. Change company',
  create: 'Create company',
  details: 'Company details',
  emptyTitle: 'No companies yet',
  emptyMessage: 'Create your first company, or join one with the code from its invitation.',
  name: 'Company name',
  rfc: 'Tax ID (RFC)',
  employerReg: 'Employer registration',
  timeZoneHint: 'Each plant can have its own.',
};

export const es: typeof en = {
  pickerTitle: 'Elige una empresa',
  change: '{{name}}. Cambiar de empresa',
  create: 'Crear empresa',
  details: 'Datos de la empresa',
  emptyTitle: 'Aún no tienes empresas',
  emptyMessage: 'Crea tu primera empresa o únete a una con el código de su invitación.',
  name: 'Razón social',
  rfc: 'RFC',
  employerReg: 'Registro patronal',
  timeZoneHint: 'Cada planta puede tener la suya.',
};
