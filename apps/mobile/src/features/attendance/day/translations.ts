import * as alerts from '../alerts/translations';
import * as rollCall from './rollCall/translations';

export const en = {
  alerts: alerts.en,
  rollCall: rollCall.en,
  menu: {
    title: 'Schedules and records',
    approvals: 'Approvals',
    week: 'Week',
    schedules: 'Schedules',
    oneOffShifts: 'Add one-off shifts',
    leaves: 'Vacation and leave',
    holidays: 'Holidays',
    timeClockImport: 'Import from a time clock',
    timeRecordExport: 'Export the time record',
  },
  pendingApprovals: 'Approvals: {{count, number}} waiting',
  assignSchedule: 'Assign a schedule',
  phases: { inProgress: 'In progress', upcoming: 'Not started', finished: 'Finished' },
  scheduled_one: '1 scheduled',
  scheduled_other: '{{count, number}} scheduled',
  absent_one: '1 absent',
  absent_other: '{{count, number}} absent',
  withoutExit: '{{count, number}} not out',
  showMore: 'Show {{extraCount, number}} more shifts',
  showFewer: 'Show fewer shifts',
  tabs: { missing: 'Missing', late: 'Late', inside: 'Inside', leave: 'On leave', all: 'All' },
  emptyTabs: {
    missing: 'Nobody is missing.',
    late: 'Nobody arrived late.',
    inside: 'Nobody is inside.',
    leave: 'Nobody is on leave or excused.',
    all: 'Nobody is scheduled for this shift any more.',
  },
  noPhone: 'No phone number',
  note: 'Note: {{note}}',
  selectAll: 'Select all ({{count, number}})',
  continueWith: 'Continue with {{count, number}}',
  errors: {
    TIME_OUTSIDE_SHIFT: 'That time does not belong to this shift.',
    ROLL_CALL_OUTDATED:
      'The schedule changed while you took the roll call. Go back and check the list. Nothing was saved.',
    EXIT_WITHOUT_ENTRY: '{{employeeName}} has no entry. Record it first. Nothing was saved.',
    EXIT_BEFORE_ENTRY:
      '{{employeeName}} came in at that time or later. Choose a later time, or leave them out. Nothing was saved.',
    ENTRY_VOIDED:
      'A manual adjustment marks {{employeeName}} absent. Leave them out, and adjust their shift. Nothing was saved.',
    RECORD_NOT_APPLIED:
      'At that time the record of {{employeeName}} would not count for this shift, because of another shift or record. Choose another time, or leave them out and adjust their shift. Nothing was saved.',
  },
};

export const es: typeof en = {
  alerts: alerts.es,
  rollCall: rollCall.es,
  menu: {
    title: 'Horarios y registros',
    approvals: 'Aprobaciones',
    week: 'Semana',
    schedules: 'Horarios',
    oneOffShifts: 'Agregar turnos sueltos',
    leaves: 'Vacaciones y permisos',
    holidays: 'Días festivos',
    timeClockImport: 'Importar del reloj checador',
    timeRecordExport: 'Exportar el registro de jornada',
  },
  pendingApprovals: 'Aprobaciones: {{count, number}} por revisar',
  assignSchedule: 'Asignar un horario',
  phases: { inProgress: 'En curso', upcoming: 'Por empezar', finished: 'Terminado' },
  scheduled_one: '1 persona',
  scheduled_other: '{{count, number}} personas',
  absent_one: '1 falta',
  absent_other: '{{count, number}} faltas',
  withoutExit: '{{count, number}} sin salida',
  showMore: 'Ver {{extraCount, number}} turnos más',
  showFewer: 'Ver menos turnos',
  tabs: { missing: 'Faltan', late: 'Tarde', inside: 'Adentro', leave: 'Permiso', all: 'Todos' },
  emptyTabs: {
    missing: 'No falta nadie.',
    late: 'Nadie llegó tarde.',
    inside: 'No hay nadie adentro.',
    leave: 'Nadie tiene permiso ni falta justificada.',
    all: 'Ya no hay nadie programado en este turno.',
  },
  noPhone: 'Sin teléfono',
  note: 'Nota: {{note}}',
  selectAll: 'Elegir todo ({{count, number}})',
  continueWith: 'Continuar con {{count, number}}',
  errors: {
    TIME_OUTSIDE_SHIFT: 'Esa hora no corresponde a este turno.',
    ROLL_CALL_OUTDATED:
      'El horario cambió mientras pasabas lista. Regresa y revisa la lista. No se guardó nada.',
    EXIT_WITHOUT_ENTRY: '{{employeeName}} no tiene entrada. Regístrala primero. No se guardó nada.',
    EXIT_BEFORE_ENTRY:
      '{{employeeName}} entró a esa hora o después. Elige una hora posterior o quita su marca. No se guardó nada.',
    ENTRY_VOIDED:
      '{{employeeName}} tiene falta por un ajuste manual. Quita su marca y ajusta su turno. No se guardó nada.',
    RECORD_NOT_APPLIED:
      'A esa hora, la checada de {{employeeName}} no contaría para este turno, por otro turno u otra checada. Elige otra hora, o quita su marca y ajusta su turno. No se guardó nada.',
  },
};
