// A locked phone shows these texts, so they have no name, amount, type of leave or decision.
import type { Language } from '@workforce/domain/language';
import type { NotificationData } from '@workforce/domain/notifications/schemas';

interface NotificationText {
  title: string;
  body: string;
}

function formatInSpanish(data: NotificationData): NotificationText {
  switch (data.kind) {
    case 'shiftSummary':
      return {
        title: `Turno ${data.start}–${data.end}`,
        body:
          data.missingCount > 0
            ? `${data.missingCount} de ${data.scheduledCount} sin llegar`
            : `Nadie por llegar: ${data.presentCount} de ${data.scheduledCount} presentes`,
      };
    case 'attendanceApprovals':
      return { title: 'Asistencia por revisar', body: `Pendientes: ${data.pendingCount}` };
    case 'disbursementApprovals':
      return { title: 'Pagos por aprobar', body: `Pendientes: ${data.pendingCount}` };
    case 'payslip':
      return { title: 'Tu recibo de nómina está listo', body: 'Toca para verlo.' };
    case 'leaveDecision':
      return { title: 'Tu solicitud tiene respuesta', body: 'Toca para verla.' };
    case 'correctionDecision':
      return { title: 'Tu solicitud de corrección tiene respuesta', body: 'Toca para verla.' };
  }
}

function formatInEnglish(data: NotificationData): NotificationText {
  switch (data.kind) {
    case 'shiftSummary':
      return {
        title: `Shift ${data.start}–${data.end}`,
        body:
          data.missingCount > 0
            ? `${data.missingCount} of ${data.scheduledCount} missing`
            : `Nobody missing: ${data.presentCount} of ${data.scheduledCount} present`,
      };
    case 'attendanceApprovals':
      return { title: 'Attendance to review', body: `${data.pendingCount} waiting` };
    case 'disbursementApprovals':
      return { title: 'Disbursements to approve', body: `${data.pendingCount} waiting` };
    case 'payslip':
      return { title: 'Your payslip is ready', body: 'Tap to see it.' };
    case 'leaveDecision':
      return { title: 'Your request has an answer', body: 'Tap to see it.' };
    case 'correctionDecision':
      return { title: 'Your correction request has an answer', body: 'Tap to see it.' };
  }
}

export function formatNotification(data: NotificationData, language: Language): NotificationText {
  return language === 'en' ? formatInEnglish(data) : formatInSpanish(data);
}
