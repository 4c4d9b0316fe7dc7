import { drawColumns, drawSeparator, drawText } from '../../../portal/pdf/drawing';
import { formatDate } from '../../../portal/pdf/formatting';
import { CURP_OMITTED_NOTE, formatDateTime } from '../labels';
import type { TimeRecord } from '../types';
import { body } from './layout';

export const TITLE = 'Registro electrónico de jornada';

const PLANT_SCOPE_NOTE =
  'Incluye a toda persona que en el periodo tuvo un turno o una checada en la planta, o estuvo asignada a uno de sus proyectos, aunque ya haya causado baja o solo tenga permisos. También aparecen sus días en otra planta, con el nombre de esta, porque cuentan para el límite semanal.';

const notes = [
  'Cada renglón es un día de la relación laboral. Un turno que cruza la medianoche pertenece al día en que inicia, y (+1) marca una hora del día siguiente. Las horas son las locales de cada planta, y las duraciones se expresan en horas y minutos.',
  'Cada hora indica su origen: el teléfono de la persona, dentro del perímetro de la planta; un pase de lista, con el nombre de quien la marcó; un reloj checador; o un ajuste manual.',
  'Las checadas no se modifican ni se borran. Bajo un día con un ajuste, una checada observada o checadas intermedias aparecen todas las originales, y cada ajuste o revisión con su autor, fecha y motivo. También aparecen las solicitudes de corrección rechazadas o sin resolver.',
  'Son horas extra las que exceden la jornada diaria o la semana legal (de lunes a domingo), y el tiempo autorizado después del turno. El tiempo no autorizado se registró fuera del turno, está por autorizar o fue rechazado, y no se suma a las horas.',
  'El tiempo de descanso es el programado o, si fue mayor, el que transcurrió entre una salida y la siguiente entrada. Sin checada de salida, el turno se cuenta hasta su hora de término. Un turno en curso se cuenta hasta la generación de este documento.',
];

export function formatRange({ range }: TimeRecord): string {
  return `Del ${formatDate(range.startDate)} al ${formatDate(range.endDate)}`;
}

export function formatGeneration({ generatedAt, generatedByName }: TimeRecord): string {
  return `${formatDateTime(generatedAt)}, por ${generatedByName}`;
}

function drawFields(document: PDFKit.PDFDocument, fields: Record<string, string>): void {
  drawColumns(document, body, Object.entries(fields), ([label, value], column) => {
    drawText(document, column, 'caption', label);
    drawText(document, column, 'strong', value);
  });
  document.y += 10;
}

/** The first page: whose record it is, and how to read it. */
export function drawSummary(document: PDFKit.PDFDocument, record: TimeRecord): void {
  const { company, plantName, employeeCount, includesCurp } = record;
  drawText(document, body, 'title', TITLE);
  drawText(document, body, 'caption', 'Ley Federal del Trabajo, artículo 132, fracción XXXIV');
  document.y += 8;
  drawSeparator(document, body);
  drawFields(document, {
    Patrón: company.name,
    RFC: company.rfc,
    'Registro patronal': company.employerReg,
  });
  drawFields(document, {
    'Centro de trabajo': plantName ?? 'Todos',
    Periodo: formatRange(record),
    'Personas trabajadoras': employeeCount.toLocaleString('es-MX'),
  });
  drawFields(document, { Generado: formatGeneration(record) });
  if (!includesCurp) drawText(document, body, 'strong', CURP_OMITTED_NOTE);

  document.y += 12;
  drawText(document, body, 'heading', 'CÓMO SE LEE');
  drawSeparator(document, body);
  for (const note of plantName === null ? notes : [PLANT_SCOPE_NOTE, ...notes]) {
    drawText(document, body, 'body', note);
    document.y += 6;
  }
}
