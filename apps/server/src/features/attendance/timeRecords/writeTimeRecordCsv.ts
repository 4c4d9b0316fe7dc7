import type { OutputColumn } from '../../../spreadsheets/outputSheet';
import {
  BYTE_ORDER_MARK,
  escapeCsvValue,
  formatCsvLines,
} from '../../../spreadsheets/writeSpreadsheet';
import { CURP_OMITTED_NOTE, formatCurp, formatHours } from './labels';
import type {
  RecordedDay,
  RecordedEmployee,
  RecordedPeriod,
  RecordedTime,
  TimeRecord,
} from './types';

const SEPARATOR = ' | ';

interface CsvRow {
  record: TimeRecord;
  employee: RecordedEmployee;
  day: RecordedDay;
}

/** A column that holds anything typed by a user is `text`, which is escaped. */
type CsvColumn = [label: string, type: OutputColumn['type'], getValue: (row: CsvRow) => string];

function joinPeriods(getValue: (period: RecordedPeriod) => string | undefined): CsvColumn[2] {
  return ({ day }) => day.periods.map(getValue).join(SEPARATOR);
}

function formatTime(time: RecordedTime | null): string {
  return time ? `${time.date} ${time.time}` : '';
}

const columns: CsvColumn[] = [
  ['Patrón', 'text', ({ record }) => record.company.name],
  ['RFC del patrón', 'text', ({ record }) => record.company.rfc],
  ['Registro patronal', 'text', ({ record }) => record.company.employerReg],
  ['Número de empleado', 'text', ({ employee }) => employee.employeeNumber],
  ['Nombre', 'text', ({ employee }) => employee.name],
  ['CURP', 'text', ({ record, employee }) => formatCurp(record, employee)],
  ['Puesto', 'text', ({ employee }) => employee.position ?? ''],
  ['Fecha', 'date', ({ day }) => day.date],
  ['Planta', 'text', joinPeriods(({ plantName }) => plantName)],
  ['Turno', 'date', joinPeriods(({ schedule }) => schedule)],
  ['Entrada', 'date', joinPeriods(({ checkIn }) => formatTime(checkIn))],
  ['Origen de la entrada', 'text', joinPeriods(({ checkIn }) => checkIn?.source)],
  ['Salida', 'date', joinPeriods(({ checkOut }) => formatTime(checkOut))],
  ['Origen de la salida', 'text', joinPeriods(({ checkOut }) => checkOut?.source)],
  ['Descansos programados', 'date', joinPeriods(({ breaks }) => breaks)],
  ['Tiempo de descanso', 'number', ({ day }) => formatHours(day.breakMinutes)],
  ['Horas ordinarias', 'number', ({ day }) => formatHours(day.ordinaryMinutes)],
  ['Horas extraordinarias', 'number', ({ day }) => formatHours(day.overtimeMinutes)],
  ['Tiempo no autorizado', 'number', ({ day }) => formatHours(day.unapprovedMinutes)],
  ['Resultado', 'text', ({ day }) => day.result],
  ['Incidencias', 'text', ({ day }) => day.incidents.join(SEPARATOR)],
  ['Checadas originales', 'text', ({ day }) => day.originalCheckIns.join(SEPARATOR)],
  ['Ajustes y revisiones', 'text', ({ day }) => day.decisions.join(SEPARATOR)],
];

/** One row for each employee and day. */
export async function* writeTimeRecordCsv(record: TimeRecord): AsyncGenerator<Buffer> {
  // A note in the header leaves every other line a row of data.
  const header = columns.map(([label]) =>
    label === 'CURP' && !record.includesCurp ? `CURP (${CURP_OMITTED_NOTE})` : label,
  );
  yield Buffer.from(BYTE_ORDER_MARK + formatCsvLines([header]));

  for await (const { employee, days } of record.employeeRecords) {
    const rows = days.map((day) =>
      columns.map(([, type, getValue]) =>
        escapeCsvValue(getValue({ record, employee, day }), { type }),
      ),
    );
    yield Buffer.from(formatCsvLines(rows));
  }
}
