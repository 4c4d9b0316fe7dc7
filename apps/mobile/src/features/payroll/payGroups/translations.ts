export const en = {
  title: 'Pay groups',
  group: 'Pay group',
  mainName: 'General',
  hint: 'Each group has its own periods, so weekly and semimonthly staff can share a company. New employees start in {{name}}.',
  new: 'New group',
  name: 'Name',
  frequency: 'Frequency',
  noFrequency: 'No fixed frequency',
  frequencyDescriptions: {
    weekly: 'Every 7 days',
    tenDay: 'To the 10th, the 20th and the end of the month',
    biweekly: 'Every 14 days',
    semimonthly: 'To the 15th and the end of the month',
    monthly: 'To the end of the month',
  },
  frequencyHint:
    'The law requires weekly pay for manual work, and at least every 15 days for other work.',
  payday: 'Payday',
  onLastDay: 'On the last day',
  daysBefore_one: '1 day before the end',
  daysBefore_other: '{{count}} days before the end',
  daysAfter_one: '1 day after the end',
  daysAfter_other: '{{count}} days after the end',
  noCutoff: 'No cutoff',
  termsHint:
    'These apply to new periods. Shifts after the cutoff are paid as scheduled, and any difference goes to the next period.',
  delete: 'Delete group',
  deleteTitle: 'Delete this group?',
  deleteMessage: '{{name}} will be deleted.',
  emptyTitle: 'Nobody is in this group',
  emptyMessage: 'Move employees here to pay them in its periods.',
  since: 'from {{date}}',
  moveHere: 'Move employees here',
  move: 'Change pay group',
  submitMove: 'Move',
  employees: 'Employees',
  afterLastPeriod: 'After their last period',
  firstDay: 'First day in the group',
  moveHint:
    'The current group pays the days before the move. If the new group has already approved a period, they join the next one.',
  errors: {
    PAY_GROUP_IN_USE: 'A group that has had periods or employees cannot be deleted.',
    MOVE_DAYS_ALREADY_PAID:
      'An approved period already pays {{name}} for those days. Choose {{date}} or later.',
    MOVE_DAYS_NOT_PAYABLE:
      'This group has no open period for those days, so they would go unpaid. Choose {{date}} or later.',
  },
};

export const es: typeof en = {
  title: 'Grupos de pago',
  group: 'Grupo de pago',
  mainName: 'General',
  hint: 'Cada grupo tiene sus propios periodos, para pagar por semana y por quincena en la misma empresa. El personal nuevo empieza en {{name}}.',
  new: 'Nuevo grupo',
  name: 'Nombre',
  frequency: 'Periodicidad',
  noFrequency: 'Sin periodicidad fija',
  frequencyDescriptions: {
    weekly: 'Cada 7 días',
    tenDay: 'Al 10, al 20 y al fin de mes',
    biweekly: 'Cada 14 días',
    semimonthly: 'Al 15 y al fin de mes',
    monthly: 'Al fin de mes',
  },
  frequencyHint:
    'La ley pide pagar cada semana el trabajo material, y al menos cada 15 días el demás.',
  payday: 'Día de pago',
  onLastDay: 'El último día',
  daysBefore_one: '1 día antes del fin',
  daysBefore_other: '{{count}} días antes del fin',
  daysAfter_one: '1 día después del fin',
  daysAfter_other: '{{count}} días después del fin',
  noCutoff: 'Sin corte',
  termsHint:
    'Aplican a los periodos nuevos. Los turnos posteriores al corte se pagan como están programados y la diferencia pasa al siguiente periodo.',
  delete: 'Eliminar grupo',
  deleteTitle: '¿Eliminar este grupo?',
  deleteMessage: 'Se eliminará {{name}}.',
  emptyTitle: 'No hay nadie en este grupo',
  emptyMessage: 'Mueve personal aquí para pagarle en sus periodos.',
  since: 'desde el {{date}}',
  moveHere: 'Mover personal aquí',
  move: 'Cambiar de grupo',
  submitMove: 'Mover',
  employees: 'Personal',
  afterLastPeriod: 'Después de su último periodo',
  firstDay: 'Primer día en el grupo',
  moveHint:
    'El grupo actual paga los días anteriores al cambio. Si el nuevo grupo ya aprobó un periodo, entran en el siguiente.',
  errors: {
    PAY_GROUP_IN_USE: 'No se puede eliminar un grupo que ya tuvo periodos o personal.',
    MOVE_DAYS_ALREADY_PAID:
      'Un periodo aprobado ya le paga esos días a {{name}}. Elige el {{date}} o después.',
    MOVE_DAYS_NOT_PAYABLE:
      'Este grupo no tiene un periodo abierto para esos días y quedarían sin pagar. Elige el {{date}} o después.',
  },
};
