import type { LocalDate } from '../../calendar';
import { rfcSchema } from '../../identifiers';
import type { Cell } from '../../spreadsheets/cells';
import { createChoiceParser } from '../../spreadsheets/choiceCells';
import { parseDateCell } from '../../spreadsheets/dateCells';
import { createFileError, type ColumnNames, type TableRow } from '../../spreadsheets/table';
import type { ListedStatus } from '../listedStatus';
import type { TaxpayerList } from './schemas';

function createColumnNames(name: string): ColumnNames {
  return { es: name, en: name };
}

export const taxpayerListColumns = {
  rfc: createColumnNames('RFC'),
  name: createColumnNames('Nombre del contribuyente'),
  status: createColumnNames('Situación del contribuyente'),
  presumedSatDate: createColumnNames('Publicación página SAT presuntos'),
  presumedDofDate: createColumnNames('Publicación DOF presuntos'),
  definitiveSatDate: createColumnNames('Publicación página SAT definitivos'),
  definitiveDofDate: createColumnNames('Publicación DOF definitivos'),
};

type ListRow = TableRow<keyof typeof taxpayerListColumns>;
type RowStatus = ListedStatus | 'rebutted' | 'favorableRuling';

export interface ListedTaxpayer {
  rfc: string;
  name: string;
  status: ListedStatus;
  publicationDate: LocalDate | null;
}

export interface ParsedListRow extends Omit<ListedTaxpayer, 'status'> {
  status: RowStatus;
}

export interface ParsedTaxpayerList extends TaxpayerList {
  taxpayers: ListedTaxpayer[];
  skippedCount: number;
}

const parseStatus = createChoiceParser<RowStatus>([
  { value: 'presumed', es: 'Presunto', en: 'Presunto' },
  { value: 'definitive', es: 'Definitivo', en: 'Definitivo' },
  { value: 'rebutted', es: 'Desvirtuado', en: 'Desvirtuado' },
  { value: 'favorableRuling', es: 'Sentencia Favorable', en: 'Sentencia Favorable' },
]);

/** The last of the dates that a cell may hold. An unreadable date must not hide a listing. */
function readPublicationDate(cell: Cell = ''): LocalDate | undefined {
  return parseDateCell(
    String(cell)
      .match(/\d\d?\/\d\d?\/\d{4}/g)
      ?.at(-1) ?? cell,
  ).value;
}

/** Undefined for a row whose RFC is redacted or malformed, which no invoice can have. */
export function parseListRow({ rowNumber, cells }: ListRow): ParsedListRow | undefined {
  // `Ñ` is the only character of an RFC that a wrong encoding turns into U+FFFD.
  const rfc = rfcSchema.safeParse(String(cells.rfc ?? '').replaceAll('\ufffd', 'Ñ')).data;
  if (!rfc || /^X+$/.test(rfc)) return undefined;

  const { value: status } = parseStatus(cells.status ?? '');
  if (!status) {
    const detail = `row ${rowNumber} has no known value in the column ${taxpayerListColumns.status.es}`;
    throw createFileError('UNKNOWN_TAXPAYER_STATUS', detail, { row: rowNumber });
  }

  const stage = status === 'definitive' ? status : 'presumed';
  const publicationDate =
    readPublicationDate(cells[`${stage}DofDate`]) ??
    readPublicationDate(cells[`${stage}SatDate`]) ??
    null;
  return {
    rfc,
    name: String(cells.name ?? '').replace(/[\p{Cc}\p{Cs}]/gu, ''),
    status,
    publicationDate,
  };
}

/** Throws unless the title is that of the 69-B list, with a date that is not in the future. */
export function readListDate(titleRows: Cell[][], today: LocalDate): LocalDate {
  const title = titleRows.flat().join(' ');
  const { value: date } = parseDateCell(/actualizada al (.{1,30}?\d{4})/i.exec(title)?.[1] ?? '');
  if (!date || date > today || /69-B Bis/i.test(title)) {
    const detail = `has no title of the 69-B list with "Información actualizada al" and a date up to ${today}`;
    throw createFileError('NOT_TAXPAYER_LIST', detail);
  }
  return date;
}

function isListed(row: ParsedListRow): row is ListedTaxpayer {
  return row.status === 'presumed' || row.status === 'definitive';
}

/**
 * Each row of a repeated RFC is a proceeding of its own, and one that is cleared does not end the
 * others. A definitive listing comes before a presumed one, and then the latest publication.
 */
function takesPrecedence(taxpayer: ListedTaxpayer, otherTaxpayer: ListedTaxpayer): boolean {
  if (taxpayer.status !== otherTaxpayer.status) return taxpayer.status === 'definitive';
  return (taxpayer.publicationDate ?? '') > (otherTaxpayer.publicationDate ?? '');
}

export function buildTaxpayerList(
  date: LocalDate,
  allRows: (ParsedListRow | undefined)[],
): ParsedTaxpayerList {
  const rows = allRows.filter((row) => row !== undefined);
  // SAT also publishes one file for each status, with the same columns.
  if (new Set(rows.map(({ status }) => status)).size < 2) {
    throw createFileError(
      'PARTIAL_TAXPAYER_LIST',
      'has taxpayers of only one status, so it is not the complete list',
    );
  }

  const taxpayersByRfc = new Map<string, ListedTaxpayer>();
  for (const taxpayer of rows.filter(isListed)) {
    const otherTaxpayer = taxpayersByRfc.get(taxpayer.rfc);
    if (!otherTaxpayer || takesPrecedence(taxpayer, otherTaxpayer))
      taxpayersByRfc.set(taxpayer.rfc, taxpayer);
  }
  return {
    date,
    rowCount: allRows.length,
    taxpayers: [...taxpayersByRfc.values()],
    skippedCount: allRows.length - rows.length,
  };
}
