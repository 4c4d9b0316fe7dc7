export const en = {
  statuses: {
    worked: 'Worked',
    absent: 'Absent',
    excused: 'Excused',
    leave: 'On leave',
    holiday: 'Holiday',
    scheduled: 'Scheduled',
    rest: 'Rest day',
    unscheduled: 'No shift',
  },
  incidents: {
    late: 'Late',
    earlyDeparture: 'Left early',
    missingCheckout: 'Missing check-out',
    missedShift: 'Missed a shift',
    adjusted: 'Adjusted',
    overDailyMaximum: 'Over the daily maximum',
    overWeeklyMaximum: 'Over the weekly maximum',
  },
};

export const es: typeof en = {
  statuses: {
    worked: 'Trabajado',
    absent: 'Falta',
    excused: 'Justificada',
    leave: 'Con permiso',
    holiday: 'Festivo',
    scheduled: 'Programado',
    rest: 'Descanso',
    unscheduled: 'Sin turno',
  },
  incidents: {
    late: 'Retardo',
    earlyDeparture: 'Salida anticipada',
    missingCheckout: 'No checó salida',
    missedShift: 'Faltó a un turno',
    adjusted: 'Con ajuste',
    overDailyMaximum: 'Excede el máximo diario',
    overWeeklyMaximum: 'Excede el máximo semanal',
  },
};
