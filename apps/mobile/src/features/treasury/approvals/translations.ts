export const en = {
  title: 'To approve',
  subtitle: 'All your companies, oldest first',
  pending_one: '1 request to approve',
  pending_other: '{{count}} requests to approve',
  moreThan: 'Over {{count}} requests to approve',
  companies_one: '{{companyName}}',
  companies_other: 'In {{count}} companies',
  approved: 'Approved: {{payee}}',
  empty: 'Nothing left to approve',
};

export const es: typeof en = {
  title: 'Por aprobar',
  subtitle: 'Todas tus empresas, por antigüedad',
  pending_one: '1 solicitud por aprobar',
  pending_other: '{{count}} solicitudes por aprobar',
  moreThan: 'Más de {{count}} solicitudes por aprobar',
  companies_one: '{{companyName}}',
  companies_other: 'En {{count}} empresas',
  approved: 'Aprobado: {{payee}}',
  empty: 'No queda nada por aprobar',
};
