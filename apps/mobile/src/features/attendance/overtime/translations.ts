export const en = {
  empty: { pending: 'No overtime to decide', decided: 'No decisions yet' },
  emptyHint:
    '{{minutes}} minutes or more outside a shift show here, and stay pending until someone decides.',
  shiftPeriod: 'Shift {{start}}–{{end}}, out {{checkOut}}',
  unscheduledPeriod: 'No shift, {{checkIn}}–{{checkOut}}',
  statuses: { approved: 'Approved: {{duration}}', rejected: 'Rejected' },
  restDay: 'Rest day',
  holiday: 'Holiday',
  approvedBy: '{{name}} approved {{duration}}',
  rejectedBy: '{{name}} rejected it',
  grewAfterDecision: 'More time was recorded after the last decision.',
  formTitle: 'Decide on overtime',
  openDay: "View the day's record",
  summary: '{{duration}} on {{count, number}} workdays',
  notices: {
    overDailyMaximum_one: 'Approved in full, 1 workday exceeds 12 hours.',
    overDailyMaximum_other: 'Approved in full, {{count, number}} workdays exceed 12 hours.',
    overWeeklyMaximum_one:
      "1 workday is in a week whose overtime, with what is pending, exceeds the law's maximum.",
    overWeeklyMaximum_other:
      "{{count, number}} workdays are in a week whose overtime, with what is pending, exceeds the law's maximum.",
    law: 'Time worked must be paid, and the excess shows in the record.',
    premium_one: '1 workday is a rest day or holiday, which adds double pay to the wage.',
    premium_other:
      '{{count, number}} workdays are rest days or holidays, which add double pay to the wage.',
  },
  choices: {
    approve: { label: 'Approve {{duration}}', description: 'All of the time is paid.' },
    limit: { label: 'Approve less', description: 'Only the minutes that you enter are paid.' },
    reject: { label: 'Reject', description: 'This time is not paid.' },
  },
  maxMinutes_one: 'Minutes to approve',
  maxMinutes_other: 'Most minutes for each workday',
  optionalReason: 'Reason (optional)',
  reasonHint: 'It is saved with your name. The decision can be changed later.',
  errors: {
    PROPOSAL_CHANGED:
      '{{employeeName}} now has {{minutes}} min on {{date}}, not {{proposedMinutes}}. Nothing was saved. Go back to see the current list.',
    OVER_PROPOSED_MINUTES: 'That is more than the time recorded.',
  },
};

export const es: typeof en = {
  empty: { pending: 'No hay tiempo extra pendiente', decided: 'Aún no hay decisiones' },
  emptyHint:
    'Aquí aparecen {{minutes}} minutos o más fuera de turno, y quedan pendientes hasta que alguien decida.',
  shiftPeriod: 'Turno {{start}}–{{end}}, salió {{checkOut}}',
  unscheduledPeriod: 'Sin turno, {{checkIn}}–{{checkOut}}',
  statuses: { approved: 'Aprobado: {{duration}}', rejected: 'Rechazado' },
  restDay: 'Día de descanso',
  holiday: 'Día festivo',
  approvedBy: '{{name}} aprobó {{duration}}',
  rejectedBy: '{{name}} lo rechazó',
  grewAfterDecision: 'Se registró más tiempo después de la última decisión.',
  formTitle: 'Resolver tiempo extra',
  openDay: 'Ver el registro del día',
  summary: '{{duration}} en {{count, number}} jornadas',
  notices: {
    overDailyMaximum_one: 'Si se aprueba completa, 1 jornada pasa de 12 horas.',
    overDailyMaximum_other:
      'Si se aprueban completas, {{count, number}} jornadas pasan de 12 horas.',
    overWeeklyMaximum_one:
      '1 jornada es de una semana cuyo tiempo extra, con lo pendiente, pasa del máximo legal.',
    overWeeklyMaximum_other:
      '{{count, number}} jornadas son de una semana cuyo tiempo extra, con lo pendiente, pasa del máximo legal.',
    law: 'El tiempo trabajado debe pagarse, y el exceso queda en el registro.',
    premium_one: '1 jornada es en descanso o festivo: se paga doble, además del salario.',
    premium_other:
      '{{count, number}} jornadas son en descanso o festivo: se pagan doble, además del salario.',
  },
  choices: {
    approve: { label: 'Aprobar {{duration}}', description: 'Se paga todo el tiempo.' },
    limit: { label: 'Aprobar menos', description: 'Solo se pagan los minutos que indiques.' },
    reject: { label: 'Rechazar', description: 'Este tiempo no se paga.' },
  },
  maxMinutes_one: 'Minutos por aprobar',
  maxMinutes_other: 'Máximo de minutos por jornada',
  optionalReason: 'Motivo (opcional)',
  reasonHint: 'Se guarda con tu nombre. La decisión se puede cambiar después.',
  errors: {
    PROPOSAL_CHANGED:
      '{{employeeName}} ahora tiene {{minutes}} min el {{date}}, no {{proposedMinutes}}. No se guardó nada. Regresa para ver la lista actual.',
    OVER_PROPOSED_MINUTES: 'Es más que el tiempo registrado.',
  },
};
