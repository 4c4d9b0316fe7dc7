import {
  detectDateOrder,
  isYearLast,
  parseClockDate,
} from '@workforce/domain/attendance/timeClocks/dateOrder';
import type { Punch } from '@workforce/domain/attendance/timeClocks/pairPunches';
import {
  clockUserIdSchema,
  type ClockLayout,
  type DateOrder,
} from '@workforce/domain/attendance/timeClocks/schemas';
import {
  createInstantResolver,
  parseTimestamp,
  type Timestamp,
} from '@workforce/domain/attendance/timeClocks/timestamps';
import type { LocalDate } from '@workforce/domain/calendar';
import type { ImportReport } from '@workforce/domain/spreadsheets/schemas';
import {
  createFileError,
  type FieldIssue,
  type TableRow,
} from '@workforce/domain/spreadsheets/table';
import { mapInBatches } from '../../../spreadsheets/batches';
import { createImportReport } from '../../../spreadsheets/importReport';
import type { ClockField } from './layouts';
import { readClockTable } from './readClockTable';

/** Over 27 years of days. It bounds the time that a damaged file takes. */
const MAX_DATE_COUNT = 10_000;
const SCIENTIFIC_NOTATION_PATTERN = /^[\d.,]+e\+\d+$/i;

const issues = {
  noUser: { field: 'userId', code: 'PUNCH_WITHOUT_USER', detail: 'is empty; the row is left out' },
  invalidUser: {
    field: 'userId',
    code: 'UNREADABLE_USER_ID',
    detail: 'must be an id of up to 32 characters, not in scientific notation',
  },
  invalidTime: {
    field: 'time',
    code: 'UNREADABLE_TIMESTAMP',
    detail:
      'must be a date and time such as 2027-01-31 06:02:00, in the same day and month order as the other rows',
  },
} as const;

export interface UserPunch extends Punch {
  clockUserId: string;
  name: string | null;
}

export interface ClockFile {
  layout: ClockLayout;
  /** Null if no date needs one. Undefined if the file does not tell it: there are no punches then. */
  dateOrder: DateOrder | null | undefined;
  punches: UserPunch[];
  report: ImportReport;
}

function parseRowTimestamp({ cells: { date, time } }: TableRow<ClockField>): Timestamp | undefined {
  const timeText = String(time ?? '');
  return parseTimestamp(timeText) ?? (date ? parseTimestamp(`${date} ${timeText}`) : undefined);
}

function isValidUserId(clockUserId: string): boolean {
  return (
    clockUserIdSchema.safeParse(clockUserId).success &&
    !SCIENTIFIC_NOTATION_PATTERN.test(clockUserId)
  );
}

function listDateTexts(timestamps: (Timestamp | undefined)[], isWorkbook: boolean): string[] {
  const dateTexts = [...new Set(timestamps.map((item) => item?.dateText))].filter(
    (text) => text !== undefined,
  );
  if (dateTexts.length > MAX_DATE_COUNT) {
    throw createFileError('UNKNOWN_CLOCK_LAYOUT', `has over ${MAX_DATE_COUNT} distinct dates`);
  }
  // Excel converts 9/10/2026 to October 9 if its locale is day first, and leaves 9/27/2026 as text.
  if (isWorkbook && dateTexts.some(isYearLast) && !dateTexts.every(isYearLast)) {
    const detail =
      'has both date cells and dates as text, so Excel may have swapped days and months';
    throw createFileError('PARTLY_CONVERTED_DATES', detail);
  }
  return dateTexts;
}

/** The punches of a time clock's file, and the issues of its rows. */
export async function readClockFile(
  bytes: Buffer,
  options: { timeZone: string; today: LocalDate; dateOrder?: DateOrder },
): Promise<ClockFile> {
  const { layout, table } = await readClockTable(bytes);
  const timestamps = await mapInBatches(table.rows, parseRowTimestamp);
  const dateTexts = listDateTexts(timestamps, table.isWorkbook);
  const dateOrder = options.dateOrder ?? detectDateOrder(dateTexts, options.today);
  if (!dateOrder)
    return { layout, dateOrder, punches: [], report: createImportReport(table, [], []) };

  const datesByText = new Map(dateTexts.map((text) => [text, parseClockDate(text, dateOrder)]));
  const resolveInstant = createInstantResolver(options.timeZone);
  const punches: UserPunch[] = [];
  const errors: FieldIssue<ClockField>[] = [];
  const warnings: FieldIssue<ClockField>[] = [];

  await mapInBatches(table.rows, ({ rowNumber, cells }, index) => {
    const timestamp = timestamps[index];
    const date = timestamp && datesByText.get(timestamp.dateText);
    const clockUserId = String(cells.userId ?? '');
    if (!date) errors.push({ rowNumber, ...issues.invalidTime });
    else if (clockUserId === '') warnings.push({ rowNumber, ...issues.noUser });
    else if (!isValidUserId(clockUserId)) errors.push({ rowNumber, ...issues.invalidUser });
    else {
      const at = resolveInstant(date, timestamp.secondOfDay);
      punches.push({ clockUserId, name: cells.name?.toString() ?? null, date, at });
    }
  });

  const report = createImportReport(table, errors, warnings);
  return { layout, dateOrder: dateTexts.some(isYearLast) ? dateOrder : null, punches, report };
}
