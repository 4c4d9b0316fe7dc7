export const en = {
  balance: {
    title: 'Vacation balance',
    views: { balance: 'Balance', adjustments: 'Adjustments' },
    available: 'Vacation available',
    summary_one: '{{count}} vacation day available',
    summary_other: '{{count}} vacation days available',
    requested_one: '{{count}} day is waiting for approval',
    requested_other: '{{count}} days are waiting for approval',
    next: '{{dayCount}} more on {{date}}',
    totals: {
      takenDays: 'Taken',
      upcomingDays: 'Approved, still to take',
      adjustedDays: 'Adjustments',
    },
    year: 'Year {{serviceYear}}',
    earned: '{{dayCount}} days on {{date}}',
    left_one: '{{count}}\u00a0left',
    left_other: '{{count}}\u00a0left',
    due: 'To take by {{date}}',
    overdue: 'Was due by {{date}}',
    pastClaimDeadline: 'The legal period to claim them ended on {{date}}',
    countedYears: {
      title: 'By year of service',
      hint: 'Days are earned on each anniversary, and the oldest are used first. Unused days stay. Those taken before {{date}} are removed with an adjustment.',
    },
    earlierYears: {
      title: 'Earlier years, not in the balance',
      hint: 'Their period to claim had ended on {{date}}, when this record began. Days that are still owed are added with an adjustment.',
    },
  },
  adjustments: {
    add: 'Adjust balance',
    direction: 'Adjustment',
    directions: { add: 'Add days', remove: 'Remove days' },
    examples: {
      add: 'Owed from earlier years, or granted beyond the law',
      remove: 'Taken before this app was used, or paid out',
    },
    hint: 'The employee sees the adjustment, its reason and your name. It cannot be deleted.',
    emptyTitle: 'No adjustments',
    emptyMessage:
      'An adjustment adds or removes days, such as those taken before this app was used.',
  },
};

export const es: typeof en = {
  balance: {
    title: 'Saldo de vacaciones',
    views: { balance: 'Saldo', adjustments: 'Ajustes' },
    available: 'Vacaciones disponibles',
    summary_one: '{{count}} día de vacaciones disponible',
    summary_other: '{{count}} días de vacaciones disponibles',
    requested_one: '{{count}} día por aprobar',
    requested_other: '{{count}} días por aprobar',
    next: '{{dayCount}} más el {{date}}',
    totals: {
      takenDays: 'Disfrutados',
      upcomingDays: 'Aprobados por disfrutar',
      adjustedDays: 'Ajustes',
    },
    year: 'Año {{serviceYear}}',
    earned: '{{dayCount}} días el {{date}}',
    left_one: 'Queda\u00a0{{count}}',
    left_other: 'Quedan\u00a0{{count}}',
    due: 'Plazo: {{date}}',
    overdue: 'Su plazo era el {{date}}',
    pastClaimDeadline: 'El plazo legal para reclamarlos terminó el {{date}}',
    countedYears: {
      title: 'Por año de servicio',
      hint: 'Los días se ganan en cada aniversario, y se usan primero los más antiguos. Los no usados se conservan. Los disfrutados antes del {{date}} se quitan con un ajuste.',
    },
    earlierYears: {
      title: 'Años anteriores, fuera del saldo',
      hint: 'Su plazo para reclamar ya había terminado el {{date}}, cuando empezó este registro. Los días que aún se deban se agregan con un ajuste.',
    },
  },
  adjustments: {
    add: 'Ajustar saldo',
    direction: 'Ajuste',
    directions: { add: 'Agregar días', remove: 'Quitar días' },
    examples: {
      add: 'Pendientes de años anteriores, o superiores a la ley',
      remove: 'Disfrutados antes de usar esta app, o pagados',
    },
    hint: 'El empleado verá el ajuste, su motivo y tu nombre. No se puede borrar.',
    emptyTitle: 'Sin ajustes',
    emptyMessage: 'Un ajuste agrega o quita días, como los disfrutados antes de usar esta app.',
  },
};
