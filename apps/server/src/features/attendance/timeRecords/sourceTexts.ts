import type { CheckInKind } from '@workforce/domain/attendance/checkInSchemas';
import { formatDateTime, formatHours } from './labels';
import type { GetLocalTime } from './localTime';
import type {
  AuthoredAdjustment,
  AuthoredDecision,
  Authorship,
  OriginalCheckIn,
  UnappliedRequest,
} from './types';

const kindLabels: Record<CheckInKind, string> = { in: 'Entrada', out: 'Salida' };

const adjustmentLabels: Record<AuthoredAdjustment['type'], string> = {
  worked: 'sí trabajó',
  excused: 'falta justificada',
  absent: 'falta injustificada',
};

export function describeSource({ source, recordedByName }: OriginalCheckIn): string {
  if (source === 'rollCall') return `Pase de lista de ${recordedByName}`;
  return source === 'phone' ? 'Teléfono' : 'Reloj checador';
}

function describeFlags({ flags }: OriginalCheckIn, getLocalTime: GetLocalTime): string[] {
  if (!flags) return [];
  const { isMocked, deviceAt, receivedAt, isCounted, reviews } = flags;
  return [
    isMocked && 'ubicación simulada',
    deviceAt !== null && `el teléfono marcaba ${formatDateTime(getLocalTime(deviceAt))}`,
    `recibida el ${formatDateTime(getLocalTime(receivedAt))}`,
    reviews.length === 0 && 'sin revisar',
    !isCounted && 'no cuenta',
  ].filter((text) => text !== false);
}

function describeEvent({ kind, at }: OriginalCheckIn, getLocalTime: GetLocalTime): string {
  return `${kindLabels[kind]} ${formatDateTime(getLocalTime(at))}`;
}

export function describeCheckIn(checkIn: OriginalCheckIn, getLocalTime: GetLocalTime): string {
  const details = [describeSource(checkIn), ...describeFlags(checkIn, getLocalTime)];
  return `${describeEvent(checkIn, getLocalTime)} (${details.join(', ')})`;
}

function describeAuthorship(authorship: Authorship, getLocalTime: GetLocalTime): string {
  const { authorName, createdAt, reason } = authorship;
  const reasonText = reason ? ` Motivo: ${reason}` : '';
  return `Por ${authorName}, el ${formatDateTime(getLocalTime(createdAt))}.${reasonText}`;
}

export function describeReviews(checkIn: OriginalCheckIn, getLocalTime: GetLocalTime): string[] {
  return (checkIn.flags?.reviews ?? []).map(
    (review) =>
      `Checada ${review.isAccepted ? 'aceptada' : 'rechazada'}: ` +
      `${describeEvent(checkIn, getLocalTime)}. ${describeAuthorship(review, getLocalTime)}`,
  );
}

function describeChange(
  { type, checkInAt, checkOutAt }: AuthoredAdjustment | UnappliedRequest,
  getLocalTime: GetLocalTime,
): string {
  return [
    adjustmentLabels[type],
    checkInAt !== null && `entrada ${getLocalTime(checkInAt).time}`,
    checkOutAt !== null && `salida ${getLocalTime(checkOutAt).time}`,
  ]
    .filter((text) => text !== false)
    .join(', ');
}

export function describeRequest(request: UnappliedRequest, getLocalTime: GetLocalTime): string[] {
  const { createdAt, reason, rejection } = request;
  return [
    `Solicitud de corrección${rejection ? '' : ' sin resolver'}: ${describeChange(request, getLocalTime)}. ` +
      describeAuthorship({ authorName: 'la persona trabajadora', createdAt, reason }, getLocalTime),
    ...(rejection ? [`Solicitud rechazada. ${describeAuthorship(rejection, getLocalTime)}`] : []),
  ];
}

export function describeAdjustment(
  adjustment: AuthoredAdjustment,
  isLatest: boolean,
  getLocalTime: GetLocalTime,
): string {
  const change = describeChange(adjustment, getLocalTime);
  const title = isLatest ? 'Ajuste manual' : 'Ajuste manual sustituido';
  const origin = adjustment.isRequested ? ', a solicitud de la persona trabajadora' : '';
  return `${title}${origin}: ${change}. ${describeAuthorship(adjustment, getLocalTime)}`;
}

export function describeDecision(decision: AuthoredDecision, getLocalTime: GetLocalTime): string {
  const { approvedMinutes, proposedMinutes } = decision;
  const hours = `${formatHours(approvedMinutes)} de ${formatHours(proposedMinutes)} h`;
  return `Tiempo fuera de turno: se autorizaron ${hours}. ${describeAuthorship(decision, getLocalTime)}`;
}
