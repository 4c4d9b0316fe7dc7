export interface OutputColumn {
  label: string;
  type: 'text' | 'identifier' | 'number' | 'amount' | 'date';
  /** In characters. */
  width: number;
}

export interface OutputSheet {
  name: string;
  /** The rows above the header, in XLSX only. */
  titles?: string[];
  columns: OutputColumn[];
  /** Numbers are decimal strings, and dates are `YYYY-MM-DD`. */
  rows: (string | null)[][];
}
