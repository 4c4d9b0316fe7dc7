import { MAX_EXPORT_ROW_COUNT } from '@workforce/domain/compliance/exports/schemas';
import { SizeLimitError } from '@workforce/domain/errors';
import type { Language } from '@workforce/domain/language';
import { mapInBatches } from '../../../spreadsheets/batches';
import type { OutputColumn, OutputSheet } from '../../../spreadsheets/outputSheet';
import { runLazyTask } from '../../../spreadsheets/subprocess/runTask';

/** Fits an amount of nine digits with its separators. Excel shows a longer one as `####`. */
const DEFAULT_COLUMN_WIDTH = 17;

export type Label = Record<Language, string>;

export interface ReportColumn<Field extends string> extends Label {
  field: Field;
  type: OutputColumn['type'];
  width?: number;
  /** For a field that holds a code. */
  valueLabels?: Record<string, Label>;
}

export type ReportRow<Field extends string> = Record<Field, string | number | null>;

interface Report<Field extends string> {
  name: Label;
  columns: readonly ReportColumn<Field>[];
  listRows(limit: number): Promise<ReportRow<NoInfer<Field>>[]>;
}

async function buildSheet<Field extends string>(
  { name, columns, listRows }: Report<Field>,
  language: Language,
): Promise<OutputSheet> {
  const rows = await listRows(MAX_EXPORT_ROW_COUNT + 1);
  if (rows.length > MAX_EXPORT_ROW_COUNT) {
    throw new SizeLimitError('EXPORT_TOO_LARGE', `row count exceeds ${MAX_EXPORT_ROW_COUNT}`, {
      maximum: MAX_EXPORT_ROW_COUNT,
    });
  }

  return {
    name: name[language],
    columns: columns.map(({ [language]: label, type, width = DEFAULT_COLUMN_WIDTH }) => ({
      label,
      type,
      width: Math.max(width, label.length + 2),
    })),
    rows: await mapInBatches(rows, (row) =>
      columns.map(({ field, valueLabels }) => {
        if (row[field] === null) return null;
        const text = String(row[field]);
        return valueLabels?.[text]?.[language] ?? text;
      }),
    ),
  };
}

/** The bytes of an XLSX file with one sheet. */
export function writeReport<Field extends string>(
  report: Report<Field>,
  language: Language,
): Promise<Buffer> {
  return runLazyTask('writeXlsx', () => buildSheet(report, language));
}
