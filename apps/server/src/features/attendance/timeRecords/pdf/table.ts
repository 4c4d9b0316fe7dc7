import { countDays, type LocalDate } from '@workforce/domain/calendar';
import { formatDate } from '../../../portal/pdf/formatting';
import { formatHours } from '../labels';
import type { RecordedDay, RecordedPeriod, RecordedTime } from '../types';
import { body, type Cell, type TextRow } from './layout';

const CELL_PADDING = 3;
const DATE_WIDTH = 64;
const WEEKDAY_NAMES = ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'];

type MinutesField = keyof RecordedDay & `${string}Minutes`;

/** A column has one of the three optional fields. */
interface TableColumn {
  label: Cell['value'];
  width: number;
  describeDay?: (day: RecordedDay) => string;
  describePeriod?: (period: RecordedPeriod, workDate: LocalDate) => string;
  /** A column of hours, which has a total. */
  minutesField?: MinutesField;
}

function describeTime(time: RecordedTime | null, workDate: LocalDate): string {
  if (!time) return '—';
  const dayOffset = time.date === workDate ? 0 : countDays(workDate, time.date) - 1;
  const suffix = dayOffset === 0 ? '' : ` (${dayOffset > 0 ? '+' : ''}${dayOffset})`;
  return `${time.time}${suffix} · ${time.source}`;
}

function describeDate({ date }: RecordedDay): string {
  return `${WEEKDAY_NAMES[new Date(date).getUTCDay()]} ${formatDate(date)}`;
}

const columns: TableColumn[] = [
  { label: 'Fecha', width: DATE_WIDTH, describeDay: describeDate },
  { label: 'Planta', width: 76, describePeriod: ({ plantName }) => plantName },
  { label: 'Turno', width: 48, describePeriod: ({ schedule }) => schedule },
  {
    label: 'Entrada y origen',
    width: 96,
    describePeriod: ({ checkIn }, date) => describeTime(checkIn, date),
  },
  {
    label: 'Salida y origen',
    width: 100,
    describePeriod: ({ checkOut }, date) => describeTime(checkOut, date),
  },
  { label: ['Descansos', 'programados'], width: 60, describePeriod: ({ breaks }) => breaks },
  { label: ['Tiempo de', 'descanso'], width: 48, minutesField: 'breakMinutes' },
  { label: ['Horas', 'ordinarias'], width: 44, minutesField: 'ordinaryMinutes' },
  { label: ['Horas', 'extra'], width: 34, minutesField: 'overtimeMinutes' },
  { label: ['Tiempo no', 'autorizado'], width: 48, minutesField: 'unapprovedMinutes' },
  {
    label: 'Resultado e incidencias',
    width: 102,
    describeDay: ({ result, incidents }) => [result, ...incidents].join(' · '),
  },
];

/** Omits the empty cells. */
function createRow(
  style: TextRow['style'],
  getValue: (column: TableColumn) => Cell['value'] | undefined,
): TextRow {
  let right = body.x;
  const cells = columns.flatMap((column): Cell[] => {
    const x = right + CELL_PADDING;
    right += column.width;
    const value = getValue(column);
    const align = column.minutesField ? 'right' : 'left';
    return value ? [{ x, width: column.width - 2 * CELL_PADDING, align, value }] : [];
  });
  return { style, cells };
}

function createNoteRow(value: string): TextRow {
  const indent = DATE_WIDTH + CELL_PADDING;
  return { style: 'secondary', cells: [{ x: body.x + indent, width: body.width - indent, value }] };
}

export const headerRow = createRow('bold', ({ label }) => label);

/** The day with its first period, then a row for each other period and for each note. */
export function createDayRows(day: RecordedDay): TextRow[] {
  const [firstPeriod, ...otherPeriods] = day.periods;
  return [
    createRow(firstPeriod ? 'regular' : 'secondary', (column) => {
      const minuteCount = column.minutesField && day[column.minutesField];
      if (minuteCount) return formatHours(minuteCount);
      return (
        column.describeDay?.(day) ?? (firstPeriod && column.describePeriod?.(firstPeriod, day.date))
      );
    }),
    ...otherPeriods.map((period) =>
      createRow('regular', (column) => column.describePeriod?.(period, day.date)),
    ),
    ...day.originalCheckIns.map((text) => createNoteRow(`Checada original: ${text}`)),
    ...day.decisions.map(createNoteRow),
  ];
}

export function createTotalRow(days: RecordedDay[]): TextRow {
  return createRow('bold', ({ describeDay, minutesField }) => {
    if (describeDay === describeDate) return 'Total';
    return minutesField && formatHours(days.reduce((sum, day) => sum + day[minutesField], 0));
  });
}
