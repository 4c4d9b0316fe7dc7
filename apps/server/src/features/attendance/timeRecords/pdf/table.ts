import { countDays, type LocalDate } from '@workforce/domain/calendar';
import { formatDate } from '../../../portal/pdf/formatting';
import { formatHours } from '../labels';
import type { RecordedDay, RecordedPeriod, RecordedTime } from '../types';
import { body, type SmallText } from './layout';

const CELL_PADDING = 3;
const WEEKDAY_NAMES = ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'];

type MinutesField = keyof RecordedDay & `${string}Minutes`;

interface TableColumn {
  label: string;
  width: number;
  /** Makes it a column of hours, which has a total. */
  minutesField?: MinutesField;
  getParagraphs?: (day: RecordedDay) => string[];
}

function describeTime(time: RecordedTime | null, workDate: LocalDate): string {
  if (!time) return '—';
  const dayOffset = time.date === workDate ? 0 : countDays(workDate, time.date) - 1;
  const suffix = dayOffset === 0 ? '' : ` (${dayOffset > 0 ? '+' : ''}${dayOffset})`;
  return `${time.time}${suffix} · ${time.source}`;
}

function mapPeriods(
  getText: (period: RecordedPeriod, workDate: LocalDate) => string,
): TableColumn['getParagraphs'] {
  return ({ periods, date }) => periods.map((period) => getText(period, date));
}

const columns: TableColumn[] = [
  {
    label: 'Fecha',
    width: 60,
    getParagraphs: ({ date }) => [`${WEEKDAY_NAMES[new Date(date).getUTCDay()]} ${formatDate(date)}`],
  },
  { label: 'Planta', width: 84, getParagraphs: mapPeriods(({ plantName }) => plantName) },
  { label: 'Turno', width: 48, getParagraphs: mapPeriods(({ schedule }) => schedule) },
  {
    label: 'Entrada y origen',
    width: 96,
    getParagraphs: mapPeriods(({ checkIn }, date) => describeTime(checkIn, date)),
  },
  {
    label: 'Salida y origen',
    width: 100,
    getParagraphs: mapPeriods(({ checkOut }, date) => describeTime(checkOut, date)),
  },
  { label: 'Descansos programados', width: 60, getParagraphs: mapPeriods(({ breaks }) => breaks) },
  { label: 'Tiempo de descanso', width: 44, minutesField: 'breakMinutes' },
  { label: 'Horas ordinarias', width: 44, minutesField: 'ordinaryMinutes' },
  { label: 'Horas extra', width: 32, minutesField: 'overtimeMinutes' },
  { label: 'Tiempo no autorizado', width: 46, minutesField: 'unapprovedMinutes' },
  {
    label: 'Resultado e incidencias',
    width: 106,
    getParagraphs: ({ result, incidents }) => [[result, ...incidents].join(' · ')],
  },
];

function createRow(
  style: SmallText['style'],
  getParagraphs: (column: TableColumn, index: number) => string[],
): SmallText[] {
  let right = body.x;
  return columns.map((column, index) => {
    right += column.width;
    return {
      x: right - column.width + CELL_PADDING,
      width: column.width - 2 * CELL_PADDING,
      align: column.minutesField ? 'right' : 'left',
      paragraphs: getParagraphs(column, index),
      style,
    };
  });
}

export const headerRow = createRow('bold', ({ label }) => [label]);

export function createDayRow(day: RecordedDay): SmallText[] {
  return createRow(day.periods.length > 0 ? 'regular' : 'secondary', (column) => {
    const minuteCount = column.minutesField && day[column.minutesField];
    return minuteCount ? [formatHours(minuteCount)] : (column.getParagraphs?.(day) ?? []);
  });
}

/** One row for each note, so that any number of them can continue on the next page. */
export function createNoteRows({ originalCheckIns, decisions }: RecordedDay): SmallText[][] {
  const indent = (columns[0]?.width ?? 0) + CELL_PADDING;
  const extent = { x: body.x + indent, width: body.width - indent - CELL_PADDING };
  const notes = [...originalCheckIns.map((text) => `Checada original: ${text}`), ...decisions];
  return notes.map((note) => [{ ...extent, paragraphs: [note], style: 'secondary' }]);
}

export function createTotalRow(days: RecordedDay[]): SmallText[] {
  return createRow('bold', ({ minutesField }, index) => {
    if (!minutesField) return index === 0 ? ['Total'] : [];
    return [formatHours(days.reduce((sum, day) => sum + day[minutesField], 0))];
  });
}
