import type { DayStatus, Incident } from '@workforce/domain/attendance/results/dayResult';
import type { LeaveType } from '@workforce/domain/attendance/leaves/leaveTypes';
import { formatDate } from '../../portal/pdf/formatting';
import type { LocalTime, RecordedEmployee, TimeRecord } from './types';

// The record is always in Spanish, because it is a Mexican labor document.

export const statusLabels: Record<DayStatus, string> = {
  worked: 'Laborado',
  absent: 'Falta injustificada',
  excused: 'Falta justificada',
  leave: 'Permiso',
  holiday: 'Día festivo',
  scheduled: 'Turno por concluir',
  rest: 'Descanso semanal',
  unscheduled: 'Sin turno',
};

export const leaveLabels: Record<LeaveType, string> = {
  vacation: 'Vacaciones',
  paid: 'Permiso con goce',
  unpaid: 'Permiso sin goce',
  sick: 'Incapacidad',
};

export const incidentLabels: Record<Incident, string> = {
  late: 'Retardo',
  earlyDeparture: 'Salida anticipada',
  missingCheckout: 'Sin checada de salida',
  missingCheckIn: 'Sin checada de entrada',
  missedShift: 'Turno no laborado',
  adjusted: 'Ajuste manual',
  overDailyMaximum: 'Excede el máximo diario',
  overWeeklyMaximum: 'Excede el máximo semanal de horas extra',
};

export const CURP_OMITTED_NOTE =
  'Registro sin CURP. El registro completo lo exporta quien, además de Asistencia, puede consultar Personal o Nómina.';

export function formatCurp({ includesCurp }: TimeRecord, { curp }: RecordedEmployee): string {
  return includesCurp ? (curp ?? 'Sin capturar') : 'Omitida';
}

/** `7:30` */
export function formatHours(minuteCount: number): string {
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

/** `12/01/2027 06:05` */
export function formatDateTime({ date, time }: LocalTime): string {
  return `${formatDate(date)} ${time}`;
}
