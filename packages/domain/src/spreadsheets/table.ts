import {
  ValidationError,
  type ErrorDescription,
  type ErrorParameters,
  type FieldErrors,
} from '../errors';
import type { Language } from '../language';
import type { Cell } from './cells';

/** The label in each language, which an export writes, and the other spellings that are read. */
export interface Labels extends Record<Language, string> {
  aliases?: string[];
}

export interface ColumnNames extends Labels {
  /** Vague names, such as `No.`. The first that is present counts, if no other name is. */
  fallbacks?: string[];
  /**
   * Free text that may hold unquoted separators. If no other known column follows, its cell is
   * joined with all the cells after it.
   */
  takesRestOfRow?: boolean;
}

export interface TableRow<Field extends string> {
  /** As the spreadsheet numbers it, from 1. */
  rowNumber: number;
  /** Without the empty ones. */
  cells: Partial<Record<Field, Cell>>;
  /** The row is longer than the header: an unquoted separator has shifted its cells. */
  hasExtraCells: boolean;
}

export interface Table<Field extends string> {
  /** False for a CSV file. */
  isWorkbook: boolean;
  headerRowNumber: number;
  /** The rows above the header. */
  titleRows: Cell[][];
  /** The file's own name for each column that it has. */
  columnNames: Partial<Record<Field, string>>;
  rows: TableRow<Field>[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

/** An error or a warning. Without `field`, it concerns the whole row. */
export interface FieldIssue<Field extends string> extends ErrorDescription {
  rowNumber: number;
  field?: Field;
}

export function listFieldIssues<Field extends string>(
  rowNumber: number,
  fieldErrors: FieldErrors,
): FieldIssue<Field>[] {
  return Object.entries(fieldErrors).map(([field, error]) => ({
    ...error,
    rowNumber,
    field: field as Field,
  }));
}

/** An error of the whole file. */
export function createFileError(code: string, detail: string, parameters?: ErrorParameters): Error {
  return new ValidationError({ file: { code, detail, parameters } });
}
